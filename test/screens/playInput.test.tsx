import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeScreenReader } from '../fakes/fakeServices';
import { createGameFixture, getShortestMoves, SMALL_SPEC } from '../fixtures/games';
import {
  advanceTime,
  beginTouch,
  expectHeading,
  expectLabel,
  getButton,
  launchApp,
  pressButtons,
  queryButton,
  resumeStoredGame,
  startNewGame,
  swipeMoves,
  typeText,
} from '../support/appDriver';

// The top left of SMALL_SPEC. S is the start, J a junction and E a dead end.
//
//   #########
//   #S#E J
//   # ### # #
//   #    J#
//   ##### ###
const TO_JUNCTION = 'DDRRRR';

const getMoves = ({ store }) => store.getJson('active').moves;

async function holdSwipe(direction, durationMs) {
  const touch = await beginTouch();
  await touch.drag(direction);
  await advanceTime(durationMs);
  return touch;
}

describe('a swipe', () => {
  test('moves as soon as the drag reaches 24 points', async () => {
    await startNewGame();
    const touch = await beginTouch();
    await touch.drag('D', 23);
    expectLabel('Steps 0');
    await touch.drag('D', 1);
    expectLabel('Steps 1');
  });

  test('follows the dominant axis', async () => {
    const services = await startNewGame();
    const touch = await beginTouch();
    await touch.drag('R', 20);
    await touch.drag('D', 30);
    await advanceTime(0);
    expect(getMoves(services)).toBe('D');
  });

  test('moves one cell however far and long the drag goes on', async () => {
    await startNewGame();
    const touch = await beginTouch();
    for (let count = 0; count < 8; count++) {
      await touch.drag('D', 30);
      await advanceTime(300);
    }
    expectLabel('Steps 1');
  });

  test('applies in order when ten come 50 ms apart', async () => {
    const services = await startNewGame();
    await swipeMoves('DDRRRRUULR', 50);
    expect(getMoves(services)).toBe('DDRRRRUULR');
  });

  test('buzzes once at a wall and starts no auto-move', async () => {
    const { haptics } = await startNewGame();
    const touch = await holdSwipe('R', 500);
    await touch.drag('R', 60);
    await advanceTime(500);
    expect(haptics.effects).toEqual(['collision']);
    expectLabel('Steps 0');
  });
});

describe('a hold', () => {
  test('starts after 400 ms within 6 points and moves 12 cells a second', async () => {
    await startNewGame();
    const touch = await holdSwipe('D', 200);
    await touch.drag('R', 6);
    await advanceTime(199);
    expectLabel('Steps 1');
    await advanceTime(1);
    expectLabel('Steps 2');
    await advanceTime(245);
    expectLabel('Steps 4');
    await advanceTime(5);
    expectLabel('Steps 5');
  });

  test.each([
    ['a junction, after a bend', '', 'D', TO_JUNCTION],
    ['a dead end', `${TO_JUNCTION}UU`, 'L', `${TO_JUNCTION}UULL`],
    ['a junction that the swipe itself reached', 'DDRRR', 'R', TO_JUNCTION],
  ])('stops at %s', async (_, previousMoves, direction, expectedMoves) => {
    const services = await resumeStoredGame(createGameFixture(SMALL_SPEC, previousMoves));
    await holdSwipe(direction, 2000);
    expect(getMoves(services)).toBe(expectedMoves);
    expectLabel(`Steps ${expectedMoves.length}`);
  });

  test('stops at the exit', async () => {
    const moves = getShortestMoves(SMALL_SPEC);
    const { store } = await resumeStoredGame(createGameFixture(SMALL_SPEC, moves.slice(0, -6)));
    await holdSwipe('D', 1000);
    expect(store.getJson('history')).toMatchObject([{ status: 'completed', moves }]);
  });

  test('stops when the finger lifts', async () => {
    await startNewGame();
    await (await holdSwipe('D', 500)).lift();
    await advanceTime(1000);
    expectLabel('Steps 3');
  });

  test('starts again on a further drag without lifting', async () => {
    const services = await startNewGame();
    await (await holdSwipe('D', 2000)).drag('U');
    await advanceTime(1000);
    expect(getMoves(services)).toBe(`${TO_JUNCTION}UU`);
  });

  test('buzzes once when the further drag goes into a wall', async () => {
    const { haptics } = await startNewGame();
    const touch = await holdSwipe('D', 2000);
    await touch.drag('R');
    await touch.drag('R');
    expect(haptics.effects).toEqual(['collision']);
  });
});

