import { changeSettings } from '@state/slices/settingsSlice';
import { dismissToast } from '@state/slices/toastSlice';
import { startGame } from '@state/thunks/sessionThunks';
import { clearHistory } from '@state/thunks/storageThunks';

import { createMemoryStore } from '../fakes/memoryStore';
import { createGameFixture, createHistoryFixture, SMALL_SPEC } from '../fixtures/games';
import { flushPromises, moveTowardsExit, openAppStore } from '../support/storeDriver';

const REQUEST = { spec: SMALL_SPEC, source: 'generated' };
const BEST_KEY = `best:${SMALL_SPEC.code}`;

/** Opens the app while reads of `unreadKey` fail, and starts a game once they work again. */
async function startAfterFailedRead(unreadKey, stored, request = REQUEST) {
  const store = Object.assign(createMemoryStore(stored), {
    shouldFailRead: key => key === unreadKey,
  });
  const appStore = await openAppStore(store);
  store.shouldFailRead = () => false;
  const game = await appStore.dispatch(startGame(request));
  store.writtenKeys.length = 0;
  return { store, appStore, game };
}

const startWithStore = (stored, request) => startAfterFailedRead(null, stored, request);

async function completeGame(appStore) {
  moveTowardsExit(appStore);
  await flushPromises();
}

const listStoredIds = store => store.getJson('history').map(game => game.id);

test('a completed game is written to history and the records before active releases it', async () => {
  const { store, appStore } = await startWithStore({}, { ...REQUEST, dailyDate: '2027-01-10' });
  await completeGame(appStore);
  expect(store.writtenKeys).toEqual(['history', BEST_KEY, 'daily', 'active']);
});

test('a failed history write leaves the game in active', async () => {
  const { store, appStore, game } = await startWithStore();
  store.shouldFailWrite = key => key === 'history';
  await completeGame(appStore);
  expect(store.writtenKeys).toEqual([]);
  expect(store.getJson('active').id).toBe(game.id);
});

test('settings are saved while history writes fail', async () => {
  const { store, appStore } = await startWithStore();
  store.shouldFailWrite = key => key === 'history';
  await completeGame(appStore);
  appStore.dispatch(changeSettings({ vibration: false }));
  await flushPromises();
  expect(store.getJson('settings').vibration).toBe(false);
});

test('the next successful write saves everything pending', async () => {
  const { store, appStore, game } = await startWithStore();
  store.shouldFailWrite = () => true;
  await completeGame(appStore);
  store.shouldFailWrite = () => false;
  await appStore.dispatch(startGame(REQUEST));
  expect(listStoredIds(store)).toEqual([game.id]);
  expect(store.getJson(BEST_KEY).bestSteps).toBe(32);
});

test('the failure message shows once for each run of failures', async () => {
  const { store, appStore } = await startWithStore();
  const toastShown = [];
  for (const isFailing of [true, true, false, true]) {
    store.shouldFailWrite = () => isFailing;
    moveTowardsExit(appStore, 1);
    await flushPromises();
    toastShown.push(appStore.getState().toast !== null);
    appStore.dispatch(dismissToast());
  }
  expect(toastShown).toEqual([true, false, false, true]);
});

test('the 201st game drops the oldest', async () => {
  const history = createHistoryFixture(200);
  const { store, appStore, game } = await startWithStore({ history });
  await completeGame(appStore);
  expect(listStoredIds(store)).toEqual([game, ...history.slice(0, 199)].map(({ id }) => id));
});

describe('after a failed read', () => {
  test('history is merged instead of overwritten', async () => {
    const { store, appStore, game } = await startAfterFailedRead('history', {
      history: createHistoryFixture(2),
    });
    await completeGame(appStore);
    expect(listStoredIds(store)).toEqual([game.id, 'game-0', 'game-1']);
  });

  test('an unread active game becomes abandoned', async () => {
    const { store } = await startAfterFailedRead('active', {
      active: createGameFixture(SMALL_SPEC, ''),
    });
    expect(store.getJson('history')).toMatchObject([{ id: 'fixture', status: 'abandoned' }]);
  });

  test('the better record stays', async () => {
    const record = { code: SMALL_SPEC.code, bestMs: 0, bestSteps: 32 };
    const { store, appStore } = await startAfterFailedRead(BEST_KEY, { [BEST_KEY]: record });
    await completeGame(appStore);
    expect(store.writtenKeys).not.toContain(BEST_KEY);
  });

  test('the streak is merged instead of overwritten', async () => {
    const request = { ...REQUEST, dailyDate: '2027-01-10' };
    const { store, appStore } = await startAfterFailedRead(
      'daily',
      { daily: { '2027-01-09': 1 } },
      request
    );
    await completeGame(appStore);
    expect(Object.keys(store.getJson('daily'))).toEqual(['2027-01-09', '2027-01-10']);
  });

  test('a read that fails again counts as a failed save', async () => {
    const { store, appStore } = await startAfterFailedRead('history', {
      history: createHistoryFixture(1),
    });
    store.shouldFailRead = () => true;
    await completeGame(appStore);
    expect(appStore.getState().toast).toEqual({ message: "Couldn't save history" });
    expect(listStoredIds(store)).toEqual(['game-0']);
  });

  test('Clear all overwrites the history', async () => {
    const { store, appStore } = await startAfterFailedRead('history', {
      history: createHistoryFixture(1),
    });
    appStore.dispatch(clearHistory());
    await flushPromises();
    expect(store.getJson('history')).toEqual([]);
  });
});

describe.each(['[{"id": "trunc', '{"games": []}'])('the stored history %s', text => {
  test('is copied to history:corrupt before the first write', async () => {
    const { store, appStore } = await startWithStore({ history: text });
    await completeGame(appStore);
    expect(store.writtenKeys.slice(0, 2)).toEqual(['history:corrupt', 'history']);
    expect(store.values.get('history:corrupt')).toBe(text);
  });

  test('has no copy after Clear all', async () => {
    const { store, appStore } = await startWithStore({ history: text });
    await completeGame(appStore);
    appStore.dispatch(clearHistory());
    await flushPromises();
    expect(store.values.has('history:corrupt')).toBe(false);
  });
});
