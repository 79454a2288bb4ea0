import { memo, useMemo } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { createWalkGeometry } from '@geometry/walkGeometry';
import type { Maze } from '@maze';
import { useAppTheme } from '@styles/themes';

import { BoardCard } from './BoardCard';
import { EndpointLayer, WallLayer } from './layers/MazeLayers';
import { PlayerLayer } from './layers/PlayerLayer';
import { RouteLayer } from './layers/RouteLayer';
import { useTimelinePath } from './layers/StrokedPath';

interface Props {
  maze: Maze;
  /** The player's cell index at each frame. */
  cells: number[];
  frame: SharedValue<number>;
}

export const ReplayBoard = memo(function ReplayBoard({ maze, cells, frame }: Props) {
  const { board: colors } = useAppTheme();
  const geometry = useMemo(() => createWalkGeometry(maze.size, cells), [maze, cells]);
  const linePath = useTimelinePath(geometry.path, frame);
  const dotsPath = useTimelinePath(geometry.backtrackedCells, frame);
  const cellIndex = useDerivedValue(() => cells[frame.get()]);

  return (
    <BoardCard mazeSize={maze.size} label="The maze, with the recorded moves">
      <WallLayer maze={maze} colors={colors} />
      <RouteLayer linePath={linePath} dotsPath={dotsPath} colors={colors} />
      <EndpointLayer maze={maze} colors={colors} />
      <PlayerLayer mazeSize={maze.size} cellIndex={cellIndex} colors={colors} />
    </BoardCard>
  );
});
