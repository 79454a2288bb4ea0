import { Circle } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Maze } from '@maze';
import { BOARD_METRICS as METRICS } from '@styles/board';
import type { BoardColors } from '@styles/themes';

import { StrokedPath } from './StrokedPath';

export const CELEBRATION_DURATION_MS = 600;

interface Props {
  maze: Maze;
  linePath: string;
  colors: BoardColors;
}

/** On mount, colours the path from start to exit and sends two rings out from the exit. */
export function CelebrationLayer({ maze: { size, exit }, linePath, colors }: Props) {
  const progress = useSharedValue(0);
  const outerRadius = useDerivedValue(() => 0.6 * size * progress.get());
  const innerRadius = useDerivedValue(() => 0.35 * size * progress.get());
  const opacity = useDerivedValue(() => 1 - progress.get());

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: CELEBRATION_DURATION_MS, easing: Easing.out(Easing.quad) })
    );
  }, [progress]);

  const ringProps = {
    cx: exit.c,
    cy: exit.r,
    style: 'stroke',
    strokeWidth: size / 40,
    opacity,
  } as const;
  return (
    <>
      <StrokedPath
        path={linePath}
        color={colors.exit}
        width={METRICS.pathWidth + 0.05}
        end={progress}
      />
      <Circle {...ringProps} r={outerRadius} color={colors.exit} />
      <Circle {...ringProps} r={innerRadius} color={colors.hint} />
    </>
  );
}
