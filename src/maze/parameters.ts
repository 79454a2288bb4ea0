import { ALGORITHMS, type MazeParameters } from './types';

export const MIN_SIZE = 15;
export const MAX_SIZE = 41;
export const MAX_SEED = 0xffffffff;

export function isValidSize(size: number): boolean {
  return size >= MIN_SIZE && size <= MAX_SIZE && size % 2 === 1;
}

export function isValidSeed(seed: number): boolean {
  return Number.isInteger(seed) && seed >= 0 && seed <= MAX_SEED;
}

export function assertValidParameters({ size, algorithm, seed }: MazeParameters): void {
  if (!isValidSize(size)) {
    throw new RangeError(
      `size must be an odd integer in [${MIN_SIZE}, ${MAX_SIZE}], received ${size}`
    );
  }
  if (!ALGORITHMS.includes(algorithm)) {
    throw new RangeError(
      `algorithm must be one of ${ALGORITHMS.join(', ')}, received ${algorithm}`
    );
  }
  if (!isValidSeed(seed)) {
    throw new RangeError(`seed must be an integer in [0, ${MAX_SEED}], received ${seed}`);
  }
}
