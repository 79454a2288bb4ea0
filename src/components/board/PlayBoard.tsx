import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { createRouteTracker } from '@game/route';
import type { Game } from '@game/types';
import { createDotsPath, createLinePath } from '@geometry/paths';
import type { Hint } from '@hooks/play/useHint';
import type { CollisionOffset } from '@hooks/play/useMoveController';
import { useMaze } from '@hooks/useMaze';
import { getCellIndex } from '@maze';
import { useAppTheme } from '@styles/themes';
import { describeBoard } from '@text/announcements';

import { BoardCard } from './BoardCard';
import { CelebrationLayer } from './layers/CelebrationLayer';
import { HintLayer } from './layers/HintLayer';
import { EndpointLayer, ExitPulse, WallLayer } from './layers/MazeLayers';
import { PlayerLayer } from './layers/PlayerLayer';
import { RouteLayer } from './layers/RouteLayer';

interface Props {
  /** Must stay the same game for as long as the board is mounted. */
  game: Game;
  hint: Hint | null;
  collisionOffset: CollisionOffset;
  isHidden: boolean;
}

export function PlayBoard({ game, hint, collisionOffset, isHidden }: Props) {
  const { board: colors } = useAppTheme();
  const maze = useMaze(game.spec);
  const { size } = maze;
  const trackRoute = useMemo(() => createRouteTracker(maze), [maze]);
  const route = trackRoute(game.moves);
  if (!route) throw new Error(`moves of game ${game.id} do not fit maze ${game.spec.code}`);

  const linePath = createLinePath(size, route.path);
  const dotsPath = createDotsPath(size, route.backtrackedCells);
  const playerCell = getCellIndex(size, game.position);
  const cellIndex = useDerivedValue(() => playerCell);
  const isCompleted = game.status === 'completed';
  const label = isCompleted ? 'Maze solved' : describeBoard(maze, game.position);

  return (
    <BoardCard mazeSize={size} label={label} isHidden={isHidden}>
      {!isHidden && <ExitPulse maze={maze} colors={colors} />}
      <WallLayer maze={maze} colors={colors} />
      <RouteLayer linePath={linePath} dotsPath={dotsPath} colors={colors} />
      {isCompleted && <CelebrationLayer maze={maze} linePath={linePath} colors={colors} />}
      <EndpointLayer maze={maze} colors={colors} />
      {hint && <HintLayer key={hint.ordinal} mazeSize={size} cells={hint.cells} colors={colors} />}
      <PlayerLayer
        mazeSize={size}
        cellIndex={cellIndex}
        collisionOffset={collisionOffset}
        colors={colors}
      />
    </BoardCard>
  );
}
