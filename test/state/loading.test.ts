import * as fc from 'fast-check';

import { loadBestRecord } from '@state/thunks/storageThunks';
import { DEFAULT_SETTINGS } from '@storage/settingsStorage';

import { createMemoryStore } from '../fakes/memoryStore';
import {
  createGameFixture,
  createHistoryFixture,
  getShortestMoves,
  SMALL_SPEC,
} from '../fixtures/games';
import storedRelease from '../fixtures/storage-1.0.0.json';
import { openAppStore } from '../support/storeDriver';

const ACTIVE_GAME = createGameFixture(SMALL_SPEC, getShortestMoves(SMALL_SPEC).slice(0, 4));
const BEST_KEY = `best:${SMALL_SPEC.code}`;

const loadState = async stored => (await openAppStore(createMemoryStore(stored))).getState();

test('the stored data of release 1.0.0 opens whole and is not rewritten', async () => {
  const store = createMemoryStore(storedRelease);
  const appStore = await openAppStore(store);
  const { game, history, records, settings } = appStore.getState();
  const bestEntries = Object.keys(storedRelease)
    .filter(key => key.startsWith('best:'))
    .map(async key => [key, await appStore.dispatch(loadBestRecord(key.slice('best:'.length)))]);

  expect({
    active: game.active,
    history: history.games,
    daily: records.dailyTimes,
    settings,
    ...Object.fromEntries(await Promise.all(bestEntries)),
  }).toEqual(storedRelease);
  expect(store.writtenKeys).toEqual([]);
});

test('settings without the optional fields keep their values', async () => {
  const settings = { vibration: false, defaultSize: 31, defaultAlgorithm: 'prim', speed: 'fast' };
  expect((await loadState({ settings })).settings).toEqual({ ...DEFAULT_SETTINGS, ...settings });
});

test('an invalid setting resets alone', async () => {
  const { settings } = await loadState({ settings: { vibration: false, defaultSize: 22 } });
  expect(settings).toMatchObject({ vibration: false, defaultSize: 21 });
});

test('an invalid optional field does not cost the game', async () => {
  const { game } = await loadState({
    active: { ...ACTIVE_GAME, dailyDate: 'today', targetTimeMs: -1 },
  });
  expect(game.active).toEqual(ACTIVE_GAME);
});

test('an invalid daily entry does not cost the others', async () => {
  const { records } = await loadState({
    daily: { '2027-01-09': 5000, '2027-01-10': 'fast', monday: 1 },
  });
  expect(records.dailyTimes).toEqual({ '2027-01-09': 5000 });
});

test.each([
  ['moves through a wall', { moves: 'UUUU' }],
  ['a position that its moves do not reach', { position: { r: 1, c: 1 } }],
  ['the code of another maze', { spec: { ...SMALL_SPEC, code: 'M1-15-D-0-B' } }],
])('an active game with %s is skipped', async (_, change) => {
  expect((await loadState({ active: { ...ACTIVE_GAME, ...change } })).game.active).toBeNull();
});

test('an active game that is also in history is dropped, and its results are applied', async () => {
  const completed = createGameFixture(SMALL_SPEC, getShortestMoves(SMALL_SPEC), {
    dailyDate: '2027-01-09',
  });
  const store = createMemoryStore({ active: ACTIVE_GAME, history: [completed] });
  await openAppStore(store);

  expect(store.getJson('active')).toBeNull();
  expect(store.getJson(BEST_KEY)).toEqual({ code: SMALL_SPEC.code, bestMs: 16_000, bestSteps: 32 });
  expect(store.getJson('daily')).toEqual({ '2027-01-09': 16_000 });
});

test('failed reads give the defaults and cause no write', async () => {
  const store = Object.assign(createMemoryStore(storedRelease), { shouldFailRead: () => true });
  const appStore = await openAppStore(store);
  expect(appStore.getState()).toEqual(await loadState({}));
  expect(store.writtenKeys).toEqual([]);
});

test('arbitrary stored text loads without an exception', async () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
  const stored = fc.record({
    active: text,
    history: text,
    daily: text,
    settings: text,
    [BEST_KEY]: text,
  });
  await fc.assert(
    fc.asyncProperty(stored, async values => {
      const appStore = await openAppStore(createMemoryStore(values));
      expect(await appStore.dispatch(loadBestRecord(SMALL_SPEC.code))).toBeNull();
      expect(appStore.getState()).toEqual(await loadState({}));
    })
  );
});

test('an arbitrary value in any field of one entry does not cost the other entries', async () => {
  const [first, second, third] = createHistoryFixture(3);
  const changes = fc.oneof(
    fc.dictionary(fc.constantFrom(...Object.keys(second)), fc.jsonValue()),
    fc
      .dictionary(fc.constantFrom(...Object.keys(SMALL_SPEC)), fc.jsonValue())
      .map(change => ({ spec: { ...SMALL_SPEC, ...change } }))
  );
  await fc.assert(
    fc.asyncProperty(changes, async change => {
      const { games } = (await loadState({ history: [first, { ...second, ...change }, third] }))
        .history;
      expect([games[0], games.at(-1)]).toEqual([first, third]);
    }),
    { numRuns: 300 }
  );
});
