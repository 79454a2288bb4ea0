import { type MazeCodeError, type MazeSpec, normalizeText, parseMazeCode } from '@maze';

/** The `timeMs` parameter in normalised text: a whole number of at most nine digits. */
const TARGET_TIME_PATTERN = /[?&]TIMEMS=(\d{1,9})(?![A-Z\d]|[.,:]\d)/g;

export type SharedMazeResult =
  { ok: true; spec: MazeSpec; targetTimeMs?: number } | { ok: false; error: MazeCodeError };

export function formatMazeLink(code: string, targetTimeMs?: number): string {
  return `mazeline://import/${code}${targetTimeMs ? `?timeMs=${targetTimeMs}` : ''}`;
}

/** True for a URL of this app's scheme that has anything after the scheme, valid or not. */
export function isMazeLink(url: string): boolean {
  return /^mazeline:\/*[^/]/i.test(url);
}

/** Parses a code, a link or a message. A missing, invalid or ambiguous time is left out. */
export function parseSharedMaze(text: string): SharedMazeResult {
  const result = parseMazeCode(text);
  if (!result.ok) return result;

  const matches = normalizeText(text).matchAll(TARGET_TIME_PATTERN);
  const times = Array.from(matches, match => Number(match[1]));
  return new Set(times).size === 1 && times[0] > 0 ? { ...result, targetTimeMs: times[0] } : result;
}
