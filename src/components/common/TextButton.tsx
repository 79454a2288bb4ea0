import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@styles/spacing';
import type { ColorName } from '@styles/themes';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorName;
  onPress(): void;
}

/** A button without a container, for use inside a bar, a field or a toast. */
export function TextButton({ label, icon, color = 'primary', onPress }: Props) {
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      {icon && <AppIcon name={icon} color={color} size={20} />}
      <AppText variant="titleSmall" color={color} scaleLimit="dense">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
