import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { createBestRecord } from '@game/bestRecords';
import { addDailyTime, type DailyTimes } from '@game/daily';
import type { BestRecord, Game } from '@game/types';

import { finishGame } from './gameSlice';

interface RecordsState {
  /** Results that are still to be compared with the stored best record, oldest first. */
  unsavedRecords: BestRecord[];
  dailyTimes: DailyTimes;
}

const initialState: RecordsState = { unsavedRecords: [], dailyTimes: {} };

function addResult(state: RecordsState, { payload: game }: PayloadAction<Game>): void {
  const record = createBestRecord(game);
  if (record) state.unsavedRecords.push(record);
  if (game.status === 'completed' && game.dailyDate) {
    state.dailyTimes = addDailyTime(state.dailyTimes, game.dailyDate, game.elapsedMs);
  }
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    /** Applies a finished game's result. Applying it twice has no further effect on storage. */
    applyResult: addResult,
    dequeueRecord(state) {
      state.unsavedRecords.shift();
    },
    mergeStoredDailyTimes(state, { payload }: PayloadAction<DailyTimes>) {
      state.dailyTimes = Object.entries(original(state).dailyTimes).reduce(
        (times, [date, elapsedMs]) => addDailyTime(times, date, elapsedMs),
        payload
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(finishGame, addResult);
  },
});

export const { applyResult, dequeueRecord, mergeStoredDailyTimes } = recordsSlice.actions;
