import { useMemo } from 'react';

import { createMaze, type Maze, type MazeParameters } from '@maze';

export function useMaze({ size, algorithm, seed }: MazeParameters): Maze {
  return useMemo(() => createMaze({ size, algorithm, seed }), [size, algorithm, seed]);
}
