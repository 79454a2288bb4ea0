import * as fc from 'fast-check';

import { ALGORITHMS, createMazeSpec, MAX_SEED } from '@maze';

export const SIZES = Array.from({ length: 14 }, (_, index) => 15 + 2 * index);

export const seedArbitrary = fc.integer({ min: 0, max: MAX_SEED });

export const specArbitrary = fc
  .record({
    size: fc.constantFrom(...SIZES),
    algorithm: fc.constantFrom(...ALGORITHMS),
    seed: seedArbitrary,
  })
  .map(createMazeSpec);

export function assertProperty(arbitraries, predicate, numRuns = 40) {
  fc.assert(fc.property(...arbitraries, predicate), { numRuns });
}
