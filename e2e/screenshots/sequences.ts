// Each sequence walks through the states of some screens and calls `capture` at each.
import { getDailySpec } from '@game/daily';
import { formatMazeLink } from '@game/mazeLink';
import { createMazeSpec } from '@maze';

import { createSampleData, createSampleHistory, SAMPLE_SPEC } from '../../dev/sampleData';
import { createGameFixture, getMovesWithDetours } from '../../test/fixtures/games';

export const NOW = new Date('2027-01-10T14:20:00Z');
const TODAY = '2027-01-10';
const SAMPLE = createSampleData(NOW);
const LARGE_SPEC = createMazeSpec({ size: 41, algorithm: 'division', seed: 4294967295 });
const SHARED_CODE = 'M1-25-P-9IX-E';

async function resumeGame(app, stored) {
  await app.open({ stored });
  await app.tapButton(/^Resume/);
}

async function openNewMaze(app, defaultSize, defaultAlgorithm) {
  await app.open({ stored: { settings: { defaultSize, defaultAlgorithm } } });
  await app.tapButton('New Maze');
  await app.getLabelled('Seed').fill('12345');
  await app.getLabelled('Seed').blur();
}

async function finishGame(app, overrides, bestMs) {
  const moves = getMovesWithDetours(SAMPLE_SPEC);
  const { code } = SAMPLE_SPEC;
  await resumeGame(app, {
    active: createGameFixture(SAMPLE_SPEC, moves.slice(0, -1), { elapsedMs: 67_000, ...overrides }),
    ...(bestMs && { [`best:${code}`]: { code, bestMs, bestSteps: 131 } }),
  });
  await app.swipeMoves(moves.slice(-1));
}

async function capturePlayback(app, capture, name) {
  // Software WebGL is slow to draw a new canvas.
  await capture(`${name}-1-start`, 2500);
  await app.scrubTo(0.55);
  await capture(`${name}-2-middle`);
  await app.scrubTo(1);
  await capture(`${name}-3-end`, 1200);
}

const createPlaybackSequence = (size, algorithm) => async (app, capture) => {
  await openNewMaze(app, size, algorithm);
  await app.tapButton('Watch it being built');
  await capturePlayback(app, capture, `generation-${size}`);
  await app.tapButton('Visualise this maze');
  await app.tapRadio('BFS');
  await capturePlayback(app, capture, `visualise-${size}`);
  await app.tapButton('Solver Race');
  await capturePlayback(app, capture, `race-${size}`);
};

