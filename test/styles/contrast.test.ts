import { THEMES } from '@styles/themes';

const TEXT_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', 'primary', 'error'].flatMap(color => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ['onSurface', 'surfaceVariant'],
  ['onSurfaceVariant', 'surfaceVariant'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onTertiaryContainer', 'tertiaryContainer'],
  ['onSuccessContainer', 'successContainer'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['onAppBar', 'appBar'],
  ['onSurfaceDisabled', 'surfaceDisabled'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')].map(byte =>
    byte / 255 <= 0.04045 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(THEMES))('%s theme', (_, { colors }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (textColor, backgroundColor) => {
    const luminances = [textColor, backgroundColor].map(name => getLuminance(colors[name]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
