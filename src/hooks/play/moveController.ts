import type { Direction } from '@maze';
import type { Clock } from '@services/types';
import type { MoveResult } from '@state/thunks/playThunks';

export const HOLD_DELAY_MS = 400;
const AUTO_MOVE_INTERVAL_MS = 1000 / 12;

export interface MoveController {
  /** Handles a swipe or a tap on an arrow: one cell, or an auto-move if the setting is on. */
  requestMove(direction: Direction): MoveResult;
  /** Moves at once, then follows the corridor. `onEnd` is called if the auto-move ends by itself. */
  startAutoMove(direction: Direction, onEnd?: (lastResult: MoveResult) => void): MoveResult;
  stopAutoMove(): void;
}

interface MoveControllerOptions {
  clock: Clock;
  move(direction: Direction): MoveResult;
  isAutoMoveOnSwipe(): boolean;
  /** Called when the player stops: after a single move, or at the end of an auto-move. */
  onStop(lastResult: MoveResult): void;
}

export function createMoveController(options: MoveControllerOptions): MoveController {
  const { clock, move, isAutoMoveOnSwipe, onStop } = options;
  let pendingMove: { timeoutId: ReturnType<typeof setTimeout>; lastResult: MoveResult } | null =
    null;

  function stopAutoMove(): void {
    if (!pendingMove) return;
    clearTimeout(pendingMove.timeoutId);
    onStop(pendingMove.lastResult);
    pendingMove = null;
  }

  const startAutoMove: MoveController['startAutoMove'] = (firstDirection, onEnd) => {
    stopAutoMove();
    let dueTimeMs = clock.getMonotonicMs();

    function advancePlayer(direction: Direction): MoveResult {
      pendingMove = null;
      const lastResult = move(direction);
      const { nextDirection } = lastResult;
      if (nextDirection) {
        // Each delay is measured from the due time, so that late timers do not lower the rate.
        dueTimeMs += AUTO_MOVE_INTERVAL_MS;
        const delayMs = Math.max(0, dueTimeMs - clock.getMonotonicMs());
        pendingMove = {
          timeoutId: setTimeout(() => advancePlayer(nextDirection), delayMs),
          lastResult,
        };
      } else {
        onStop(lastResult);
        onEnd?.(lastResult);
      }
      return lastResult;
    }
    return advancePlayer(firstDirection);
  };

  function requestMove(direction: Direction): MoveResult {
    // The auto-move has begun, so the result offers no direction for a hold to continue in.
    if (isAutoMoveOnSwipe()) return { ...startAutoMove(direction), nextDirection: null };

    stopAutoMove();
    const result = move(direction);
    onStop(result);
    return result;
  }

  return { requestMove, startAutoMove, stopAutoMove };
}
