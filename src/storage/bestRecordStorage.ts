import * as z from 'zod/mini';

import { isBetterRecord } from '@game/bestRecords';
import type { BestRecord } from '@game/types';
import type { Store } from '@services/types';

import { countSchema } from './gameSchema';
import { parseJson } from './json';

const recordSchema = z.object({ code: z.string(), bestMs: countSchema, bestSteps: countSchema });

const getKey = (code: string) => `best:${code}`;

/** Returns null if the maze has no record, or if it is corrupt. */
export async function readBestRecord(store: Store, code: string): Promise<BestRecord | null> {
  const record = recordSchema.safeParse(parseJson(await store.get(getKey(code)))).data;
  return record?.code === code ? record : null;
}

/** Writes `record` unless the stored record is at least as good. */
export async function writeBestRecord(store: Store, record: BestRecord): Promise<void> {
  if (isBetterRecord(record, await readBestRecord(store, record.code))) {
    await store.set(getKey(record.code), JSON.stringify(record));
  }
}
