import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@styles/spacing';

import { SwitchIndicator } from './SwitchIndicator';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface RowProps {
  icon: IconName;
  title: string;
  description?: string;
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: RowProps & { isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <Row
      {...rowProps}
      role="switch"
      label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <SwitchIndicator isOn={isOn} />
    </Row>
  );
}

export function LinkRow({ value, ...rowProps }: RowProps & { value?: string; onPress(): void }) {
  return (
    <Row {...rowProps} label={value ? `${rowProps.title}, ${value}` : rowProps.title}>
      <View style={styles.value}>
        {value && (
          <AppText variant="bodyLarge" color="onSurfaceVariant" scaleLimit="dense">
            {value}
          </AppText>
        )}
        <AppIcon name="chevron-right" color="onSurfaceVariant" size={22} />
      </View>
    </Row>
  );
}

function Row({
  icon,
  title,
  description,
  children,
  ...touchableProps
}: RowProps & ComponentProps<typeof Touchable>) {
  return (
    <Touchable accessibilityHint={description} style={styles.row} {...touchableProps}>
      <AppIcon name={icon} />
      <View style={styles.text}>
        <AppText variant="bodyLarge" scaleLimit="row">
          {title}
        </AppText>
        {description && (
          <AppText variant="bodySmall" color="onSurfaceVariant" scaleLimit="row">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'center' },
});
