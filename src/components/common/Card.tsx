import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors, cardShadow } = useAppTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface, borderRadius: RADIUS.card, boxShadow: cardShadow },
        style,
      ]}
      {...viewProps}
    />
  );
}
