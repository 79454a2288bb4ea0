import { createSelector } from '@reduxjs/toolkit';

import { getElapsedMs } from '@game/timer';
import type { Game } from '@game/types';
import { createMaze } from '@maze';

import type { RootState } from './rootReducer';

export const selectSettings = (state: RootState) => state.settings;

/** The cache is weakly keyed by the spec object, so an entry lives no longer than its game. */
export const selectMazeOfGame = createSelector([(game: Game) => game.spec], spec =>
  createMaze(spec)
);

export function selectGameById(state: RootState, id: string): Game | undefined {
  const { active } = state.game;
  return active?.id === id ? active : state.history.games.find(game => game.id === id);
}

/** Returns the active game with its time counted up to `nowMs`, or null if none is being played. */
export function selectUnpausedGame({ game }: RootState, nowMs: number): Game | null {
  if (!game.active || game.isPaused) return null;
  return { ...game.active, elapsedMs: getElapsedMs(game.active, game.runningSinceMs, nowMs) };
}
