import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { SPACING } from '@styles/spacing';

import { AppText } from './AppText';
import { Card } from './Card';

/** A figure above its label, which a screen reader reads as one element. */
export const Stat = memo(function Stat({
  label,
  value,
}: {
  label: string;
  value: string | number;
}) {
  const { isCompact } = useWindowLayout();
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.stat}>
      <AppText variant="headlineSmall" scaleLimit="dense" style={isCompact && styles.compactValue}>
        {value}
      </AppText>
      <AppText variant="labelSmall" color="onSurfaceVariant" scaleLimit="fixed">
        {label}
      </AppText>
    </View>
  );
});

export function StatsCard({ children }: PropsWithChildren) {
  const { isCompact } = useWindowLayout();
  return (
    <Card style={[styles.card, { paddingVertical: isCompact ? 6 : SPACING.md }]}>{children}</Card>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minWidth: '20%' },
  compactValue: { fontSize: 19, lineHeight: 24 },
  card: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
});
