import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type ColorName, useAppTheme } from '@styles/themes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Icons are decorative. The enclosing control carries the accessibility label. */
export function AppIcon({ name, color = 'primary', size = 24 }: Props) {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
