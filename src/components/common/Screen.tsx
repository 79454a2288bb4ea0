import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { contentColumnStyle } from './ScrollContent';

type Props = PropsWithChildren<{
  appBar?: ReactNode;
  /** The main buttons, which stay visible below the content and above the keyboard. */
  footer?: ReactNode;
}>;

/** The frame of every screen. It keeps `children` and `footer` inside the safe area. */
export function Screen({ appBar, footer, children }: Props) {
  const { colors, dark } = useAppTheme();
  const { gap } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: appBar ? 0 : insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // Edge-to-edge windows are not resized for the keyboard, so both platforms need the padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {appBar ?? <StatusBar style={dark ? 'light' : 'dark'} />}
      <View style={[styles.fill, safeAreaStyle]}>
        {children}
        {footer && (
          <View style={[contentColumnStyle, { gap, paddingTop: SPACING.sm, paddingBottom: gap }]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
