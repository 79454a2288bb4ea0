import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { AppText } from '../common/AppText';

/** A solver with a heading has no frontier, and its current cell is an arrowhead. */
export const Legend = memo(function Legend({ hasHeading }: { hasHeading: boolean }) {
  const { board: colors } = useAppTheme();
  return (
    <View style={styles.legend}>
      <LegendItem label="Visited">
        <View style={[styles.dot, styles.tint, { backgroundColor: colors.lastVisited }]} />
      </LegendItem>
      {hasHeading ? (
        <LegendItem label="Heading">
          <View style={[styles.arrowhead, { borderLeftColor: colors.solution }]} />
        </LegendItem>
      ) : (
        <>
          <LegendItem label="Frontier">
            <View style={[styles.dot, styles.ring, { borderColor: colors.frontier }]} />
          </LegendItem>
          <LegendItem label="Current">
            <View style={[styles.dot, { backgroundColor: colors.solution }]} />
          </LegendItem>
        </>
      )}
    </View>
  );
});

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="bodySmall" color="onSurfaceVariant" scaleLimit="dense">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, marginTop: 6 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 12, height: 12, borderRadius: 6 },
  tint: { width: 18 },
  ring: { borderWidth: 2.5 },
  arrowhead: {
    borderWidth: 6,
    borderLeftWidth: 11,
    borderRightWidth: 0,
    borderColor: 'transparent',
  },
});
