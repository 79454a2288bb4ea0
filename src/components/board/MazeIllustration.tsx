import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { findHintCells } from '@game/hints';
import { createRoute } from '@game/route';
import { createRunGeometry } from '@geometry/runGeometry';
import { getPathAtFrame } from '@geometry/timeline';
import { getPosition, type Maze, OPEN, solveMaze, WALL } from '@maze';
import { BOARD_METRICS as METRICS } from '@styles/board';
import { useAppTheme } from '@styles/themes';

import { getHintRadius } from './hintRadius';
import { MazeSvg } from './MazeSvg';
import { getTintColor } from './tintColor';

// prettier-ignore
const ROWS = [
  '#########',
  '# #     #',
  '# # ### #',
  '# # #   #',
  '# ### # #',
  '#     # #',
  '####### #',
  '#       #',
  '#########',
];

const MAZE: Maze = {
  size: ROWS.length,
  cells: Uint8Array.from(ROWS.join(''), character => (character === '#' ? WALL : OPEN)),
  start: { r: 1, c: 1 },
  exit: { r: 7, c: 7 },
};

interface Props {
  width: number;
  moves?: string;
  hasHint?: boolean;
  /** Tints the cells that BFS visits. */
  hasTint?: boolean;
  wallColor?: string;
}

/** A small drawn maze with a player, for empty states and How to play. */
export function MazeIllustration({ width, moves = '', hasHint, hasTint, wallColor }: Props) {
  const { board: colors } = useAppTheme();
  const route = createRoute(MAZE, moves);
  if (!route) throw new RangeError(`moves must fit the illustration's maze, received ${moves}`);
  const player = getPosition(MAZE.size, route.path[route.path.length - 1]);
  const hintCells = hasHint ? findHintCells(MAZE, player) : [];
  const center = { cx: player.c, cy: player.r };
  const tintBands = hasTint ? createRunGeometry(MAZE.size, solveMaze(MAZE, 'bfs')).tintBands : [];
  const underlay = tintBands.map((band, index) => (
    <Path
      key={index}
      d={getPathAtFrame(band, MAZE.cells.length)}
      stroke={getTintColor(index, colors)}
      strokeWidth={METRICS.tintWidth}
    />
  ));

  return (
    <View aria-hidden>
      <MazeSvg maze={MAZE} route={route} width={width} wallColor={wallColor} underlay={underlay}>
        {hintCells.map((cell, index) => {
          const { r, c } = getPosition(MAZE.size, cell);
          return <Circle key={cell} cx={c} cy={r} r={getHintRadius(index)} fill={colors.hint} />;
        })}
        <Circle
          {...center}
          r={METRICS.playerHaloRadius}
          fill={colors.player}
          opacity={METRICS.playerHaloOpacity}
        />
        <Circle {...center} r={METRICS.playerRimRadius} fill={colors.playerRim} />
        <Circle {...center} r={METRICS.playerRadius} fill={colors.player} />
      </MazeSvg>
    </View>
  );
}