describe('with Run to the next fork', () => {
  const options = { stored: { settings: { autoMoveOnSwipe: true } } };

  test('a swipe runs to the junction at 12 cells a second and counts every cell', async () => {
    const services = await startNewGame(SMALL_SPEC, options);
    await swipeMoves('D');
    await advanceTime(2000);
    expect(services.store.getJson('active')).toMatchObject({
      moves: TO_JUNCTION,
      steps: 6,
      elapsedMs: expect.closeTo(5000 / 12, -0.5),
    });
  });

  test('Pause ends the run', async () => {
    await startNewGame(SMALL_SPEC, options);
    await swipeMoves('D');
    await advanceTime(100);
    await pressButtons('Pause', 'Resume');
    await advanceTime(1000);
    expectLabel('Steps 2');
  });

  test('a new swipe replaces the run', async () => {
    const services = await startNewGame(SMALL_SPEC, options);
    await swipeMoves('DU', 100);
    await advanceTime(1000);
    expect(getMoves(services)).toBe('DDUU');
  });
});

describe('the arrow pad', () => {
  const options = { stored: { settings: { arrowButtons: true } } };

  test('is absent by default', async () => {
    await startNewGame();
    expect(queryButton('Move down')).not.toBeOnTheScreen();
  });

  test('appears when a screen reader is turned on', async () => {
    const { screenReader } = await startNewGame();
    await act(() => screenReader.emit(true));
    expect(getButton('Move down')).toBeOnTheScreen();
  });

  test('moves one cell for each tap', async () => {
    const services = await startNewGame(SMALL_SPEC, options);
    await pressButtons('Move down', 'Move down', 'Move right', 'Move left', 'Move up');
    expect(getMoves(services)).toBe('DDRLU');
  });

  test('keeps moving while a button is held', async () => {
    await startNewGame(SMALL_SPEC, options);
    await fireEvent(getButton('Move down'), 'longPress');
    await advanceTime(200);
    await fireEvent(getButton('Move down'), 'pressOut');
    await advanceTime(1000);
    expectLabel('Steps 3');
  });

  test('runs to the fork after a tap is released, if that setting is on', async () => {
    const settings = { arrowButtons: true, autoMoveOnSwipe: true };
    const services = await startNewGame(SMALL_SPEC, { stored: { settings } });
    await pressButtons('Move down');
    await fireEvent(getButton('Move down'), 'pressOut');
    await advanceTime(1000);
    expect(getMoves(services)).toBe(TO_JUNCTION);
  });
});

describe('with a screen reader', () => {
  test('a maze can be finished using only labels and announcements', async () => {
    const screenReader = createFakeScreenReader(true);
    await launchApp({ screenReader });
    await pressButtons('Import Code');
    await typeText('Maze code', SMALL_SPEC.code);
    await pressButtons('Play');

    // Follows the right-hand wall, knowing only what was last read out.
    const directions = ['up', 'right', 'down', 'left'];
    let heading = 2;
    let spokenText = screen.getByLabelText(/^Maze\. /).props['aria-label'];
    for (let count = 0; count < 200 && !screen.queryByLabelText('Maze solved'); count++) {
      const openDirections = spokenText.match(/Open: ([^.]+)/)[1].split(', ');
      heading = [1, 0, 3, 2]
        .map(turn => (heading + turn) % 4)
        .find(next => openDirections.includes(directions[next]));
      await pressButtons(`Move ${directions[heading]}`);
      spokenText = screenReader.announcements.at(-1);
    }
    await advanceTime(600);

    expectHeading(/^Maze solved/);
    expect(screenReader.announcements.at(-1)).toBe(
      'Maze solved in 00:00 with 104 steps. First record for this maze'
    );
  });

  test.each([
    ['Move down', 'Open: up, down. Row 2, column 1.'],
    ['Move up', 'Wall. Open: down. Row 1, column 1.'],
    ['Hint', 'Hint: down, down, right, right, right.'],
  ])('%s announces %p', async (button, expectedText) => {
    const { screenReader } = await startNewGame(SMALL_SPEC, {
      screenReader: createFakeScreenReader(true),
    });
    await pressButtons(button);
    expect(screenReader.announcements.at(-1)).toBe(expectedText);
  });
});
