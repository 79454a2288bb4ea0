import { Group, Path } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { type SharedValue, useDerivedValue, withTiming } from 'react-native-reanimated';

import { createRunGeometry } from '@geometry/runGeometry';
import type { Maze, SolverRun } from '@maze';
import { BOARD_METRICS as METRICS } from '@styles/board';
import { useAppTheme } from '@styles/themes';
import { SOLVER_LABELS } from '@text/labels';

import { BoardCard } from './BoardCard';
import { EndpointLayer, WallLayer } from './layers/MazeLayers';
import { StrokedPath, TimelinePath, useTimelinePath } from './layers/StrokedPath';
import { getTintColor } from './tintColor';

const SOLUTION_DURATION_MS = 600;

interface Props {
  maze: Maze;
  run: SolverRun;
  /** May exceed the length of `run`, which then stays finished. */
  frame: SharedValue<number>;
  isFrameless?: boolean;
}

export const SolverBoard = memo(function SolverBoard({ maze, run, frame, isFrameless }: Props) {
  const { board: colors } = useAppTheme();
  const geometry = useMemo(() => createRunGeometry(maze.size, run), [maze, run]);
  const { frameCount } = geometry;
  const frontierPath = useTimelinePath(geometry.frontier, frame);
  const currentPath = useTimelinePath(geometry.current, frame);
  const isFinished = useDerivedValue(() => frame.get() >= frameCount);
  const markerOpacity = useDerivedValue(() => (isFinished.get() ? 0 : 1));
  const solutionEnd = useDerivedValue(() =>
    isFinished.get() ? withTiming(1, { duration: SOLUTION_DURATION_MS }) : 0
  );
  const label = `The maze, as ${SOLVER_LABELS[run.solver]} explores it`;

  return (
    <BoardCard mazeSize={maze.size} label={label} isFrameless={isFrameless}>
      {geometry.tintBands.map((band, index) => (
        <TimelinePath
          key={index}
          timeline={band}
          frame={frame}
          color={getTintColor(index, colors)}
          width={METRICS.tintWidth}
        />
      ))}
      <WallLayer maze={maze} colors={colors} />
      <StrokedPath
        path={geometry.solutionPath}
        color={colors.solution}
        width={METRICS.solutionWidth}
        end={solutionEnd}
      />
      <EndpointLayer maze={maze} colors={colors} />
      <Group opacity={markerOpacity}>
        <StrokedPath path={frontierPath} color={colors.frontier} width={METRICS.frontierWidth} />
        <StrokedPath
          path={frontierPath}
          color={colors.background}
          width={METRICS.frontierHoleWidth}
        />
        {geometry.hasHeading && <Path path={currentPath} color={colors.solution} />}
        <StrokedPath
          path={currentPath}
          color={colors.solution}
          width={geometry.hasHeading ? METRICS.arrowheadOutlineWidth : METRICS.currentDotWidth}
        />
      </Group>
    </BoardCard>
  );
});
