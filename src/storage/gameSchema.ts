import * as z from 'zod/mini';

import { type Game, GAME_SOURCES } from '@game/types';
import { ALGORITHMS, formatMazeCode, isValidSeed, isValidSize } from '@maze';

export const countSchema = z.int().check(z.nonnegative());

const timestampSchema = z.iso.datetime({ offset: true });

const specSchema = z
  .object({
    size: z.number(),
    algorithm: z.enum(ALGORITHMS),
    seed: z.number(),
    code: z.string(),
  })
  .check(
    z.refine(
      spec => isValidSize(spec.size) && isValidSeed(spec.seed) && spec.code === formatMazeCode(spec)
    )
  );

/** Checks the fields of a game. `traceGame` checks that the moves fit the maze. */
export const gameSchema: z.ZodMiniType<Game> = z.object({
  id: z.string(),
  spec: specSchema,
  source: z.enum(GAME_SOURCES),
  status: z.enum(['active', 'completed', 'abandoned']),
  startedAt: timestampSchema,
  finishedAt: z.nullable(timestampSchema),
  elapsedMs: countSchema,
  steps: countSchema,
  hintsUsed: countSchema,
  moves: z.string(),
  position: z.object({ r: countSchema, c: countSchema }),
  optimalLength: countSchema,
  // An invalid optional field is dropped and does not invalidate the game.
  dailyDate: z.optional(z.catch(z.optional(z.iso.date()), undefined)),
  targetTimeMs: z.optional(z.catch(z.optional(countSchema), undefined)),
});
