import { IconButton } from 'react-native-paper';

import { type ColorName, useAppTheme } from '@styles/themes';

import type { IconName } from './AppIcon';
import { type ButtonKind, getButtonColors } from './buttonColors';

interface Props {
  label: string;
  icon: IconName;
  kind?: ButtonKind;
  /** Overrides the icon colour of `kind`. */
  color?: ColorName;
  diameter?: number;
  isDisabled?: boolean;
  onPress(): void;
}

export function RoundButton(props: Props) {
  const { label, icon, kind = 'text', color, diameter = 48, isDisabled, onPress } = props;
  const theme = useAppTheme();
  const { contentColor, containerStyle } = getButtonColors(theme, kind, isDisabled);

  return (
    <IconButton
      accessibilityLabel={label}
      icon={icon}
      iconColor={theme.colors[color ?? contentColor]}
      size={diameter > 48 ? 28 : 24}
      disabled={isDisabled}
      hitSlop={0}
      style={[
        containerStyle,
        isDisabled && { opacity: 0.45 },
        { width: diameter, height: diameter, borderRadius: diameter / 2, margin: 0 },
      ]}
      onPress={onPress}
    />
  );
}
