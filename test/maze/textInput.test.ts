import * as fc from 'fast-check';

import { createMazeSpec, parseMazeCode, parseSeed } from '@maze';

import { assertProperty, specArbitrary } from '../support/arbitraries';

const convertToFullWidth = text =>
  text.replace(/[!-~]/g, character => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

describe('parseMazeCode', () => {
  test.each([
    ['unchanged', code => code],
    ['in lower case', code => code.toLowerCase()],
    ['in full-width characters', convertToFullWidth],
    ['with minus signs', code => code.replaceAll('-', '\u2212')],
    ['with non-breaking hyphens and spaces', code => code.replaceAll('-', '\u00a0\u2011\u00a0')],
    ['with soft hyphens', code => [...code].join('\u00ad')],
    ['wrapped across lines', code => code.replaceAll('-', '-\r\n')],
    ['in Markdown', code => `**\`${code}\`**`],
    ['in Chinese text', code => `试试${code}吧`],
  ])('reads a code %s', (_, transformCode) => {
    assertProperty([specArbitrary], spec => {
      expect(parseMazeCode(transformCode(spec.code))).toEqual({ ok: true, spec });
    });
  });

  test('rejects text longer than 10,000 characters', () => {
    expect(parseMazeCode('M1-15-D-0-B'.padEnd(10_000)).ok).toBe(true);
    expect(parseMazeCode('M1-15-D-0-B'.padEnd(10_001))).toEqual({
      ok: false,
      error: 'Not a maze code',
    });
  });

  test('returns a valid spec or an error for any edit of a code', () => {
    const edits = [
      specArbitrary,
      fc.nat(20),
      fc.nat(2),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ];
    assertProperty(
      edits,
      ({ code }, index, removedCount, inserted) => {
        const result = parseMazeCode(
          code.slice(0, index) + inserted + code.slice(index + removedCount)
        );
        expect(result).toEqual(
          result.ok
            ? { ok: true, spec: createMazeSpec(result.spec) }
            : { ok: false, error: expect.any(String) }
        );
      },
      1000
    );
  });
});

describe('parseSeed', () => {
  test.each([
    ['', null],
    ['   ', null],
    ['0', 0],
    ['007', 7],
    [' 12345 ', 12345],
    ['12,345', 12345],
    ['1.234.567', 1234567],
    ['1\u202f234\u202f567', 1234567],
    ['12’345', 12345],
    ['１２３', 123],
    ['4,294,967,295', 4294967295],
  ])('reads %p as %p', (text, seed) => {
    expect(parseSeed(text)).toEqual({ ok: true, seed });
  });

  test.each(['-1', '1.5', '12,34', '1,234.567', '1e3', '0x10', 'abc', ',', '4294967296'])(
    'rejects %p',
    text => {
      expect(parseSeed(text)).toEqual({ ok: false });
    }
  );
});
