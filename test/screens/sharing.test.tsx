import { act, screen } from '@testing-library/react-native';

import { createMaze } from '@maze';

import { createFakeLinks } from '../fakes/fakeServices';
import codeVectors from '../fixtures/codes.json';
import { createGameFixture, getShortestMoves, SMALL_SPEC } from '../fixtures/games';
import {
  advanceTime,
  expectHeading,
  expectLabel,
  expectNoText,
  expectText,
  finishStoredGame,
  getButton,
  launchApp,
  pressButtons,
  queryButton,
  relaunchApp,
  resumeStoredGame,
  startNewGame,
  swipeMoves,
  typeText,
} from '../support/appDriver';
import { getPreviewedMaze } from '../support/boardPixels';

const MOVES = getShortestMoves(SMALL_SPEC);
const OTHER_LINK = 'mazeline://import/M1-25-P-9IX-E';

async function openShare() {
  const services = await startNewGame();
  await pressButtons('Pause', 'Share');
  return services;
}

async function openImport(options) {
  const services = await launchApp(options);
  await pressButtons('Import Code');
  return services;
}

async function pasteIntoFreshInstall(text) {
  await screen.unmount();
  const services = await openImport();
  services.clipboard.text = text;
  await pressButtons('Paste');
  return services;
}

async function openLink({ links }, url) {
  await act(() => links.emit(url));
  await advanceTime(0);
}

describe('Share', () => {
  test('sends exactly the code, also when there is a best record', async () => {
    const { sharer } = await finishStoredGame();
    await pressButtons('Share', 'Share');
    expect(sharer.messages).toEqual([SMALL_SPEC.code]);
  });

  test.each([
    ['Copy', 'clipboard', "Couldn't copy the code"],
    ['Share', 'sharer', "Couldn't open sharing"],
  ])('shows a toast and keeps the code when %s fails', async (button, serviceName, message) => {
    (await openShare())[serviceName].isFailing = true;
    await pressButtons(button);
    expectText(message);
    expectText(SMALL_SPEC.code);
  });

  test('offers no challenge without a best record', async () => {
    await openShare();
    expect(queryButton('Challenge a friend')).not.toBeOnTheScreen();
  });
});

describe('Import', () => {
  test('a code copied in one install gives the same maze in a fresh one (acceptance check 9)', async () => {
    const { clipboard } = await openShare();
    const sharedMaze = getPreviewedMaze(15);
    await pressButtons('Copy');
    expectText('Code copied');

    const { store } = await pasteIntoFreshInstall(clipboard.text);
    expect(getPreviewedMaze(15)).toEqual(sharedMaze);
    expectText('15 × 15 · Kruskal');
    await pressButtons('Play');
    expect(store.getJson('active')).toMatchObject({ spec: SMALL_SPEC, source: 'imported' });
  });

  test('a changed last character shows the error and disables Play (acceptance check 10)', async () => {
    await openImport();
    await typeText('Maze code', 'M1-15-K-0-J');
    expectText('Code looks mistyped');
    expect(getButton('Play')).toBeDisabled();
  });

  test('a blank field shows no error and disables Play', async () => {
    await openImport();
    await typeText('Maze code', ' ');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(getButton('Play')).toBeDisabled();
  });

  test.each(['typed', 'pasted'])('every form of a code is validated when %s', async method => {
    const { clipboard } = await openImport();
    for (const { input, code, error } of codeVectors) {
      clipboard.text = input;
      await (method === 'typed' ? typeText('Maze code', input) : pressButtons('Paste'));
      expectText(error ?? new RegExp(`^${code.split('-')[1]} × `));
    }
  });

  test('the keyboard does not correct the code', async () => {
    await openImport();
    expect(screen.getByLabelText('Maze code').props).toMatchObject({
      autoCorrect: false,
      spellCheck: false,
    });
  });

  test.each([
    ['Nothing to paste', { text: '' }],
    ["Couldn't paste", { isFailing: true }],
  ])('Paste keeps the field and says %p', async (message, clipboardState) => {
    Object.assign((await openImport()).clipboard, clipboardState);
    await typeText('Maze code', 'M1-15');
    await pressButtons('Paste');
    expectText(message);
    expect(screen.getByLabelText('Maze code')).toHaveDisplayValue('M1-15');
  });

  test('a preview leaves the active game alone', async () => {
    const { store } = await openImport({ stored: { active: createGameFixture(SMALL_SPEC, 'DD') } });
    await typeText('Maze code', 'M1-25-P-9IX-E');
    await pressButtons('Back');
    expect(getButton(/^Resume, 15 × 15/)).toBeOnTheScreen();
    expect(store.writtenKeys).toEqual([]);
  });
});

