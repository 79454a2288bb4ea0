import { type AnimatedProp, Path } from '@shopify/react-native-skia';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { getPathAtFrame, type Timeline } from '@geometry/timeline';

interface StrokeProps {
  color: string;
  width: number;
  cap?: 'round' | 'square';
  opacity?: AnimatedProp<number>;
  /** The fraction of the path to draw. */
  end?: AnimatedProp<number>;
}

export function StrokedPath(props: StrokeProps & { path: AnimatedProp<string> }) {
  const { path, color, width, cap = 'round', opacity = 1, end = 1 } = props;
  return (
    <Path
      path={path}
      style="stroke"
      strokeWidth={width}
      strokeCap={cap}
      strokeJoin="round"
      color={color}
      opacity={opacity}
      end={end}
    />
  );
}

/** Derives the path on the UI thread, so a new frame causes no React render. */
export function useTimelinePath(timeline: Timeline, frame: SharedValue<number>) {
  return useDerivedValue(() => getPathAtFrame(timeline, frame.get()));
}

export function TimelinePath({
  timeline,
  frame,
  ...strokeProps
}: StrokeProps & { timeline: Timeline; frame: SharedValue<number> }) {
  return <StrokedPath path={useTimelinePath(timeline, frame)} {...strokeProps} />;
}
