import { traceGame } from '@game/moves';
import type { Game } from '@game/types';
import { createMaze } from '@maze';
import type { Store } from '@services/types';

import { gameSchema } from './gameSchema';
import { parseJson } from './json';

const KEY = 'active';

/** Returns null if there is no active game, or if it is corrupt. */
export async function readActiveGame(store: Store): Promise<Game | null> {
  const game = gameSchema.safeParse(parseJson(await store.get(KEY))).data;
  return game?.status === 'active' && traceGame(createMaze(game.spec), game) ? game : null;
}

export function writeActiveGame(store: Store, game: Game | null): Promise<void> {
  return game ? store.set(KEY, JSON.stringify(game)) : store.remove(KEY);
}