describe('a challenge', () => {
  test('pasted into a fresh install shows the same maze and time', async () => {
    const { sharer } = await finishStoredGame({ elapsedMs: 67_000 });
    await pressButtons('Share', 'Challenge a friend');
    expect(sharer.messages[0]).toMatch(
      /01:07.* M1-15-K-0-I .*mazeline:\/\/import\/M1-15-K-0-I\?timeMs=67000$/
    );

    await pasteIntoFreshInstall(sharer.messages[0]);
    expect(getPreviewedMaze(15)).toEqual(createMaze(SMALL_SPEC));
    expectText('Time to beat 01:07');
  });

  test('keeps its time in Play after a kill and after Restart', async () => {
    const services = await launchApp({ links: createFakeLinks(`${OTHER_LINK}?timeMs=67000`) });
    await pressButtons('Play');
    await relaunchApp(services);
    await pressButtons(/^Resume/);
    expectText('Time to beat 01:07');
    await pressButtons('Pause', 'Restart');
    expectText('Time to beat 01:07');
  });

  test('loses its time when another code is typed', async () => {
    await launchApp({ links: createFakeLinks(`${OTHER_LINK}?timeMs=67000`) });
    await typeText('Maze code', SMALL_SPEC.code);
    expectNoText(/Time to beat/);
  });
});

describe('a link', () => {
  test('on a cold start opens the preview above Home and starts no game', async () => {
    const { store } = await launchApp({ links: createFakeLinks(OTHER_LINK) });
    expectText('25 × 25 · Prim');
    await pressButtons('Back');
    expectHeading('Mazeline');
    expect(store.writtenKeys).toEqual([]);
  });

  test('replaces the code while Import is open', async () => {
    const services = await launchApp({ links: createFakeLinks(OTHER_LINK) });
    await typeText('Maze code', 'M1');
    await openLink(services, OTHER_LINK);
    expectText('25 × 25 · Prim');
  });

  test.each([
    ['mazeline://import/M1-25-P-9IX-X', 'Code looks mistyped'],
    ['mazeline://import/', 'Not a maze code'],
    ['mazeline://import/%E0%A4%A', 'Not a maze code'],
  ])('%s shows %p', async (url, error) => {
    await openLink(await launchApp(), url);
    expectText(error);
  });

  test('during Play pauses the game and loses nothing', async () => {
    const services = await startNewGame();
    await swipeMoves(MOVES.slice(0, 3), 1000);
    await openLink(services, OTHER_LINK);
    expectHeading('Import Code');
    await advanceTime(3000);
    await pressButtons('Back', 'Resume');
    expectLabel('Steps 3');
    expectLabel('Time 00:02');
  });

  test('during the celebration delays Result until the player is back', async () => {
    const services = await resumeStoredGame(createGameFixture(SMALL_SPEC, MOVES.slice(0, -1)));
    await swipeMoves(MOVES.slice(-1));
    await openLink(services, OTHER_LINK);
    await advanceTime(1000);
    await pressButtons('Back');
    await advanceTime(600);
    expectHeading(/^Maze solved/);
  });
});
