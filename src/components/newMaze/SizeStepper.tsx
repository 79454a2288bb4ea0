import { StyleSheet, View } from 'react-native';

import { useServices } from '@hooks/useServices';
import { MAX_SIZE, MIN_SIZE } from '@maze';
import { formatSize } from '@text/format';

import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';

const SIZE_STEP = 2;

export function SizeStepper({ size, onChange }: { size: number; onChange(size: number): void }) {
  const { screenReader } = useServices();

  function changeSize(nextSize: number): void {
    onChange(nextSize);
    screenReader.announceMessage(formatSize(nextSize));
  }

  return (
    <View style={styles.stepper}>
      <RoundButton
        label="Decrease size"
        icon="minus"
        kind="tonal"
        isDisabled={size <= MIN_SIZE}
        onPress={() => changeSize(size - SIZE_STEP)}
      />
      <AppText variant="headlineSmall" isCentered scaleLimit="fixed" style={styles.value}>
        {formatSize(size)}
      </AppText>
      <RoundButton
        label="Increase size"
        icon="plus"
        kind="tonal"
        isDisabled={size >= MAX_SIZE}
        onPress={() => changeSize(size + SIZE_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  value: { minWidth: 116 },
});
