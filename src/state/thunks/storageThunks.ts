import { isBetterRecord } from '@game/bestRecords';
import type { BestRecord } from '@game/types';
import { readBestRecord } from '@storage/bestRecordStorage';

import { removeAllGames } from '../slices/historySlice';
import type { AppThunk } from '../store';

export function saveChanges(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { getPersistence }) => getPersistence().saveChanges();
}

/** Also clears the stored games that could not be read. */
export function clearHistory(): AppThunk {
  return (dispatch, _getState, { getPersistence }) => {
    getPersistence().discardStoredHistory();
    dispatch(removeAllGames());
  };
}

/** Returns the best of the stored and the unsaved records of a maze. Never rejects. */
export function loadBestRecord(code: string): AppThunk<Promise<BestRecord | null>> {
  return async (_dispatch, getState, { services }) => {
    // Selected before the read, because a record can leave the queue while the read is pending.
    const unsavedRecords = getState().records.unsavedRecords.filter(record => record.code === code);
    const storedRecord = await readBestRecord(services.store, code).catch(() => null);
    return unsavedRecords.reduce(
      (best, record) => (isBetterRecord(record, best) ? record : best),
      storedRecord
    );
  };
}
