const DATE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

const CALENDAR_DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

/** Formats as mm:ss. Minutes grow past 59. */
export function formatTime(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  const padNumber = (value: number) => String(value).padStart(2, '0');
  return `${padNumber(Math.floor(seconds / 60))}:${padNumber(seconds % 60)}`;
}

/** Formats as "0.25 s", "12 s" or "1 min 5 s". */
export function formatDifference(differenceMs: number): string {
  if (differenceMs < 1000) return `${differenceMs / 1000} s`;
  const seconds = Math.round(differenceMs / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutesText = `${Math.floor(seconds / 60)} min`;
  return seconds % 60 === 0 ? minutesText : `${minutesText} ${seconds % 60} s`;
}

/** `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatSize(size: number): string {
  return `${size} × ${size}`;
}

export function formatDateTime(timestamp: string): string {
  return DATE_TIME_FORMAT.format(new Date(timestamp));
}

/** `date` is YYYY-MM-DD, which parses as midnight UTC. */
export function formatCalendarDate(date: string): string {
  return CALENDAR_DATE_FORMAT.format(new Date(date));
}

export function joinWithDots(...parts: string[]): string {
  return parts.join(' · ');
}
