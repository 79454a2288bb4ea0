import { MAX_HISTORY_LENGTH } from '@game/history';
import type { Game } from '@game/types';
import type { Store } from '@services/types';

import { gameSchema } from './gameSchema';
import { parseJson } from './json';

const KEY = 'history';
const BACKUP_KEY = 'history:corrupt';

/** Reads and writes the history, and backs up a corrupt value before overwriting it. */
export function createHistoryStorage(store: Store) {
  let corruptText: string | null = null;
  let isBackupObsolete = false;

  return {
    async readGames(): Promise<Game[]> {
      const text = await store.get(KEY);
      const entries = parseJson(text);
      if (Array.isArray(entries)) return parseEntries(entries);
      corruptText = text;
      return [];
    },

    async writeGames(games: Game[]): Promise<void> {
      if (corruptText !== null) {
        await store.set(BACKUP_KEY, corruptText);
        corruptText = null;
      }
      await store.set(KEY, JSON.stringify(games));
      if (isBackupObsolete) {
        await store.remove(BACKUP_KEY);
        isBackupObsolete = false;
      }
    },

    /** Makes the next `writeGames` remove the backup. */
    discardBackup(): void {
      isBackupObsolete = true;
    },
  };
}

/** Skips corrupt entries and repeated ids. */
function parseEntries(entries: unknown[]): Game[] {
  const gamesById = new Map<string, Game>();
  for (const entry of entries) {
    const game = gameSchema.safeParse(entry).data;
    if (game && game.status !== 'active' && !gamesById.has(game.id)) gamesById.set(game.id, game);
  }
  return [...gamesById.values()].slice(0, MAX_HISTORY_LENGTH);
}
