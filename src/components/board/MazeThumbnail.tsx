import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { createRoute } from '@game/route';
import { useMaze } from '@hooks/useMaze';
import type { MazeParameters } from '@maze';
import { useAppTheme } from '@styles/themes';

import { MazeSvg } from './MazeSvg';

const PADDING = 3;

interface Props {
  spec: MazeParameters;
  /** Draws the route of these moves, if they fit the maze. */
  moves?: string;
  width: number;
}

/** A small decorative maze for cards and rows. */
export const MazeThumbnail = memo(function MazeThumbnail({ spec, moves, width }: Props) {
  const { colors } = useAppTheme();
  const maze = useMaze(spec);
  const route = useMemo(() => (moves ? createRoute(maze, moves) : null), [maze, moves]);

  return (
    <View
      aria-hidden
      style={{ padding: PADDING, borderRadius: 8, backgroundColor: colors.surfaceVariant }}
    >
      <MazeSvg maze={maze} route={route} width={width - 2 * PADDING} />
    </View>
  );
});
