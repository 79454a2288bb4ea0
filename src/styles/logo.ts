const TILE_GRADIENT = `
  <defs>
    <linearGradient id="tile" x1="0" y1="0" x2="1" y2="1">
      <stop offset="0" stop-color="#8B5CF6"/>
      <stop offset="1" stop-color="#5B21B6"/>
    </linearGradient>
  </defs>`;

const MARK = `
  <g fill="none" stroke="#FFFFFF" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
    <path d="M26 72V30H42V54H58V30H74V72"/>
    <path d="M42 72H57" stroke-opacity="0.4"/>
  </g>
  <circle cx="74" cy="71" r="8" fill="#FBBF24"/>`;

interface LogoOptions {
  /** In percent of the width. Null leaves the tile out. */
  tileRadius?: number | null;
  markScale?: number;
}

/** The one source of the logo on Home, the app icons and the splash image. */
export function createLogoSvg({ tileRadius = 24, markScale = 1 }: LogoOptions = {}): string {
  const tile =
    tileRadius === null
      ? ''
      : `${TILE_GRADIENT}<rect width="100" height="100" rx="${tileRadius}" fill="url(#tile)"/>`;
  const transform = `translate(50 50) scale(${markScale}) translate(-50 -50)`;
  return `<svg viewBox="0 0 100 100">${tile}<g transform="${transform}">${MARK}</g></svg>`;
}
