// Drives the whole app through its screens. Importing this module installs fake timers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import { DIRECTION_VECTORS } from '@game/moves';
import { formatSize } from '@text/format';

import { App } from '../../App';
import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryStore } from '../fakes/memoryStore';
import { createGameFixture, getShortestMoves, SMALL_SPEC } from '../fixtures/games';

/** Noon on Sunday 2027-01-10 in the time zone of the tests. */
const START_TIME = new Date('2027-01-10T12:00:00-05:00');
export const BOARD_WIDTH = 358;

let appStateListeners;
let backListeners;

function addListener(listeners, listener) {
  listeners.push(listener);
  return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
}

export function setWindowSize(width, height) {
  const window = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  setWindowSize(390, 844);
  appStateListeners = { change: [], blur: [] };
  backListeners = [];
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((type, listener) => addListener(appStateListeners[type], listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => addListener(backListeners, listener));
});

/** Advances the clock, then reports a layout for each new board, as a device would. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (const board of screen.queryAllByTestId('board')) {
    if (board.children.length > 0) continue;
    const layout = { width: BOARD_WIDTH, height: BOARD_WIDTH };
    await fireEvent(board, 'layout', { nativeEvent: { layout } });
  }
}

/** `stored` holds the values in storage. The other options replace single fake services. */
export async function launchApp({ stored, isMotionReduced, wrapper, ...overrides } = {}) {
  const services = { ...createFakeServices(), store: createMemoryStore(stored), ...overrides };
  await render(
    <>
      {isMotionReduced && <ReducedMotionConfig mode={ReduceMotion.Always} />}
      <App services={services} />
    </>,
    { wrapper }
  );
  // ReducedMotionConfig always logs that it overrides the system setting.
  if (isMotionReduced) console.warn.mockClear();
  await advanceTime(0);
  return services;
}

/** Kills the app without letting it write again, and opens it on what it had stored. */
export async function relaunchApp({ store }) {
  const stored = Object.fromEntries(store.values);
  await screen.unmount();
  return launchApp({ stored });
}

export const getButton = name => screen.getByRole('button', { name });
export const queryButton = name => screen.queryByRole('button', { name });

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

export const selectOption = name => pressControl('radio', name);

export const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export const scrubTo = frameIndex =>
  fireEvent(screen.getByTestId('scrubber'), 'valueChange', frameIndex);

export const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
export const expectNoText = text => expect(screen.queryByText(text)).not.toBeOnTheScreen();
export const expectLabel = label => expect(screen.getByLabelText(label)).toBeOnTheScreen();
export const expectHeading = name =>
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

/** Puts a finger on the board. Each `drag` continues from the end of the one before. */
export async function beginTouch() {
  const gesture = createGestureController('swipe-gesture');
  const point = { absoluteX: 200, absoluteY: 400 };
  await act(() => {
    gesture.begin(point);
    gesture.activate(point);
  });
  return {
    async drag(direction, distance = 24) {
      point.absoluteX += DIRECTION_VECTORS[direction].c * distance;
      point.absoluteY += DIRECTION_VECTORS[direction].r * distance;
      await act(() => gesture.update({ ...point }));
    },
    lift: () => act(() => gesture.end(point)),
  };
}

/** Swipes once for each letter, `intervalMs` apart. */
export async function swipeMoves(moves, intervalMs = 0) {
  for (const [index, direction] of [...moves].entries()) {
    if (index > 0 && intervalMs > 0) await advanceTime(intervalMs);
    const touch = await beginTouch();
    await touch.drag(direction);
    await touch.lift();
  }
  await advanceTime(0);
}

export async function emitAppState(type, status) {
  await act(() => [...appStateListeners[type]].forEach(listener => listener(status)));
  await advanceTime(0);
}

export const pressAndroidBack = () =>
  act(() => void backListeners.findLast(listener => listener()));

/** Launches the app and opens New Maze on `spec`. */
export async function openNewMaze(spec, { stored, ...options } = {}) {
  const settings = {
    defaultSize: spec.size,
    defaultAlgorithm: spec.algorithm,
    ...stored?.settings,
  };
  const services = await launchApp({ stored: { ...stored, settings }, ...options });
  await pressButtons('New Maze');
  await typeText('Seed', String(spec.seed));
  expectText(formatSize(spec.size));
  return services;
}

export async function startNewGame(spec = SMALL_SPEC, options = {}) {
  const services = await openNewMaze(spec, options);
  await pressButtons('Play');
  return services;
}

export async function resumeStoredGame(active, { stored, ...options } = {}) {
  const services = await launchApp({ stored: { active, ...stored }, ...options });
  await pressButtons(/^Resume/);
  return services;
}

/** Resumes a game on `SMALL_SPEC` one step from the exit, and plays on to Result. */
export async function finishStoredGame(overrides = {}, options = {}) {
  const moves = getShortestMoves(SMALL_SPEC);
  const services = await resumeStoredGame(
    createGameFixture(SMALL_SPEC, moves.slice(0, -1), overrides),
    options
  );
  await swipeMoves(moves.slice(-1));
  await advanceTime(600);
  return services;
}
