// What the device's clock reads at an instant, and the reverse.
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Set once the device has left the zone that the app started in, which is the only one that Hermes' `Date` knows. */
let abroad: Intl.DateTimeFormat | null = null;

/** Null returns to the engine's own zone. So does a name that `Intl` does not know. */
export function followZone(timeZone: string | null): void {
  const numbers = {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  } as const;
  try {
    abroad = timeZone === null ? null : new Intl.DateTimeFormat('en-US', { ...numbers, timeZone });
  } catch {
    abroad = null;
  }
}

/** How far the local clock is ahead of UTC, in milliseconds. */
export function utcOffsetAt(time: number): number {
  if (!abroad) return -new Date(time).getTimezoneOffset() * MINUTE_MS;
  const text = abroad.format(time);
  const [month = 0, day, year = 0, hour = 0, minute] = text.match(/\d+/g)?.map(Number) ?? [];
  // An iPhone may count to 24 here, if its owner does.
  const hours = /[ap]m/i.test(text) ? (hour % 12) + (/pm/i.test(text) ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hours, minute) - Math.floor(time / MINUTE_MS) * MINUTE_MS;
}

/** `YYYY-MM-DDTHH:mm` on the local clock. */
export const toLocalDateTime = (moment: Date): string =>
  new Date(moment.getTime() + utcOffsetAt(moment.getTime())).toJSON().slice(0, 16);

/** A time that a clock change repeats is its first, and one that it skips comes that much later. */
export function fromLocalDateTime(reading: string): Date {
  const asUtc = Date.parse(`${reading}:00Z`);
  const [before, after] = [utcOffsetAt(asUtc - DAY_MS), utcOffsetAt(asUtc + DAY_MS)];
  const fits = (offset: number): boolean => utcOffsetAt(asUtc - offset) === offset;
  return new Date(asUtc - (before === after || fits(before) || !fits(after) ? before : after));
}
