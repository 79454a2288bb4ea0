import { configureFonts } from 'react-native-paper';

import { FONT_FAMILIES } from './fonts';

/** The largest system font scale for text that cannot simply grow and scroll. */
export const FONT_SCALE_LIMITS = {
  /** A figure or label in a space of fixed width. */
  fixed: 1.15,
  /** A heading, a bar, or text that shares the screen with a board. */
  dense: 1.3,
  /** A button or a list row. */
  row: 1.6,
} as const;

// Each weight is a family of its own. On Android any other fontWeight selects the system font.
const createFont = (
  family: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0
) =>
  ({
    fontFamily: FONT_FAMILIES[family],
    fontWeight: '400',
    fontSize,
    lineHeight,
    letterSpacing,
  }) as const;

export const FONTS = configureFonts({
  config: {
    displayLarge: createFont('bold', 54, 60),
    displaySmall: createFont('bold', 36, 44, -0.5),
    headlineMedium: createFont('bold', 28, 34),
    headlineSmall: createFont('bold', 24, 30),
    titleLarge: createFont('medium', 20, 26),
    titleMedium: createFont('medium', 17, 22),
    titleSmall: createFont('medium', 15, 20),
    bodyLarge: createFont('regular', 16, 22),
    bodyMedium: createFont('regular', 14, 19),
    bodySmall: createFont('regular', 13, 17),
    labelLarge: createFont('medium', 16, 22),
    labelMedium: createFont('medium', 13, 18),
    labelSmall: createFont('medium', 12, 16, 0.8),
  },
});
