export const ALGORITHMS = ['dfs', 'prim', 'kruskal', 'division'] as const;
export type Algorithm = (typeof ALGORITHMS)[number];

export const SOLVERS = ['dfs', 'bfs', 'astar', 'righthand'] as const;
export type Solver = (typeof SOLVERS)[number];

export interface MazeParameters {
  size: number;
  algorithm: Algorithm;
  seed: number;
}

export interface MazeSpec extends MazeParameters {
  code: string;
}

export interface Position {
  r: number;
  c: number;
}

export interface Maze {
  size: number;
  /** `OPEN` or `WALL` for each cell index, `row * size + column`. */
  cells: Uint8Array;
  start: Position;
  exit: Position;
}

/**
 * One action of a generator. `from` and `to` are cell indexes two cells apart.
 *
 * - `carve` opens `from`, `to` and the cell between them.
 * - `wall` closes those three cells.
 * - `backtrack`, `skip` and `gap` change no cell: a return to an earlier room, a wall left
 *   standing to prevent a cycle, and the opening left in a dividing wall.
 */
export interface GenerationStep {
  kind: 'carve' | 'backtrack' | 'skip' | 'wall' | 'gap';
  from: number;
  to: number;
}

export type StepListener = (step: GenerationStep) => void;

/** Frame `n` of a run is the state after the first `n` entries of `visitedOrder`. */
export interface SolverRun {
  solver: Solver;
  visitedOrder: number[];
  /** Cell indexes from start to exit, both included. Empty if the exit was not reached. */
  path: number[];
  visitedCount: number;
  pathLength: number;
  /** For each cell index, the cell from which it was discovered, or `NO_CELL`. */
  parents: Int16Array;
  /** For each cell index, the frame at which it was discovered, or `UNDISCOVERED`. */
  discoveryFrames: Int16Array;
}
