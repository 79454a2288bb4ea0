export * from './createMaze';
export * from './grid';
export * from './mazeCode';
export { isValidSeed, isValidSize, MAX_SEED, MAX_SIZE, MIN_SIZE } from './parameters';
export * from './runFrames';
export * from './seedText';
export * from './solveMaze';
export { NO_CELL, UNDISCOVERED } from './solvers/search';
export * from './types';
