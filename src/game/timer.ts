import type { Game } from './types';

/**
 * Returns the play time at monotonic time `nowMs`. `runningSinceMs` is the monotonic time up to
 * which `game.elapsedMs` counts, or null while the timer is stopped.
 */
export function getElapsedMs(game: Game, runningSinceMs: number | null, nowMs: number): number {
  return game.elapsedMs + (runningSinceMs === null ? 0 : nowMs - runningSinceMs);
}

/** Returns `runningSinceMs` for an unpaused game: the timer runs from the first step on. */
export function getRunningSinceMs(game: Game, nowMs: number): number | null {
  return game.steps > 0 ? nowMs : null;
}
