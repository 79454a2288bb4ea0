import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { useModalRegistration } from './ModalHost';

type Props = PropsWithChildren<{
  /** Attaches the card to the bottom edge. */
  isSheet?: boolean;
  /** Buttons that stay visible when `children` scroll. */
  footer?: ReactNode;
  /** Called on Android's Back and on a tap outside the card. */
  onDismiss?(): void;
}>;

/** A card over a scrim. It is open while it is mounted and its screen has the focus. */
export function ModalCard({ isSheet, footer, onDismiss, children }: Props) {
  const { colors } = useAppTheme();
  const { gap, isCompact } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isOpen = useIsFocused();
  useModalRegistration(isOpen);
  if (!isOpen) return null;

  const padding = isCompact ? SPACING.lg : SPACING.xl;
  const paddingBottom = isSheet ? insets.bottom + gap : padding;

  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        overlayAccessibilityLabel="Close"
        style={isSheet ? styles.sheetWrapper : styles.dialogWrapper}
        contentContainerStyle={[styles.container, isSheet ? styles.sheet : styles.dialog]}
        onDismiss={onDismiss}
      >
        <Animated.View
          role="dialog"
          entering={FadeInDown.duration(160)}
          style={[
            styles.card,
            isSheet && styles.sheetCard,
            { backgroundColor: colors.surface, gap: SPACING.lg, padding, paddingBottom },
          ]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ gap }}>
            {children}
          </ScrollView>
          {footer && <View>{footer}</View>}
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialogWrapper: { alignItems: 'center', padding: SPACING.lg },
  sheetWrapper: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: 0,
    paddingTop: SPACING.xl,
  },
  container: { width: '100%', maxHeight: '100%', shadowOpacity: 0 },
  dialog: { maxWidth: 342, borderRadius: RADIUS.sheet },
  sheet: { maxWidth: MAX_CONTENT_WIDTH, borderRadius: RADIUS.sheet },
  card: { maxHeight: '100%', flexShrink: 1, borderRadius: RADIUS.sheet },
  sheetCard: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
