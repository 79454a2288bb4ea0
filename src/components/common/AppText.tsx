import { StyleSheet, type TextProps } from 'react-native';
import { type MD3TypescaleKey, Text } from 'react-native-paper';

import { FONT_FAMILIES } from '@styles/fonts';
import { type ColorName, useAppTheme } from '@styles/themes';
import { FONT_SCALE_LIMITS } from '@styles/typography';

interface Props extends TextProps {
  children: React.ReactNode;
  variant?: keyof typeof MD3TypescaleKey;
  color?: ColorName;
  isCentered?: boolean;
  isMonospace?: boolean;
  /** Limits the system's font scale. Without it the text follows the system fully. */
  scaleLimit?: keyof typeof FONT_SCALE_LIMITS;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  isCentered,
  isMonospace,
  scaleLimit,
  style,
  ...textProps
}: Props) {
  const { colors } = useAppTheme();
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={scaleLimit && FONT_SCALE_LIMITS[scaleLimit]}
      style={[
        styles.text,
        { color: colors[color] },
        variant === 'labelSmall' && styles.upperCase,
        isCentered && styles.centered,
        isMonospace && styles.monospace,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  upperCase: { textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
  monospace: { fontFamily: FONT_FAMILIES.monospace },
});
