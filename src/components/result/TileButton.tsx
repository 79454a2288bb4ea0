import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { getButtonColors } from '../common/buttonColors';
import { Touchable } from '../common/Touchable';

/** An outlined button with its icon above its label, so that three fit in a row. */
export function TileButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress(): void;
}) {
  const { contentColor, containerStyle } = getButtonColors(useAppTheme(), 'outlined');
  return (
    <Touchable label={label} style={[styles.button, containerStyle]} onPress={onPress}>
      <AppIcon name={icon} color={contentColor} size={20} />
      <AppText variant="labelMedium" color={contentColor} scaleLimit="dense">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
