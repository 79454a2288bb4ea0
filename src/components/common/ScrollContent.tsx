import { type ComponentRef, type PropsWithChildren, useRef } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { MAX_CONTENT_WIDTH, SPACING } from '@styles/spacing';

export const contentColumnStyle: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH + 2 * SPACING.lg,
  paddingHorizontal: SPACING.lg,
};

type Props = PropsWithChildren<{
  isCentered?: boolean;
  /** Scrolls to the end whenever the layout changes, to keep a last field above the keyboard. */
  isPinnedToEnd?: boolean;
}>;

/** A centred column that fills the screen and scrolls when it overflows. */
export function ScrollContent({ isCentered, isPinnedToEnd, children }: Props) {
  const { gap } = useWindowLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function handleLayoutChange(): void {
    if (isPinnedToEnd) scrollRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        contentColumnStyle,
        { flexGrow: 1, gap, paddingTop: gap + SPACING.xs, paddingBottom: gap },
        isCentered && { justifyContent: 'center' },
      ]}
      onLayout={handleLayoutChange}
      onContentSizeChange={handleLayoutChange}
    >
      {children}
    </ScrollView>
  );
}
