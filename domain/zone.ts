// What the device's clock reads at an instant, and the reverse.
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Null is the zone that the app started in, which is the only one that Hermes' `Date` knows. */
export type TimeZone = Intl.DateTimeFormat | null;
export const LAUNCH_ZONE: TimeZone = null;

/** An instant, and the zone in which its day and time are told. */
export type ZonedDate = Date & { readonly zone: TimeZone };

export const inZone = (instant: Date | string | number, zone: TimeZone): ZonedDate =>
  Object.assign(new Date(instant), { zone });

/** A name that `Intl` does not know gives the launch zone. */
export function zoneNamed(timeZone: string): TimeZone {
  const numbers = {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...numbers, timeZone });
  } catch {
    return LAUNCH_ZONE;
  }
}

/** How far the local clock is ahead of UTC, in milliseconds. */
export function utcOffsetAt(time: number, zone: TimeZone): number {
  if (!zone) return -new Date(time).getTimezoneOffset() * MINUTE_MS;
  const text = zone.format(time);
  const [month = 0, day, year = 0, hour = 0, minute] = text.match(/\d+/g)?.map(Number) ?? [];
  // An iPhone may count to 24 here, if its owner does.
  const hours = /[ap]m/i.test(text) ? (hour % 12) + (/pm/i.test(text) ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hours, minute) - Math.floor(time / MINUTE_MS) * MINUTE_MS;
}

/** `YYYY-MM-DDTHH:mm` */
export const toLocalDateTime = (moment: ZonedDate): string =>
  new Date(moment.getTime() + utcOffsetAt(moment.getTime(), moment.zone)).toJSON().slice(0, 16);

/** A time that a clock change repeats is its first, and one that it skips comes that much later. */
export function fromLocalDateTime(dateTime: string, zone: TimeZone): ZonedDate {
  const asUtc = Date.parse(`${dateTime}:00Z`);
  const [before, after] = [utcOffsetAt(asUtc - DAY_MS, zone), utcOffsetAt(asUtc + DAY_MS, zone)];
  const fits = (offset: number): boolean => utcOffsetAt(asUtc - offset, zone) === offset;
  return inZone(asUtc - (before === after || fits(before) || !fits(after) ? before : after), zone);
}
