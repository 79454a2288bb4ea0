import { type Algorithm, createMazeSpec, type MazeSpec } from '@maze';

/** The lowest time in milliseconds of each solved daily maze, by date (YYYY-MM-DD). */
export type DailyTimes = Record<string, number>;

// Both lists are part of the maze format, so they do not follow later changes to ALGORITHMS.
const DAILY_ALGORITHMS: Algorithm[] = ['dfs', 'prim', 'kruskal', 'division'];
const SIZES_FROM_SUNDAY = [33, 17, 19, 21, 23, 25, 29];

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the calendar date of `date` in the local time zone, as YYYY-MM-DD. */
export function getLocalDate(date: Date): string {
  return getUtcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

export function getDailySpec(date: string): MazeSpec {
  const seed = Number(date.replace(/-/g, ''));
  return createMazeSpec({
    size: SIZES_FROM_SUNDAY[new Date(date).getUTCDay()],
    algorithm: DAILY_ALGORITHMS[seed % DAILY_ALGORITHMS.length],
    seed,
  });
}

/** Returns `times` itself if it already holds an equal or lower time for `date`. */
export function addDailyTime(times: DailyTimes, date: string, elapsedMs: number): DailyTimes {
  return date in times && times[date] <= elapsedMs ? times : { ...times, [date]: elapsedMs };
}

/** Counts the consecutive solved dates that end today or, while today is unsolved, yesterday. */
export function countStreakDays(times: DailyTimes, today: string): number {
  let dayCount = 0;
  let date = today in times ? today : getPreviousDate(today);
  for (; date in times; date = getPreviousDate(date)) dayCount++;
  return dayCount;
}

// A date without a time parses as UTC, where every day has 24 hours.
function getPreviousDate(date: string): string {
  return getUtcDate(Date.parse(date) - DAY_MS);
}

function getUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
