import type { Game } from './types';

export const MAX_HISTORY_LENGTH = 200;

/** Android cannot read back a stored value of about 2 MB. The JSON is ASCII: 1 byte a character. */
const MAX_HISTORY_BYTES = 1_500_000;

/** Drops the oldest games beyond the limits on count and size. The newest game always stays. */
export function limitHistory(games: Game[]): Game[] {
  let byteCount = '['.length;
  return games.slice(0, MAX_HISTORY_LENGTH).filter((game, index) => {
    byteCount += JSON.stringify(game).length + ','.length;
    return index === 0 || byteCount <= MAX_HISTORY_BYTES;
  });
}

/** Inserts `game` before the first older game of a newest-first list. */
export function insertByDate(games: Game[], game: Game): Game[] {
  const startTime = Date.parse(game.startedAt);
  const olderIndex = games.findIndex(other => Date.parse(other.startedAt) < startTime);
  const index = olderIndex === -1 ? games.length : olderIndex;
  return [...games.slice(0, index), game, ...games.slice(index)];
}

/** Puts `newerGames` before `storedGames`. Of two games with one id, a stored completed one stays. */
export function mergeHistories(newerGames: Game[], storedGames: Game[]): Game[] {
  if (newerGames.length === 0) return storedGames;

  const gamesById = new Map(newerGames.map(game => [game.id, game]));
  for (const game of storedGames) {
    if (!gamesById.has(game.id) || game.status === 'completed') gamesById.set(game.id, game);
  }
  return limitHistory([...gamesById.values()]);
}
