import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import {
  createGameFixture,
  createHistoryFixture,
  getShortestMoves,
  SMALL_SPEC,
} from '../fixtures/games';
import {
  advanceTime,
  finishStoredGame,
  launchApp,
  pressButtons,
  swipeMoves,
} from '../support/appDriver';

const STORED = {
  active: createGameFixture(SMALL_SPEC, 'DD'),
  history: createHistoryFixture(1),
  settings: { arrowButtons: true },
};

function expectLabelledControls() {
  const controls = screen.container
    .queryAll(element => element.props.onClick || element.type === 'TextInput')
    .filter(element => !isHiddenFromAccessibility(element));
  expect(controls.length).toBeGreaterThan(0);

  for (const { type, props } of controls) {
    const role = type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
    expect({ role, label: props['aria-label'] ?? props.accessibilityLabel }).toEqual({
      role: expect.stringMatching(/^(button|radio|switch|textbox)$/),
      label: expect.stringMatching(/\w/),
    });
    if (role === 'radio' || role === 'switch')
      expect(props.accessibilityState.checked).toEqual(expect.any(Boolean));
  }
}

test.each([
  ['Home', []],
  ['New Maze', ['New Maze']],
  ['the abandon dialog', ['New Maze', 'Play']],
  ['the generation screen', ['New Maze', 'Watch it being built']],
  ['Visualise', ['New Maze', 'Visualise']],
  ['the info sheet', ['New Maze', 'Visualise', 'How it works']],
  ['Solver Race', ['New Maze', 'Visualise', 'Solver Race']],
  ['Play', [/^Resume/]],
  ['Pause', [/^Resume/, 'Pause']],
  ['Share', [/^Resume/, 'Pause', 'Share']],
  ['Import', ['Import Code']],
  ['History', ['History']],
  ['Replay', ['History', /^15 × 15/]],
  ['Settings', ['Settings']],
  ['How to play', ['How to play']],
])('every control of %s has a role, a label and a state', async (_, buttons) => {
  await launchApp({ stored: STORED });
  await pressButtons(...buttons);
  expectLabelledControls();
});

test('every control of Result has a role, a label and a state', async () => {
  await finishStoredGame();
  expectLabelledControls();
});

test('the navigation stack holds two screens after games in a row', async () => {
  await finishStoredGame();
  for (let count = 0; count < 2; count++) {
    await pressButtons('Watch Solvers', 'Play this maze', 'Pause', 'Restart');
    await swipeMoves(getShortestMoves(SMALL_SPEC));
    await advanceTime(600);
  }
  expect(screen.container.queryAll(element => element.type === 'RNSScreen')).toHaveLength(2);
});
