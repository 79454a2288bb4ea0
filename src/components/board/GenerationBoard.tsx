import { Group, RoundedRect } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { createGenerationGeometry } from '@geometry/generationGeometry';
import type { Algorithm, Generation } from '@maze';
import { BOARD_METRICS as METRICS } from '@styles/board';
import { useAppTheme } from '@styles/themes';
import { ALGORITHM_LABELS } from '@text/labels';

import { BoardCard } from './BoardCard';
import { EndpointLayer } from './layers/MazeLayers';
import { TimelinePath } from './layers/StrokedPath';

/** Rooms are two cells apart, so corridors of this width leave walls of the usual width. */
const CORRIDOR_WIDTH = 2 - METRICS.wallWidth;
const BORDER_OFFSET = METRICS.wallWidth / 2;

interface Props {
  algorithm: Algorithm;
  generation: Generation;
  frame: SharedValue<number>;
}

export const GenerationBoard = memo(function GenerationBoard(props: Props) {
  const { algorithm, generation, frame } = props;
  const { board: colors } = useAppTheme();
  const { maze } = generation;
  const geometry = useMemo(
    () => createGenerationGeometry(algorithm, generation),
    [algorithm, generation]
  );
  const { frameCount } = geometry;
  const finishedOpacity = useDerivedValue(() => (frame.get() >= frameCount ? 1 : 0));
  const currentOpacity = useDerivedValue(() => 1 - finishedOpacity.get());
  const boardWidth = maze.size - 1 + METRICS.wallWidth;

  return (
    <BoardCard mazeSize={maze.size} label={`The maze, as ${ALGORITHM_LABELS[algorithm]} builds it`}>
      <RoundedRect
        x={-BORDER_OFFSET}
        y={-BORDER_OFFSET}
        width={boardWidth}
        height={boardWidth}
        r={BORDER_OFFSET}
        color={colors.wall}
      />
      <TimelinePath
        timeline={geometry.corridors}
        frame={frame}
        color={colors.background}
        width={CORRIDOR_WIDTH}
        cap="square"
      />
      <TimelinePath
        timeline={geometry.walls}
        frame={frame}
        color={colors.wall}
        width={METRICS.wallWidth}
      />
      <TimelinePath
        timeline={geometry.stack}
        frame={frame}
        color={colors.lastVisited}
        width={METRICS.pathWidth}
      />
      <TimelinePath
        timeline={geometry.current}
        frame={frame}
        color={colors.solution}
        width={METRICS.currentDotWidth}
        opacity={currentOpacity}
      />
      <Group opacity={finishedOpacity}>
        <EndpointLayer maze={maze} colors={colors} />
      </Group>
    </BoardCard>
  );
});
