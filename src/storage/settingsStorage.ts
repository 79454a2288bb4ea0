import * as z from 'zod/mini';

import { ALGORITHMS, isValidSize } from '@maze';
import type { Store } from '@services/types';

import { parseJson } from './json';

const KEY = 'settings';

export const SPEEDS = ['slow', 'normal', 'fast'] as const;
export type Speed = (typeof SPEEDS)[number];

const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

/** A missing or invalid setting takes its default and leaves the others unchanged. */
const settingsSchema = z.object({
  vibration: z.catch(z.boolean(), true),
  defaultSize: z.catch(z.number().check(z.refine(isValidSize)), 21),
  defaultAlgorithm: z.catch(z.enum(ALGORITHMS), 'dfs'),
  speed: z.catch(z.enum(SPEEDS), 'normal'),
  theme: z.catch(z.enum(THEME_MODES), 'system'),
  autoMoveOnSwipe: z.catch(z.boolean(), false),
  arrowButtons: z.catch(z.boolean(), false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export async function readSettings(store: Store): Promise<Settings> {
  return settingsSchema.safeParse(parseJson(await store.get(KEY))).data ?? DEFAULT_SETTINGS;
}

export function writeSettings(store: Store, settings: Settings): Promise<void> {
  return store.set(KEY, JSON.stringify(settings));
}
