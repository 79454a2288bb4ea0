import { type Algorithm, type Generation, getCellIndex } from '@maze';

import { createDotsPath, createSegmentPath } from './paths';
import { addFragment, createTimeline, type Timeline } from './timeline';
import { createWalkGeometry } from './walkGeometry';

interface GenerationGeometry {
  frameCount: number;
  /** Lines through the open cells, to be drawn wide over a solid board. */
  corridors: Timeline;
  /** Lines through the added walls, to be drawn over the corridors. */
  walls: Timeline;
  /** The rooms on the DFS stack. Empty for the other algorithms. */
  stack: Timeline;
  /** A dot on the cell that the last step concerns. */
  current: Timeline;
}

/** Frame `n` is the state after the first `n` steps. */
export function createGenerationGeometry(
  algorithm: Algorithm,
  { maze, steps }: Generation
): GenerationGeometry {
  const { size } = maze;
  const startCell = getCellIndex(size, maze.start);
  const corridors = createTimeline();
  const walls = createTimeline();
  const current = createTimeline();
  addFragment(corridors, createInitialCorridorsPath(algorithm, size), 0);

  steps.forEach(({ kind, from, to }, index) => {
    const frame = index + 1;
    if (kind === 'carve') addFragment(corridors, createSegmentPath(size, from, to), frame);
    if (kind === 'wall') addFragment(walls, createSegmentPath(size, from, to), frame);
    const currentCell = algorithm === 'dfs' ? to : (from + to) / 2;
    addFragment(current, createDotsPath(size, [currentCell]), frame, frame + 1);
  });

  const walkedRooms = algorithm === 'dfs' ? [startCell, ...steps.map(step => step.to)] : [];
  const stack = createWalkGeometry(size, walkedRooms).path;
  return { frameCount: steps.length, corridors, walls, stack, current };
}

/** Draws the cells that are open before the first step. */
function createInitialCorridorsPath(algorithm: Algorithm, size: number): string {
  const innerIndexes = Array.from({ length: size - 2 }, (_, index) => index + 1);
  switch (algorithm) {
    case 'dfs':
    case 'prim':
      return createDotsPath(size, [size + 1]);
    case 'kruskal': {
      const oddIndexes = innerIndexes.filter(index => index % 2 === 1);
      const rooms = oddIndexes.flatMap(row => oddIndexes.map(column => row * size + column));
      return createDotsPath(size, rooms);
    }
    case 'division':
      return innerIndexes
        .map(row => createSegmentPath(size, row * size + 1, (row + 1) * size - 2))
        .join('');
  }
}
