import { generateWithDfs } from './generators/dfs';
import { generateWithDivision } from './generators/division';
import { generateWithKruskal } from './generators/kruskal';
import { generateWithPrim } from './generators/prim';
import { assertValidParameters } from './parameters';
import { createMulberry32, type DrawInt } from './random';
import type { Algorithm, GenerationStep, Maze, MazeParameters, StepListener } from './types';

type MazeGenerator = (size: number, drawInt: DrawInt, onStep?: StepListener) => Uint8Array;

const GENERATORS: Record<Algorithm, MazeGenerator> = {
  dfs: generateWithDfs,
  prim: generateWithPrim,
  kruskal: generateWithKruskal,
  division: generateWithDivision,
};

/** Generates the perfect maze that `parameters` define. Throws a RangeError for an invalid one. */
export function createMaze(parameters: MazeParameters, onStep?: StepListener): Maze {
  assertValidParameters(parameters);
  const { size, algorithm, seed } = parameters;
  return {
    size,
    cells: GENERATORS[algorithm](size, createMulberry32(seed), onStep),
    start: { r: 1, c: 1 },
    exit: { r: size - 2, c: size - 2 },
  };
}

export interface Generation {
  maze: Maze;
  steps: GenerationStep[];
}

export function recordGeneration(parameters: MazeParameters): Generation {
  const steps: GenerationStep[] = [];
  const maze = createMaze(parameters, step => steps.push(step));
  return { maze, steps };
}
