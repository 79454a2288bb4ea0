import { Circle } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo } from 'react';
import { useDerivedValue, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { createWallsPath } from '@geometry/paths';
import type { Maze, Position } from '@maze';
import { BOARD_METRICS as METRICS } from '@styles/board';
import type { BoardColors } from '@styles/themes';

import { StrokedPath } from './StrokedPath';

const PULSE_DURATION_MS = 1800;

interface Props {
  maze: Maze;
  colors: BoardColors;
}

export const WallLayer = memo(function WallLayer({ maze, colors }: Props) {
  const path = useMemo(() => createWallsPath(maze), [maze]);
  return <StrokedPath path={path} color={colors.wall} width={METRICS.wallWidth} />;
});

export const EndpointLayer = memo(function EndpointLayer({ maze: { start, exit }, colors }: Props) {
  return (
    <>
      <Ring
        center={start}
        radius={METRICS.startRadius}
        color={colors.path}
        fillColor={colors.background}
      />
      <Ring
        center={exit}
        radius={METRICS.exitRadius}
        color={colors.exit}
        fillColor={colors.background}
      />
      <Circle cx={exit.c} cy={exit.r} r={METRICS.exitDotRadius} color={colors.exit} />
    </>
  );
});

/** A halo that grows from the exit and fades, repeatedly. Reduce Motion leaves it invisible. */
export const ExitPulse = memo(function ExitPulse({ maze: { exit }, colors }: Props) {
  const progress = useSharedValue(0);
  const radius = useDerivedValue(() => METRICS.exitRadius + 0.7 * progress.get());
  const opacity = useDerivedValue(() => 0.4 * (1 - progress.get()));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  return <Circle cx={exit.c} cy={exit.r} r={radius} color={colors.exit} opacity={opacity} />;
});

function Ring(props: { center: Position; radius: number; color: string; fillColor: string }) {
  const { center, radius, color, fillColor } = props;
  const halfWidth = METRICS.markerRingWidth / 2;
  return (
    <>
      <Circle cx={center.c} cy={center.r} r={radius + halfWidth} color={color} />
      <Circle cx={center.c} cy={center.r} r={radius - halfWidth} color={fillColor} />
    </>
  );
}
