import type { Game } from '@game/types';
import { useAppSelector } from '@state/hooks';

/** Home stays mounted under Play. Selecting only a paused game keeps moves from rendering it. */
export function usePausedGame(): Game | null {
  return useAppSelector(({ game }) => (game.isPaused ? game.active : null));
}
