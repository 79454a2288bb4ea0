import { isBetterRecord } from '@game/bestRecords';
import { loadBestRecord } from '@state/thunks/storageThunks';

import { createMemoryStore } from '../../fakes/memoryStore';
import { flushPromises, openAppStore } from '../../support/storeDriver';

export const NO_FAULTS = { unreadableKeys: [], unwritableKeys: [], isSlow: false };

/** What the disk has promised so far. It is updated only by completed writes and by deletions. */
export function createModel() {
  return {
    savedStatuses: new Map(),
    deletedIds: new Set(),
    bestRecords: new Map(),
    dailyDates: new Set(),
  };
}

export function markDeleted(model, games) {
  for (const { id } of games) {
    model.deletedIds.add(id);
    model.savedStatuses.delete(id);
  }
}

function recordWrite(model, key, value) {
  const games = { history: value, active: [value] }[key] ?? [];
  for (const { id, status } of games) {
    const isFinal = model.savedStatuses.get(id) === 'completed';
    if (!model.deletedIds.has(id) && !isFinal) model.savedStatuses.set(id, status);
  }
  if (key === 'daily') Object.keys(value).forEach(date => model.dailyDates.add(date));
  if (key.startsWith('best:') && isBetterRecord(value, model.bestRecords.get(value.code))) {
    model.bestRecords.set(value.code, value);
  }
}

/** The real state and storage code, on a disk that can fail, stall and outlive the process. */
export async function createSimulation(model) {
  const disk = createMemoryStore();
  const hasFault = (keys, key) => keys.includes(key.split(':')[0]);
  disk.shouldFailRead = key => hasFault(simulation.faults.unreadableKeys, key);
  disk.shouldFailWrite = key => hasFault(simulation.faults.unwritableKeys, key);

  const simulation = {
    disk,
    faults: NO_FAULTS,
    nowMs: 0,
    appStore: null,
    stalledOperations: [],

    /** Kills the process, so that its stalled operations never complete, and starts another. */
    async reopenApp() {
      const stalledOperations = [];
      let isLoaded = false;
      const waitForDisk = async isRead => {
        if (simulation.faults.isSlow && (isLoaded || !isRead)) {
          await new Promise(resolve => stalledOperations.push(resolve));
        }
      };
      const store = {
        get: key => waitForDisk(true).then(() => disk.get(key)),
        remove: key => waitForDisk(false).then(() => disk.remove(key)),
        async set(key, value) {
          await waitForDisk(false);
          await disk.set(key, value);
          recordWrite(model, key, JSON.parse(value));
        },
      };
      const clock = {
        getMonotonicMs: () => simulation.nowMs,
        getDate: () => new Date(simulation.nowMs),
      };
      model.deletedIds.clear();
      simulation.stalledOperations = stalledOperations;
      simulation.appStore = await openAppStore(store, { clock });
      isLoaded = true;
    },

    async completeOperations(operationCount) {
      for (
        let count = 0;
        count < operationCount && simulation.stalledOperations.length > 0;
        count++
      ) {
        simulation.stalledOperations.shift()();
        await flushPromises();
      }
    },

    /** Opens a fault-free copy of the disk, asserts the guarantees, and returns its games. */
    async assertInvariants() {
      const appStore = await openAppStore(createMemoryStore(Object.fromEntries(disk.values)));
      const games = listGames(appStore);
      const statuses = new Map(games.map(game => [game.id, game.status]));

      expect(statuses.size).toBe(games.length);
      expect(games.filter(game => game.status === 'active').length).toBeLessThanOrEqual(1);
      expect(games.filter(game => game.steps !== game.moves.length)).toEqual([]);
      for (const [id, status] of model.savedStatuses) {
        expect(statuses.get(id)).toEqual(status === 'completed' ? status : expect.any(String));
      }
      for (const [code, record] of model.bestRecords) {
        expect(isBetterRecord(record, await appStore.dispatch(loadBestRecord(code)))).toBe(false);
      }
      expect(Object.keys(appStore.getState().records.dailyTimes)).toEqual(
        expect.arrayContaining([...model.dailyDates])
      );
      return games;
    },
  };
  await simulation.reopenApp();
  return simulation;
}

export function listGames(appStore) {
  const { game, history } = appStore.getState();
  return game.active ? [game.active, ...history.games] : history.games;
}
