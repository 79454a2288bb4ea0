import { findHintCells, isHintAvailable } from '@game/hints';
import { endGame } from '@game/lifecycle';
import { applyMove, getAutoMoveDirection, isAtExit } from '@game/moves';
import type { Direction } from '@maze';
import type { HapticEffect } from '@services/types';

import { selectMazeOfGame, selectUnpausedGame } from '../selectors';
import { continueGame, finishGame, recordHint } from '../slices/gameSlice';
import type { AppThunk } from '../store';

export interface MoveResult {
  /** `ignored` means that the game is paused or over. */
  kind: 'moved' | 'blocked' | 'ignored';
  /** Where an auto-move would go next, or null if it would stop. */
  nextDirection: Direction | null;
}

/** The only caller of the haptics service, so the vibration setting is checked once. */
function playHapticEffect(effect: HapticEffect): AppThunk {
  return (_dispatch, getState, { services }) => {
    // A device without a vibrator rejects, and the player can do nothing about it.
    if (getState().settings.vibration) services.haptics.playEffect(effect).catch(() => {});
  };
}

export function movePlayer(direction: Direction): AppThunk<MoveResult> {
  return (dispatch, getState, { services: { clock } }) => {
    const nowMs = clock.getMonotonicMs();
    const currentGame = selectUnpausedGame(getState(), nowMs);
    if (!currentGame) return { kind: 'ignored', nextDirection: null };

    const maze = selectMazeOfGame(currentGame);
    const game = applyMove(currentGame, maze, direction);
    if (!game) {
      dispatch(playHapticEffect('collision'));
      return { kind: 'blocked', nextDirection: null };
    }

    if (isAtExit(maze, game.position)) {
      dispatch(finishGame(endGame(game, 'completed', clock.getDate())));
      dispatch(playHapticEffect('success'));
    } else {
      dispatch(continueGame({ game, nowMs }));
    }
    return { kind: 'moved', nextDirection: getAutoMoveDirection(maze, game.position, direction) };
  };
}

/** Returns the cells to highlight, or null during the cooldown and while the game is paused. */
export function requestHint(): AppThunk<number[] | null> {
  return (dispatch, getState, { services: { clock } }) => {
    const nowMs = clock.getMonotonicMs();
    const game = selectUnpausedGame(getState(), nowMs);
    if (!game || !isHintAvailable(getState().game.lastHintAtMs, nowMs)) return null;

    dispatch(recordHint({ game, nowMs }));
    return findHintCells(selectMazeOfGame(game), game.position);
  };
}
