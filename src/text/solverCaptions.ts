import {
  countFrontierCells,
  DIRECTIONS,
  getDistanceFromStart,
  getHeading,
  getManhattanDistance,
  getRank,
  type Maze,
  type Solver,
  type SolverRun,
} from '@maze';

import { type Caption, START_PROMPT } from './caption';
import { formatCount } from './format';
import { DIRECTION_LABELS, SOLVER_LABELS } from './labels';

const COMPARISON_LESSON =
  'A perfect maze has only one route, so solvers differ in work and not in path.';

/** By the number of quarter turns clockwise. */
const TURN_TITLES = [
  'A wall is on the right, so it goes straight on.',
  'The way right is open, so it turns right.',
  'A dead end, so it turns back.',
  'Walls are right and ahead, so it turns left.',
];

type StepDescriber = (maze: Maze, run: SolverRun, frame: number) => Caption;

function describeFrontier(run: SolverRun, frame: number, container: string): string {
  const distance = getDistanceFromStart(run, run.visitedOrder[frame - 1]);
  const frontierText = formatCount(countFrontierCells(run, frame), 'cell');
  return `${formatCount(distance, 'step')} from the start, ${frontierText} ${container}`;
}

const STEP_DESCRIBERS: Record<Solver, StepDescriber> = {
  dfs: (_, run, frame) => ({
    title: 'DFS takes the newest cell from its stack.',
    detail: describeFrontier(run, frame, 'on the stack'),
  }),
  bfs: (_, run, frame) => ({
    title: 'BFS takes the oldest cell from its queue.',
    detail: describeFrontier(run, frame, 'in the queue'),
  }),
  astar: ({ size, exit }, run, frame) => {
    const cell = run.visitedOrder[frame - 1];
    const g = getDistanceFromStart(run, cell);
    const h = getManhattanDistance(size, cell, exit);
    return {
      title: 'A* takes the cell with the lowest total.',
      detail: `${formatCount(g, 'step')} so far + ${h} estimated = ${g + h}`,
    };
  },
  righthand: ({ size }, run, frame) => {
    const heading = getHeading(size, run, frame);
    const previousHeading = getHeading(size, run, frame - 1);
    const turnCount = (DIRECTIONS.indexOf(heading) - DIRECTIONS.indexOf(previousHeading) + 4) % 4;
    return {
      title: frame === 1 ? 'It puts its right hand on the wall.' : TURN_TITLES[turnCount],
      detail: `Facing ${DIRECTION_LABELS[heading]} after ${formatCount(frame - 1, 'move')}`,
    };
  },
};

export function getSolverCaption(maze: Maze, run: SolverRun, frame: number): Caption {
  const label = SOLVER_LABELS[run.solver];
  if (frame === 0) {
    return { title: `${label} is ready.`, detail: START_PROMPT };
  }
  if (frame < run.visitedOrder.length) return STEP_DESCRIBERS[run.solver](maze, run, frame);

  const title =
    run.solver === 'righthand'
      ? `${label} walked ${formatCount(frame - 1, 'move')} to reach the exit.`
      : `${label} reached the exit.`;
  return { title, detail: COMPARISON_LESSON };
}

export function getRaceCaption(runs: SolverRun[], isFinished: boolean): Caption {
  if (!isFinished) {
    return {
      title: 'One maze, one path, four ways to find it.',
      detail: 'The solver with the fewest steps wins.',
    };
  }
  const winners = runs.filter(run => getRank(run, runs) === 1);
  const names = winners.map(run => SOLVER_LABELS[run.solver]).join(' and ');
  const steps = formatCount(winners[0].visitedOrder.length, 'step');
  return {
    title: `${names} ${winners.length > 1 ? 'tie' : 'wins'} with ${steps}.`,
    detail: COMPARISON_LESSON,
  };
}
