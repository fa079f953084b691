export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockFormat(timeZone: string): Intl.DateTimeFormat {
  // Zone names ignore case, so one key for all spellings keeps the cache bounded.
  const key = timeZone.toLowerCase();
  let format = wallClocks.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
    wallClocks.set(key, format);
  }
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    wallClockFormat(name);
    return true;
  } catch {
    return false;
  }
}

export interface WallClock {
  /** 0 is Sunday. */
  weekday: number;
  /** Minutes since local midnight. */
  minute: number;
}

export function wallClock(at: number, timeZone: string): WallClock {
  const parts = wallClockFormat(timeZone).formatToParts(at);
  const part = (type: string) => parts.find((candidate) => candidate.type === type)?.value ?? '';
  return {
    weekday: WEEKDAYS.indexOf(part('weekday')),
    minute: (Number(part('hour')) % 24) * 60 + Number(part('minute')),
  };
}

/** `HH:MM` as minutes since midnight. */
export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toIso(at: number): string {
  return new Date(at).toISOString();
}

/**
 * A time from a phone, on the server's clock. `sentAt` comes from the same phone clock as `at`, so
 * their difference is right even when that clock is wrong. The result is never in the future.
 */
export function serverTime(phone: { at?: string; sentAt?: string }, now: number): number {
  if (!phone.at) return now;
  const drift = phone.sentAt ? now - Date.parse(phone.sentAt) : 0;
  return Math.min(now, Date.parse(phone.at) + drift);
}

/** Exponential backoff with jitter, so that phones that failed together do not return together. */
export function backoffDelay(attempt: number, ceiling: number, random: () => number = Math.random): number {
  return Math.min(ceiling, SECOND * 2 ** attempt) * (0.5 + random() / 2);
}
