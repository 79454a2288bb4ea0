import { useEffect, useMemo } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { DIRECTION_VECTORS } from '@game/moves';
import { useAppStore } from '@state/hooks';
import { selectMazeOfGame } from '@state/selectors';
import { movePlayer } from '@state/thunks/playThunks';
import { describePosition } from '@text/announcements';

import { useServices } from '../useServices';
import { createMoveController } from './moveController';

const COLLISION_DISTANCE = 0.35;

/** The player's displacement towards a wall, in cell units. */
export interface CollisionOffset {
  x: SharedValue<number>;
  y: SharedValue<number>;
}

const createCollisionAnimation = (sign: number) =>
  withSequence(
    withTiming(sign * COLLISION_DISTANCE, { duration: 50 }),
    withTiming(0, { duration: 110 })
  );

/** Connects swipes and arrow buttons to the active game, with the feedback of each move. */
export function useMoveController(isPlaying: boolean) {
  const store = useAppStore();
  const { clock, screenReader } = useServices();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const collisionOffset = useMemo<CollisionOffset>(() => ({ x, y }), [x, y]);

  const controller = useMemo(
    () =>
      createMoveController({
        clock,
        isAutoMoveOnSwipe: () => store.getState().settings.autoMoveOnSwipe,
        move(direction) {
          const result = store.dispatch(movePlayer(direction));
          if (result.kind === 'blocked') {
            x.set(createCollisionAnimation(DIRECTION_VECTORS[direction].c));
            y.set(createCollisionAnimation(DIRECTION_VECTORS[direction].r));
          }
          return result;
        },
        onStop({ kind }) {
          const { active, isPaused } = store.getState().game;
          if (!active || isPaused) return;
          const description = describePosition(selectMazeOfGame(active), active.position);
          screenReader.announceMessage(kind === 'blocked' ? `Wall. ${description}` : description);
        },
      }),
    [clock, screenReader, store, x, y]
  );

  useEffect(() => (isPlaying ? controller.stopAutoMove : undefined), [controller, isPlaying]);

  return { controller, collisionOffset };
}
