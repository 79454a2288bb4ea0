import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@styles/spacing';

const COMPACT_HEIGHT = 700;

export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT;
  return {
    isCompact,
    /** True if a board belongs beside its controls instead of above them. */
    isLandscape: width > height && width > MAX_CONTENT_WIDTH,
    windowHeight: height,
    contentWidth: Math.min(width - 2 * SPACING.lg, MAX_CONTENT_WIDTH),
    /** The distance between the blocks of a screen. */
    gap: isCompact ? SPACING.sm : SPACING.md,
  };
}
