import { createDotsPath, createSegmentPath } from './paths';
import { addFragment, createTimeline, type Timeline } from './timeline';

interface WalkGeometry {
  /** The line from the first cell to the current cell, without the dead ends. */
  path: Timeline;
  /** Dots on the visited cells that are not on `path`. */
  backtrackedCells: Timeline;
}

/** `cells[n]` is the position at frame `n` of a walk through a tree. */
export function createWalkGeometry(size: number, cells: number[]): WalkGeometry {
  const path = createTimeline();
  const backtrackedCells = createTimeline();
  const stack: { from: number; fragmentIndex: number }[] = [];
  const dotIndexes = new Map<number, number>();

  for (let frame = 1; frame < cells.length; frame++) {
    const from = cells[frame - 1];
    const to = cells[frame];
    const lastSegment = stack[stack.length - 1];
    if (lastSegment?.from === to) {
      stack.pop();
      path.endFrames[lastSegment.fragmentIndex] = frame;
      dotIndexes.set(from, addFragment(backtrackedCells, createDotsPath(size, [from]), frame));
    } else {
      stack.push({
        from,
        fragmentIndex: addFragment(path, createSegmentPath(size, from, to), frame),
      });
      const dotIndex = dotIndexes.get(to);
      if (dotIndex !== undefined) backtrackedCells.endFrames[dotIndex] = frame;
    }
  }
  return { path, backtrackedCells };
}
