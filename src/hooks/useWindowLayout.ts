import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@styles/spacing';

const COMPACT_HEIGHT = 700;

export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT;
  const contentWidth = Math.min(width - 2 * SPACING.lg, MAX_CONTENT_WIDTH);
  return {
    isCompact,
    /** True if a board belongs beside its controls instead of above them. */
    isLandscape: width > height && width > MAX_CONTENT_WIDTH,
    windowWidth: width,
    windowHeight: height,
    contentWidth,
    /** Returns the width of a square that takes `heightRatio` of the window, if that fits. */
    getSquareWidth: (heightRatio: number) =>
      Math.min(contentWidth, Math.round(height * heightRatio)),
    /** The distance between the blocks of a screen. */
    gap: isCompact ? SPACING.sm : SPACING.md,
  };
}
