import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function createOptions<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}

/** Unlike Paper's SegmentedButtons, each segment is 44 high, a radio, and as wide as it needs. */
export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useAppTheme();
  const borderColor = colors.outlineVariant;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { borderColor }]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            style={[
              styles.segment,
              index > 0 && { borderLeftWidth: 1, borderColor },
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
            onPress={() => isSelected || onChange(option.value)}
          >
            <AppText
              variant="titleSmall"
              color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
              scaleLimit="dense"
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
});
