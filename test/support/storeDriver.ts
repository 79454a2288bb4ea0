import { findShortestPath, getDirectionBetween } from '@maze';
import { selectMazeOfGame } from '@state/selectors';
import { createAppStore } from '@state/store';
import { movePlayer } from '@state/thunks/playThunks';

import { createFakeServices } from '../fakes/fakeServices';

/** Resolves when every pending promise callback has run. Needs real timers. */
export const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** Opens the real state and storage code on `store`, without any screen. */
export async function openAppStore(store, serviceOverrides = {}) {
  const appStore = await createAppStore({ ...createFakeServices(), store, ...serviceOverrides });
  await flushPromises();
  return appStore;
}

/** Moves the player along the shortest path, by default all the way to the exit. */
export function moveTowardsExit(appStore, moveCount = Infinity) {
  const game = appStore.getState().game.active;
  const path = findShortestPath(selectMazeOfGame(game), game.position);
  for (let index = 1; index < path.length && index <= moveCount; index++) {
    appStore.dispatch(
      movePlayer(getDirectionBetween(game.spec.size, path[index - 1], path[index]))
    );
  }
}
