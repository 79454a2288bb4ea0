import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { THEMES } from '@styles/themes';

import appConfig from '../../app.json';
import { getShortestMoves, SMALL_SPEC } from '../fixtures/games';
import {
  expectHeading,
  expectText,
  launchApp,
  pressButtons,
  pressControl,
  relaunchApp,
  selectOption,
  swipeMoves,
  typeText,
} from '../support/appDriver';

const expectChecked = name => expect(screen.getByRole('radio', { name })).toBeChecked();

/** Changes a setting, returns to Home and checks the effect before and after a restart. */
function testSetting(title, changeSetting, expectEffect) {
  test.each(['at once', 'after a restart'])(`${title} %s`, async moment => {
    const services = await launchApp();
    await pressButtons('Settings');
    await changeSetting();
    await pressButtons('Back');
    await expectEffect(moment === 'at once' ? services : await relaunchApp(services));
  });
}

testSetting(
  'the default size applies',
  () => pressButtons('Size, 21 × 21', 'Increase size', 'Done'),
  async () => {
    await pressButtons('New Maze');
    expectText('23 × 23');
  }
);

testSetting(
  'the default algorithm applies',
  async () => {
    await pressButtons('Algorithm, DFS');
    await selectOption('Prim');
    await pressButtons('Done');
  },
  async () => {
    await pressButtons('New Maze');
    expectChecked('Prim');
  }
);

testSetting(
  'the solver speed applies',
  async () => {
    await pressButtons('Solver speed, Normal');
    await selectOption('Slow');
    await pressButtons('Done');
  },
  async () => {
    await pressButtons('New Maze', 'Visualise');
    expectChecked('Slow');
  }
);

testSetting(
  'the dark theme applies',
  () => selectOption('Dark'),
  () => expect(screen.getByText('Mazeline')).toHaveStyle({ color: THEMES.dark.colors.onSurface })
);

testSetting(
  'turning vibration off stops every haptic call',
  () => pressControl('switch', 'Vibration'),
  async ({ haptics, store }) => {
    await pressButtons('Import Code');
    await typeText('Maze code', SMALL_SPEC.code);
    await pressButtons('Play');
    await swipeMoves('U' + getShortestMoves(SMALL_SPEC));
    expect(store.getJson('history')).toHaveLength(1);
    expect(haptics.effects).toEqual([]);
  }
);

test.each([
  ['Run to the next fork', 'autoMoveOnSwipe'],
  ['Arrow buttons', 'arrowButtons'],
])('%s is off by default and is saved when turned on', async (name, field) => {
  const { store } = await launchApp();
  await pressButtons('Settings');
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
  await pressControl('switch', name);
  expect(store.getJson('settings')[field]).toBe(true);
});

test('shows the version', async () => {
  await launchApp();
  await pressButtons('Settings');
  expectText(new RegExp(`^Mazeline ${appConfig.expo.version}`));
});

describe('How to play', () => {
  test('shows three cards and returns to Home', async () => {
    await launchApp();
    await pressButtons('How to play');
    for (const [title, button] of [
      ['Swipe to move', 'Next'],
      ['Hints and records', 'Next'],
      ['Watch and share', 'Done'],
    ]) {
      expectHeading(title);
      await pressButtons(button);
    }
    expectHeading('Mazeline');
  });

  test('turns to the next card on a swipe to the left', async () => {
    await launchApp();
    await pressButtons('How to play');
    await act(() =>
      fireGestureHandler(getByGestureTestId('page-gesture'), [{ translationX: -80 }])
    );
    expectHeading('Hints and records');
  });

  test('can be skipped back to Settings', async () => {
    await launchApp();
    await pressButtons('Settings', 'How to play', 'Skip');
    expectHeading('Settings');
  });
});
