import { createContext, type PropsWithChildren, use, useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const ModalCountContext = createContext<(change: 1 | -1) => void>(() => {});

/**
 * Hosts the modals and hides `children` from screen readers while one is open, which Paper does
 * on iOS only. Elements after this host, such as toasts, are drawn above the modals.
 */
export function ModalHost({ children }: PropsWithChildren) {
  const [modalCount, changeModalCount] = useReducer((count, change: 1 | -1) => count + change, 0);

  return (
    <ModalCountContext value={changeModalCount}>
      <View collapsable={false} style={styles.fill}>
        <Portal.Host>
          <View aria-hidden={modalCount > 0} collapsable={false} style={styles.fill}>
            {children}
          </View>
        </Portal.Host>
      </View>
    </ModalCountContext>
  );
}

export function useModalRegistration(isOpen: boolean): void {
  const changeModalCount = use(ModalCountContext);

  useEffect(() => {
    if (!isOpen) return;
    changeModalCount(1);
    return () => changeModalCount(-1);
  }, [changeModalCount, isOpen]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
