import { useCallback, useState } from 'react';

import { useAppStore } from '@state/hooks';
import { selectMazeOfGame } from '@state/selectors';
import { requestHint } from '@state/thunks/playThunks';
import { describeHint } from '@text/announcements';

import { useServices } from '../useServices';

export interface Hint {
  /** The game's hint count with this hint included. */
  ordinal: number;
  cells: number[];
}

export function useHint() {
  const store = useAppStore();
  const { screenReader } = useServices();
  const [hint, setHint] = useState<Hint | null>(null);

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
