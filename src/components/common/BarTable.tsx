import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { AppText } from './AppText';
import { Card } from './Card';

interface BarRow {
  label: string;
  /** The first value sets the length of the bar. */
  values: number[];
  isHighlighted: boolean;
}

interface Props {
  title: string;
  /** One for each value of a row. Omitted when `title` names the only value. */
  columnLabels?: string[];
  rows: BarRow[];
}

export function BarTable({ title, columnLabels = [], rows }: Props) {
  const { colors } = useAppTheme();
  const maxValue = Math.max(...rows.map(row => row.values[0]));
  const describeRow = ({ label, values }: BarRow) =>
    `${label}: ${values.map((value, index) => `${columnLabels[index] ?? title} ${value}`).join(', ')}`;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="labelSmall"
          color="onSurfaceVariant"
          scaleLimit="dense"
          style={styles.title}
        >
          {title}
        </AppText>
        {columnLabels.map(label => (
          <AppText
            key={label}
            aria-hidden
            variant="labelSmall"
            color="onSurfaceVariant"
            scaleLimit="dense"
            style={styles.value}
          >
            {label}
          </AppText>
        ))}
      </View>
      {rows.map(row => (
        <View key={row.label} accessible aria-label={describeRow(row)} style={styles.row}>
          <AppText
            variant={row.isHighlighted ? 'titleSmall' : 'bodyMedium'}
            scaleLimit="dense"
            style={styles.label}
          >
            {row.label}
          </AppText>
          <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * row.values[0]) / maxValue}%`,
                  backgroundColor: row.isHighlighted ? colors.primary : colors.outline,
                },
              ]}
            />
          </View>
          {row.values.map((value, index) => (
            <AppText key={index} scaleLimit="dense" style={styles.value}>
              {value}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 21 },
  title: { flex: 1 },
  label: { width: 100 },
  value: { minWidth: 48, paddingLeft: SPACING.sm, textAlign: 'right' },
  track: { flex: 1, borderRadius: RADIUS.pill },
  bar: { height: 6, borderRadius: RADIUS.pill },
});
