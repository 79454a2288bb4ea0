import type { Game } from '@game/types';
import { useAppSelector } from '@state/hooks';

/** Returns the active game as it was when last paused, so that moves do not render Home. */
export function useResumableGame(): Game | null {
  return useAppSelector(
    state => state.game,
    (previous, next) =>
      previous === next || (!next.isPaused && previous.active?.id === next.active?.id)
  ).active;
}
