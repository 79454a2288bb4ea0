import type { Direction } from '@maze';

import { HOLD_DELAY_MS, type MoveController } from './moveController';

const SWIPE_DISTANCE = 24;
const HOLD_TOLERANCE = 6;

interface Point {
  absoluteX: number;
  absoluteY: number;
}

type TouchState =
  | { phase: 'idle' | 'autoMove' }
  | { phase: 'awaitingSwipe'; origin: Point }
  | { phase: 'awaitingHold'; origin: Point; direction: Direction }
  | { phase: 'awaitingRestart'; origin: Point; blockedDirection: Direction | null };

function getSwipeDirection(from: Point, to: Point): Direction | null {
  const deltaX = to.absoluteX - from.absoluteX;
  const deltaY = to.absoluteY - from.absoluteY;
  if (Math.max(Math.abs(deltaX), Math.abs(deltaY)) < SWIPE_DISTANCE) return null;
  if (Math.abs(deltaX) > Math.abs(deltaY)) return deltaX > 0 ? 'R' : 'L';
  return deltaY > 0 ? 'D' : 'U';
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.absoluteX - from.absoluteX, to.absoluteY - from.absoluteY);
}

/** Turns the points of one touch into a swipe and, if the finger then rests, an auto-move. */
export function createSwipeTracker(controller: MoveController) {
  let state: TouchState = { phase: 'idle' };
  let point: Point;
  let holdTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleHold(direction: Direction): void {
    state = { phase: 'awaitingHold', origin: point, direction };
    clearTimeout(holdTimeoutId);
    holdTimeoutId = setTimeout(() => startAutoMove(direction), HOLD_DELAY_MS);
  }

  function startAutoMove(direction: Direction): void {
    state = { phase: 'autoMove' };
    controller.startAutoMove(direction, ({ kind }) => {
      const blockedDirection = kind === 'blocked' ? direction : null;
      state = { phase: 'awaitingRestart', origin: point, blockedDirection };
    });
  }

  function applySwipe(direction: Direction): void {
    state = { phase: 'idle' };
    const { nextDirection } = controller.requestMove(direction);
    if (nextDirection) scheduleHold(nextDirection);
  }

  return {
    beginTouch(origin: Point): void {
      state = { phase: 'awaitingSwipe', origin };
    },

    moveTouch(nextPoint: Point): void {
      point = nextPoint;
      if (state.phase === 'awaitingSwipe') {
        const direction = getSwipeDirection(state.origin, point);
        if (direction) applySwipe(direction);
      } else if (state.phase === 'awaitingHold') {
        if (getDistance(state.origin, point) > HOLD_TOLERANCE) scheduleHold(state.direction);
      } else if (state.phase === 'awaitingRestart') {
        const direction = getSwipeDirection(state.origin, point);
        if (!direction) return;
        // A drag that goes on into the same wall collides only once.
        if (direction === state.blockedDirection) state = { ...state, origin: point };
        else startAutoMove(direction);
      }
    },

    endTouch(): void {
      clearTimeout(holdTimeoutId);
      if (state.phase === 'autoMove') controller.stopAutoMove();
      state = { phase: 'idle' };
    },
  };
}
