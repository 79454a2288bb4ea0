import * as fc from 'fast-check';

import { formatMazeLink, isMazeLink, parseSharedMaze } from '@game/mazeLink';
import { formatChallengeMessage } from '@text/resultText';

import { SMALL_SPEC } from '../fixtures/games';
import { assertProperty, specArbitrary } from '../support/arbitraries';

const LINK = 'mazeline://import/M1-15-K-0-I';

test('a link carries the code and the time', () => {
  expect(formatMazeLink(SMALL_SPEC.code)).toBe(LINK);
  expect(formatMazeLink(SMALL_SPEC.code, 67_000)).toBe(`${LINK}?timeMs=67000`);
});

test('a challenge message parses to its maze and time', () => {
  assertProperty([specArbitrary, fc.integer({ min: 1, max: 999_999_999 })], (spec, bestMs) => {
    const message = formatChallengeMessage({ code: spec.code, bestMs, bestSteps: 1 });
    expect(parseSharedMaze(message)).toEqual({ ok: true, spec, targetTimeMs: bestMs });
  });
});

test.each([
  `${LINK}?timeMs=67000.`,
  `(${LINK}?timems=67000)`,
  `${LINK}/?ref=chat&timeMs=67000#top`,
  `${LINK}?timeMs=67\u200b000`,
])('reads the time of %p', text => {
  expect(parseSharedMaze(text).targetTimeMs).toBe(67_000);
});

test.each([
  '',
  '0',
  '-5',
  '1.5',
  '67,000',
  '01:07',
  '1e3',
  '67s',
  'abc',
  '9999999999',
  '1&timeMs=2',
])('opens the maze and ignores the time %p', time => {
  expect(parseSharedMaze(`${LINK}?timeMs=${time}`)).toEqual({ ok: true, spec: SMALL_SPEC });
});

test('any suffix of a link gives an error or a positive whole time', () => {
  assertProperty(
    [fc.oneof(fc.string({ unit: 'binary' }), fc.double().map(String), fc.integer().map(String))],
    suffix => {
      const { targetTimeMs = 1 } = parseSharedMaze(`${LINK}?timeMs=${suffix}`);
      expect(Number.isSafeInteger(targetTimeMs) && targetTimeMs > 0).toBe(true);
    },
    1000
  );
});

test('arbitrary text and URLs give an error', () => {
  assertProperty(
    [fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl({ withQueryParameters: true }))],
    text => expect(parseSharedMaze(text)).toEqual({ ok: false, error: 'Not a maze code' }),
    500
  );
});

test.each([
  [LINK, true],
  ['MAZELINE://IMPORT/%', true],
  ['mazeline://', false],
  ['exp://127.0.0.1:8081', false],
])('isMazeLink(%p) is %p', (url, expected) => {
  expect(isMazeLink(url)).toBe(expected);
});
