import { combineSlices } from '@reduxjs/toolkit';

import { comparisonSlice } from './slices/comparisonSlice';
import { gameSlice } from './slices/gameSlice';
import { historySlice } from './slices/historySlice';
import { recordsSlice } from './slices/recordsSlice';
import { settingsSlice } from './slices/settingsSlice';
import { toastSlice } from './slices/toastSlice';

export const rootReducer = combineSlices(
  comparisonSlice,
  gameSlice,
  historySlice,
  recordsSlice,
  settingsSlice,
  toastSlice
);

export type RootState = ReturnType<typeof rootReducer>;