export const CAPTURE_SEQUENCES = {
  async home(app, capture) {
    await app.open();
    await capture('home-1-fresh');
    await app.open({ scenario: 'sample' });
    await capture('home-2-resume');
    const spec = getDailySpec(TODAY);
    const active = createGameFixture(spec, getMovesWithDetours(spec).slice(0, 40), {
      dailyDate: TODAY,
    });
    await app.open({ stored: { active, daily: SAMPLE.daily } });
    await capture('home-3-daily-in-progress');
    await app.open({ stored: { daily: { ...SAMPLE.daily, [TODAY]: 187_000 } } });
    await capture('home-4-daily-solved');
    await app.open({ scenario: 'render-error' });
    await app.tapButton('New Maze');
    await capture('error');
  },

  async newMaze(app, capture) {
    await app.open({ scenario: 'sample' });
    await app.tapButton('New Maze');
    await capture('new-maze-1');
    await app.tapButton('Play');
    await capture('new-maze-2-dialog');
    await app.tapButton('Keep it');
    await app.getLabelled('Seed').fill('12.5');
    await capture('new-maze-3-seed-error');
    await app.open({ scenario: 'slow-store' });
    await app.tapButton('New Maze');
    await app.tapButton('Play');
    await capture('new-maze-4-spinner');
    await app.open({ scenario: 'failing-saves' });
    await app.tapButton(/^Daily maze/);
    await capture('play-5-save-failure', 2000);
  },

  async play(app, capture) {
    await resumeGame(app, SAMPLE);
    await app.tapButton('Hint');
    await capture('play-1-hint', 2050);
    await app.tapButton('Pause');
    await capture('play-2-paused');
    const active = createGameFixture(LARGE_SPEC, getMovesWithDetours(LARGE_SPEC).slice(0, 120));
    await resumeGame(app, { active });
    await capture('play-3-large');
    await resumeGame(app, {
      active: { ...active, targetTimeMs: 67_000 },
      settings: { arrowButtons: true },
    });
    await capture('play-4-challenge-arrows');
  },

  async result(app, capture) {
    await finishGame(app, {});
    await capture('play-6-celebration', 0);
    await capture('result-1-first-record', 1500);
    await finishGame(app, {}, 79_500);
    await capture('result-2-new-best', 1500);
    await app.tapButton('Share');
    await capture('share-2-challenge');
    await finishGame(app, { targetTimeMs: 80_000 }, 55_000);
    await capture('result-3-not-beaten-challenge-won', 1500);
    await finishGame(app, { hintsUsed: 2, targetTimeMs: 80_000 });
    await capture('result-4-hints-challenge-lost', 1500);
  },

  smallPlayback: createPlaybackSequence(15, 'dfs'),
  largePlayback: createPlaybackSequence(41, 'kruskal'),

  async algorithms(app, capture) {
    for (const algorithm of ['division', 'prim']) {
      await openNewMaze(app, 25, algorithm);
      await app.tapButton('Watch it being built');
      await app.scrubTo(0.55);
      await capture(`generation-${algorithm}`);
    }
    await app.tapButton('Visualise this maze');
    for (const solver of ['Right-Hand', 'A*']) {
      await app.tapRadio(solver);
      await app.scrubTo(0.6);
      await capture(`visualise-${solver === 'A*' ? 'astar' : 'right-hand'}`);
    }
    await app.tapButton('How it works');
    await capture('visualise-info');
    await app.tapButton('Got it');
    for (const solver of ['DFS', 'BFS', 'Right-Hand', 'A*']) {
      await app.tapRadio(solver);
      await app.scrubTo(1);
    }
    await capture('visualise-table', 1200);
  },

  async sharing(app, capture) {
    await app.open({ scenario: 'failing-clipboard' });
    await app.tapButton('Import Code');
    await capture('import-1-empty');
    await app.getLabelled('Maze code').fill('M1-25-P-9IX-X');
    await capture('import-2-invalid');
    await app.getLabelled('Maze code').fill(SHARED_CODE);
    await capture('import-3-valid');
    await app.tapButton('Play');
    await app.tapButton('Pause');
    await app.tapButton('Share');
    await capture('share-1');
    await app.tapButton('Copy');
    await capture('share-3-copy-failure');
    await app.open({ link: formatMazeLink(SHARED_CODE, 67_000) });
    await capture('import-4-challenge');
  },

  async history(app, capture) {
    await app.open();
    await app.tapButton('History');
    await capture('history-1-empty');
    await app.open({ scenario: 'full-history' });
    await app.tapButton('History');
    await capture('history-2-list');
    const { x, y, width } = await app
      .getButton(/^25 × 25/)
      .first()
      .boundingBox();
    await app.dragTouch({ x: x + width - 30, y: y + 30 }, -150, 0, 8);
    await capture('history-3-swiping');
    await app.liftTouch();
    await app.getButton('Undo').waitFor();
    await capture('history-4-undo');
    await app.tapButton('Clear all');
    await capture('history-5-clear');
    await app.open({ stored: { history: createSampleHistory(1, NOW) } });
    await app.tapButton('History');
    await app.tapRadio('Abandoned');
    await capture('history-6-empty-filter');
  },

  async replay(app, capture) {
    const [game] = SAMPLE.history;
    const openReplay = async entry => {
      await app.open({ stored: { history: [entry] } });
      await app.tapButton('History');
      await app.tapButton(/^21 × 21/);
    };
    await openReplay(game);
    await capturePlayback(app, capture, 'replay');
    await openReplay(createGameFixture(game.spec, '', { status: 'abandoned' }));
    await capture('replay-4-no-moves');
    await openReplay({ ...game, moves: 'UUU' });
    await capture('replay-5-invalid');
  },

  async settings(app, capture) {
    await app.open();
    await app.tapButton('Settings');
    await capture('settings-1');
    for (const [index, title] of ['Size', 'Algorithm', 'Solver speed'].entries()) {
      await app.tapButton(new RegExp(`^${title},`));
      await capture(`settings-${index + 2}-dialog`);
      await app.tapButton('Done');
    }
    await app.tapButton('How to play');
    for (const [index, button] of ['Next', 'Next', 'Done'].entries()) {
      await capture(`how-to-play-${index + 1}`);
      await app.tapButton(button);
    }
  },
};
