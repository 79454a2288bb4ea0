import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { RADIUS } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';
import { FONT_SCALE_LIMITS } from '@styles/typography';

import { AppIcon, type IconName } from './AppIcon';
import { type ButtonKind, getButtonColors } from './buttonColors';

export interface PillButtonProps {
  label: string;
  icon?: IconName;
  kind?: ButtonKind;
  isDisabled?: boolean;
  isSmall?: boolean;
  onPress(): void;
}

export function PillButton(props: PillButtonProps) {
  const { label, icon, kind = 'filled', isDisabled, isSmall, onPress } = props;
  const theme = useAppTheme();
  const { isCompact } = useWindowLayout();
  const { contentColor, containerStyle } = getButtonColors(theme, kind, isDisabled);
  const height = isSmall || isCompact ? 48 : 56;

  return (
    <Button
      mode="contained"
      accessibilityLabel={label}
      disabled={isDisabled}
      icon={icon && (() => <AppIcon name={icon} color={contentColor} size={22} />)}
      textColor={theme.colors[contentColor]}
      maxFontSizeMultiplier={FONT_SCALE_LIMITS.row}
      style={[styles.button, containerStyle]}
      contentStyle={{ minHeight: height - 2 * containerStyle.borderWidth }}
      labelStyle={[styles.label, { color: theme.colors[contentColor] }, icon && styles.iconLabel]}
      onPress={onPress}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
  label: { marginHorizontal: 14, marginVertical: 6 },
  iconLabel: { marginLeft: 24, marginRight: 18 },
});
