import { createGame, endGame } from '@game/lifecycle';
import type { Game, GameRequest } from '@game/types';

import { selectUnpausedGame } from '../selectors';
import {
  continueGame,
  finishGame,
  setActiveGame,
  setPreviousBest,
  suspendGame,
} from '../slices/gameSlice';
import type { AppThunk } from '../store';
import { loadBestRecord, saveChanges } from './storageThunks';

/** Has no effect unless `gameId` is the active game and is not paused. */
export function pauseGame(gameId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const game = selectUnpausedGame(getState(), services.clock.getMonotonicMs());
    if (game?.id === gameId) dispatch(suspendGame(game));
  };
}

export function resumeGame(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { active, isPaused } = getState().game;
    if (active && isPaused) {
      dispatch(continueGame({ game: active, nowMs: services.clock.getMonotonicMs() }));
    }
  };
}

/** Reads the best record of the active game's maze, then resumes the game. */
export function openGame(game: Game): AppThunk<Promise<Game>> {
  return async dispatch => {
    dispatch(setPreviousBest(await dispatch(loadBestRecord(game.spec.code))));
    dispatch(resumeGame());
    return game;
  };
}

/** Abandons the active game, if any. Resolves when the new game is saved or the save has failed. */
export function startGame(request: GameRequest): AppThunk<Promise<Game>> {
  return async (dispatch, getState, { services: { clock, random } }) => {
    const game = createGame(request, random.createId(), clock.getDate());
    const replacedGame =
      selectUnpausedGame(getState(), clock.getMonotonicMs()) ?? getState().game.active;
    if (replacedGame) dispatch(finishGame(endGame(replacedGame, 'abandoned', clock.getDate())));
    dispatch(setActiveGame(game));
    await dispatch(saveChanges());
    return dispatch(openGame(game));
  };
}
