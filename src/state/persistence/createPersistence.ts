import type { Dispatch } from '@reduxjs/toolkit';

import { endGame } from '@game/lifecycle';
import type { Game } from '@game/types';
import type { Services } from '@services/types';
import { readActiveGame, writeActiveGame } from '@storage/activeGameStorage';
import { writeBestRecord } from '@storage/bestRecordStorage';
import { readDailyTimes, writeDailyTimes } from '@storage/dailyStorage';
import { createHistoryStorage } from '@storage/historyStorage';
import { readSettings, writeSettings } from '@storage/settingsStorage';

import type { RootState } from '../rootReducer';
import { createSyncedValue, type SaveTask } from './syncedValue';
import { createWriter } from './writer';
import { setActiveGame } from '../slices/gameSlice';
import { insertGame, mergeStoredGames } from '../slices/historySlice';
import { applyResult, dequeueRecord, mergeStoredDailyTimes } from '../slices/recordsSlice';
import { replaceSettings } from '../slices/settingsSlice';
import { showToast } from '../slices/toastSlice';

export interface Persistence {
  /** Loads every key. A key that cannot be read keeps its default. Never rejects. */
  loadState(): Promise<void>;
  /** Resolves when all changes so far are saved or have failed. Never rejects. */
  saveChanges(): Promise<void>;
  /** Lets the next save overwrite the stored history and remove its backup. */
  discardStoredHistory(): void;
}

/** Binds each stored key to its part of the state. docs/storage.md states the guarantees. */
export function createPersistence(
  { store, clock }: Pick<Services, 'store' | 'clock'>,
  getState: () => RootState,
  dispatch: Dispatch
): Persistence {
  const historyStorage = createHistoryStorage(store);
  const findFinishedGame = (id: string) => getState().history.games.find(game => game.id === id);

  function mergeHistory(storedGames: Game[]): void {
    // A game is in both lists if it was still stored as active, so its result may be unsaved.
    const repeatedGames = storedGames.filter(game => findFinishedGame(game.id));
    dispatch(mergeStoredGames(storedGames));
    repeatedGames.forEach(game => dispatch(applyResult(game)));
  }

  function mergeActiveGame(storedGame: Game | null): void {
    if (!storedGame) return;
    const finishedGame = findFinishedGame(storedGame.id);
    if (finishedGame) {
      dispatch(applyResult(finishedGame));
    } else if (getState().game.active) {
      dispatch(insertGame(endGame(storedGame, 'abandoned', clock.getDate())));
    } else {
      dispatch(setActiveGame(storedGame));
    }
  }

  const history = createSyncedValue({
    select: () => getState().history.games,
    read: historyStorage.readGames,
    write: historyStorage.writeGames,
    merge: mergeHistory,
  });
  const bestRecords: SaveTask = {
    isPending: () => getState().records.unsavedRecords.length > 0,
    async save() {
      await writeBestRecord(store, getState().records.unsavedRecords[0]);
      dispatch(dequeueRecord());
    },
  };
  const dailyTimes = createSyncedValue({
    select: () => getState().records.dailyTimes,
    read: () => readDailyTimes(store),
    write: times => writeDailyTimes(store, times),
    merge: times => dispatch(mergeStoredDailyTimes(times)),
  });
  const activeGame = createSyncedValue({
    select: () => getState().game.active,
    read: () => readActiveGame(store),
    write: game => writeActiveGame(store, game),
    merge: mergeActiveGame,
  });
  const settings = createSyncedValue({
    select: () => getState().settings,
    read: () => readSettings(store),
    write: value => writeSettings(store, value),
    merge: value => dispatch(replaceSettings(value)),
  });

  return {
    async loadState() {
      await Promise.allSettled([history.load(), dailyTimes.load(), settings.load()]);
      // The active game is reconciled with the history, so it loads second.
      await Promise.allSettled([activeGame.load()]);
      settings.allowOverwrite();
    },
    // `active` comes last, so that it releases a game only after everything else has it.
    saveChanges: createWriter([[history, bestRecords, dailyTimes, activeGame], [settings]], () =>
      dispatch(showToast("Couldn't save history"))
    ),
    discardStoredHistory() {
      history.allowOverwrite();
      historyStorage.discardBackup();
    },
  };
}
