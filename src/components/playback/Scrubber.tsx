import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import type { Playback } from '@hooks/usePlayback';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

export function Scrubber({
  playback: { frameIndex, frameCount, controller },
}: {
  playback: Playback;
}) {
  const { colors } = useAppTheme();
  return (
    <Slider
      testID="scrubber"
      accessibilityRole="adjustable"
      accessibilityLabel="Position"
      accessibilityValue={{ text: `${frameIndex} of ${frameCount}` }}
      maximumValue={frameCount}
      step={1}
      value={frameIndex}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outlineVariant}
      thumbTintColor={colors.primary}
      style={styles.slider}
      onValueChange={value => controller.seekTo(Math.round(value))}
    />
  );
}

const styles = StyleSheet.create({
  // The margin keeps the thumb out of the system's back gesture at the screen edges.
  slider: {
    height: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.sm,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});
