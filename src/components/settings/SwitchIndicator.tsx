import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@styles/themes';

const THUMB_TRAVEL = 20;
const TIMING = { duration: 140 };

/** The picture of a Material 3 switch. Its row is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : 0.72, TIMING) },
    ],
  }));

  return (
    <View
      style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outlineVariant }]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.onSurfaceVariant },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
