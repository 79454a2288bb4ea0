import type { Services } from '@services/types';

import { createSampleData, createSampleHistory } from './sampleData';
import {
  createFakeClipboard,
  createFakeScreenReader,
  createFakeSharer,
} from '../test/fakes/fakeServices';
import { createMemoryStore } from '../test/fakes/memoryStore';

const SCENARIOS: Record<string, () => Partial<Services>> = {
  sample: () => ({ store: createMemoryStore(createSampleData(new Date())) }),
  'full-history': () => ({
    store: createMemoryStore({ history: createSampleHistory(200, new Date()) }),
  }),
  'failing-saves': () => ({
    store: Object.assign(createMemoryStore(), { shouldFailWrite: () => true }),
  }),
  'slow-store': () => ({ store: Object.assign(createMemoryStore(), { writeDelayMs: 3000 }) }),
  'failing-clipboard': () => ({
    clipboard: Object.assign(createFakeClipboard(), { isFailing: true }),
    sharer: Object.assign(createFakeSharer(), { isFailing: true }),
  }),
  'screen-reader': () => ({ screenReader: createFakeScreenReader(true) }),
  // New Maze draws a seed while it renders, so opening it shows the error screen.
  'render-error': () => ({
    random: {
      createId: () => 'render-error',
      createSeed() {
        throw new Error('createSeed fails in scenario render-error');
      },
    },
  }),
};

export function createScenario(name: string): Partial<Services> {
  if (!(name in SCENARIOS)) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`
    );
  }
  return SCENARIOS[name]();
}
