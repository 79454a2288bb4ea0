import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { useModalRegistration } from './ModalHost';

const MAX_DIALOG_WIDTH = 342;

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
  const { gap, isCompact, contentWidth, windowWidth, windowHeight } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isOpen = useIsFocused();
  useModalRegistration(isOpen);
  if (!isOpen) return null;

  const padding = isCompact ? SPACING.lg : SPACING.xl;
  const maxHeight = windowHeight - insets.top - SPACING.xl;
  // The sizes are absolute, because on iOS Paper puts two unsized views around the card.
  const frameStyle = isSheet
    ? {
        width: Math.min(windowWidth, MAX_CONTENT_WIDTH),
        maxHeight,
        paddingBottom: insets.bottom + gap,
      }
    : { width: Math.min(contentWidth, MAX_DIALOG_WIDTH), maxHeight: maxHeight - insets.bottom };

  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        overlayAccessibilityLabel="Close"
        style={[styles.wrapper, isSheet && styles.sheetWrapper]}
        contentContainerStyle={styles.container}
        onDismiss={onDismiss}
      >
        <Animated.View
          role="dialog"
          entering={FadeInDown.duration(160)}
          style={[
            styles.card,
            isSheet && styles.sheetCard,
            { backgroundColor: colors.surface, padding },
            frameStyle,
          ]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ gap }}>
            {children}
          </ScrollView>
          {footer}
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center' },
  sheetWrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { borderRadius: RADIUS.sheet },
  card: { gap: SPACING.lg, borderRadius: RADIUS.sheet },
  sheetCard: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
