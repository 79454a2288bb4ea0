import { type Direction, getHeading, NO_CELL, type SolverRun, UNDISCOVERED } from '@maze';

import { createDotsPath, createLinePath, createSegmentPath } from './paths';
import { addFragment, createTimeline, type Timeline } from './timeline';

export const TINT_BAND_COUNT = 16;

/** Closed triangles, relative to the centre of a cell. */
const ARROWHEADS: Record<Direction, string> = {
  U: 'm0-.55l.45 .9h-.9z',
  R: 'm.55 0l-.9 .45v-.9z',
  D: 'm0 .55l.45-.9h-.9z',
  L: 'm-.55 0l.9 .45v-.9z',
};

interface RunGeometry {
  frameCount: number;
  /** Lines from each visited cell to its parent, split by visit order into colour bands. */
  tintBands: Timeline[];
  /** Dots on the cells that are discovered but not visited. */
  frontier: Timeline;
  /** The current cell: a dot, or an arrowhead if the solver has a heading. */
  current: Timeline;
  hasHeading: boolean;
  solutionPath: string;
}

export function createRunGeometry(size: number, run: SolverRun): RunGeometry {
  const { visitedOrder, parents, discoveryFrames } = run;
  const frameCount = visitedOrder.length;
  const hasHeading = run.solver === 'righthand';
  const tintBands = Array.from({ length: TINT_BAND_COUNT }, createTimeline);
  const current = createTimeline();
  const visitFrames = new Array<number>(size * size).fill(Infinity);

  visitedOrder.forEach((cell, index) => {
    const frame = index + 1;
    const dot = createDotsPath(size, [cell]);
    const marker = hasHeading ? dot + ARROWHEADS[getHeading(size, run, frame)] : dot;
    addFragment(current, marker, frame, frame + 1);

    if (visitFrames[cell] < frame) return;
    visitFrames[cell] = frame;
    const band = tintBands[Math.floor((index / frameCount) * TINT_BAND_COUNT)];
    const tint = parents[cell] === NO_CELL ? dot : createSegmentPath(size, parents[cell], cell);
    addFragment(band, tint, frame);
  });

  const frontier = createTimeline();
  discoveryFrames.forEach((discoveryFrame, cell) => {
    if (discoveryFrame !== UNDISCOVERED && discoveryFrame < visitFrames[cell]) {
      addFragment(frontier, createDotsPath(size, [cell]), discoveryFrame, visitFrames[cell]);
    }
  });

  const solutionPath = createLinePath(size, run.path);
  return { frameCount, tintBands, frontier, current, hasHeading, solutionPath };
}
