import { useCallback, useEffect, useState } from 'react';

import { useAppStore } from '@state/hooks';
import { selectMazeOfGame } from '@state/selectors';
import { requestHint } from '@state/thunks/playThunks';
import { describeHint } from '@text/announcements';

import { useServices } from '../useServices';

export const HINT_VISIBLE_MS = 3000;
export const HINT_FADE_MS = 300;

export interface Hint {
  /** The game's hint count with this hint included. */
  ordinal: number;
  cells: number[];
}

export function useHint() {
  const store = useAppStore();
  const { screenReader } = useServices();
  const [hint, setHint] = useState<Hint | null>(null);

  // A rotation remounts the board, which would show a faded hint again.
  useEffect(() => {
    if (!hint) return;
    const timeoutId = setTimeout(() => setHint(null), HINT_VISIBLE_MS + HINT_FADE_MS);
    return () => clearTimeout(timeoutId);
  }, [hint]);

  /** Returns false if no hint is available. */
  const showHint = useCallback(() => {
    const cells = store.dispatch(requestHint());
    const game = store.getState().game.active;
    if (!cells || !game) return false;

    setHint({ ordinal: game.hintsUsed, cells });
    screenReader.announceMessage(describeHint(selectMazeOfGame(game), game.position, cells));
    return true;
  }, [screenReader, store]);

  return { hint, showHint };
}
