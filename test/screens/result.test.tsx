import { createGameFixture, SMALL_SPEC } from '../fixtures/games';
import {
  advanceTime,
  expectHeading,
  expectLabel,
  expectText,
  finishStoredGame,
  pressButtons,
  queryButton,
  resumeStoredGame,
  swipeMoves,
} from '../support/appDriver';

const BEST_KEY = `best:${SMALL_SPEC.code}`;
const createRecord = (bestMs, bestSteps) => ({ code: SMALL_SPEC.code, bestMs, bestSteps });
const NEW_RECORD = createRecord(67_000, 32);

test.each([
  ['First record for this maze', 0, null, NEW_RECORD],
  ['New best · 12 s faster', 0, createRecord(79_000, 32), NEW_RECORD],
  ['New best · 0.25 s faster', 0, createRecord(67_250, 32), NEW_RECORD],
  ['New best · 2 steps fewer', 0, createRecord(67_000, 34), NEW_RECORD],
  ['Best so far 01:07 · 32 steps', 0, NEW_RECORD, NEW_RECORD],
  ['Best so far 00:55 · 40 steps', 0, createRecord(55_000, 40), createRecord(55_000, 40)],
  ['Hints used · no record', 1, null, null],
])(
  'shows %p and stores the better record',
  async (text, hintsUsed, storedRecord, expectedRecord) => {
    const { store } = await finishStoredGame(
      { elapsedMs: 67_000, hintsUsed },
      { stored: { [BEST_KEY]: storedRecord } }
    );
    expectText(text);
    expect(store.getJson(BEST_KEY)).toEqual(expectedRecord);
  }
);

test.each([
  ['You won by 3 s', 70_000, 0],
  ['Your friend won by 0.4 s', 66_600, 0],
  ["It's a tie with your friend", 67_000, 0],
  ['Your friend won, as you used hints', 70_000, 1],
])('a challenge ends with %p', async (text, targetTimeMs, hintsUsed) => {
  await finishStoredGame({ elapsedMs: 67_000, targetTimeMs, hintsUsed });
  expectText(text);
});

test('counts a detour in the steps, the efficiency and the cells explored', async () => {
  await resumeStoredGame(createGameFixture(SMALL_SPEC, 'DDRRRRUULLRRRRDDRRDDDDLLDDRRDDDDRRR'));
  await swipeMoves('R');
  await advanceTime(600);
  ['Steps 36', 'Optimal 32', 'Efficiency 89%'].forEach(expectLabel);
  for (const [name, count] of Object.entries({
    You: 35,
    DFS: 59,
    BFS: 74,
    'A*': 61,
    'Right-Hand': 69,
  })) {
    expectLabel(`${name}: Cells explored ${count}`);
  }
});

test('Replay starts the same maze', async () => {
  const { store } = await finishStoredGame({ source: 'imported' });
  await pressButtons('Replay');
  expect(store.getJson('active')).toMatchObject({ spec: SMALL_SPEC, source: 'imported', steps: 0 });
});

test('Next maze keeps size and algorithm, with a new seed and no challenge', async () => {
  const { store } = await finishStoredGame({ source: 'imported', targetTimeMs: 1000 });
  await pressButtons('Next maze');
  const { spec, source, targetTimeMs } = store.getJson('active');
  expect(spec).toMatchObject({ size: 15, algorithm: 'kruskal', seed: 1001 });
  expect([source, targetTimeMs]).toEqual(['generated', undefined]);
});

test('Watch Solvers opens Visualise on the same maze', async () => {
  await finishStoredGame();
  await pressButtons('Watch Solvers');
  expectHeading('Visualise');
  expectLabel('Frame 0/59');
});

test('Home has no resume card after a completed game', async () => {
  await finishStoredGame();
  await pressButtons('Home');
  expectHeading('Mazeline');
  expect(queryButton(/^Resume/)).not.toBeOnTheScreen();
});
