import { StyleSheet, View } from 'react-native';

import { SPACING } from '@styles/spacing';
import { type ColorName, useAppTheme } from '@styles/themes';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const TONE_COLORS = {
  neutral: ['surfaceVariant', 'onSurfaceVariant'],
  success: ['successContainer', 'onSuccessContainer'],
  accent: ['tertiaryContainer', 'onTertiaryContainer'],
} satisfies Record<string, [ColorName, ColorName]>;

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONE_COLORS;
  isSmall?: boolean;
}

export function Badge({ label, icon, tone = 'neutral', isSmall }: BadgeProps) {
  const { colors } = useAppTheme();
  const [containerColor, contentColor] = TONE_COLORS[tone];
  return (
    <View
      style={[styles.badge, isSmall && styles.small, { backgroundColor: colors[containerColor] }]}
    >
      {icon && <AppIcon name={icon} color={contentColor} size={isSmall ? 14 : 16} />}
      <AppText variant="labelMedium" color={contentColor} scaleLimit="dense" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: 14,
  },
  small: { gap: 3, paddingHorizontal: SPACING.sm, paddingVertical: 1 },
  label: { flexShrink: 1 },
});
