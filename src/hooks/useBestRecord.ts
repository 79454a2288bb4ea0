import { useEffect, useState } from 'react';

import type { BestRecord } from '@game/types';
import { useAppDispatch } from '@state/hooks';
import { loadBestRecord } from '@state/thunks/storageThunks';

/** Returns null while loading, and if the maze has no record. */
export function useBestRecord(code: string): BestRecord | null {
  const dispatch = useAppDispatch();
  const [record, setRecord] = useState<BestRecord | null>(null);

  useEffect(() => {
    void dispatch(loadBestRecord(code)).then(setRecord);
  }, [dispatch, code]);
  return record?.code === code ? record : null;
}
