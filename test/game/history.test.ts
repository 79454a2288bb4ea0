import { insertByDate, limitHistory, mergeHistories } from '@game/history';

import { createHistoryFixture } from '../fixtures/games';

test('the oldest games are dropped beyond 1.5 MB', () => {
  const games = createHistoryFixture(200).map(game => ({ ...game, moves: 'RL'.repeat(5000) }));
  const keptGames = limitHistory(games);
  expect(JSON.stringify(keptGames).length).toBeLessThanOrEqual(1_500_000);
  expect(JSON.stringify(games.slice(0, keptGames.length + 1)).length).toBeGreaterThan(1_500_000);
  expect(keptGames.at(-1)).toBe(games[keptGames.length - 1]);
});

test.each([0, 1, 2])('a game removed from index %i is inserted there again', index => {
  const games = createHistoryFixture(3);
  expect(insertByDate(games.toSpliced(index, 1), games[index])).toEqual(games);
});

test('merging keeps the completed one of two games with the same id', () => {
  const [completed, older] = createHistoryFixture(2);
  expect(mergeHistories([{ ...completed, status: 'abandoned' }], [completed, older])).toEqual([
    completed,
    older,
  ]);
});
