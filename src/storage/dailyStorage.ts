import * as z from 'zod/mini';

import type { DailyTimes } from '@game/daily';
import type { Store } from '@services/types';

import { countSchema } from './gameSchema';
import { parseJson } from './json';

const KEY = 'daily';

const objectSchema = z.catch(z.record(z.string(), z.unknown()), {});
const entrySchema = z.tuple([z.iso.date(), countSchema]);

/** Skips corrupt entries. */
export async function readDailyTimes(store: Store): Promise<DailyTimes> {
  const entries = Object.entries(objectSchema.parse(parseJson(await store.get(KEY))));
  const results = entries.map(entry => entrySchema.safeParse(entry));
  return Object.fromEntries(results.filter(result => result.success).map(result => result.data));
}

export function writeDailyTimes(store: Store, times: DailyTimes): Promise<void> {
  return store.set(KEY, JSON.stringify(times));
}
