import { shiftDays, yearOf, type Day } from '@/domain/day';

import { provenOrder, toDay, writtenDate, type DateOrder, type WrittenDate } from './dates';
import type { DateCell } from './series';
import { FileError } from '../../files/fileError';
import { NeedsAnswer } from '../types';

export interface Calendar {
  today: Day;
  /** The dates that have a snapshot, newest first. */
  taken: readonly Day[];
}

/** The world's time zones lie up to this many dates apart. */
const ZONE_DAYS = 2;

/**
 * Gives each cell its day, or null if that is still to come. Our own export may hold a day that the user has
 * since flown back from.
 */
export function readDates(
  cells: Iterable<DateCell>,
  answer: DateOrder | undefined,
  { today, taken }: Calendar,
  isOwnExport: boolean,
): Map<DateCell, Day | null> {
  const written = new Map<DateCell, WrittenDate>();
  for (const cell of cells) {
    const date = writtenDate(cell.text);
    if (!date) throw new FileError('badDate', { ...cell });
    written.set(cell, date);
  }
  const order = provenOrder([...written.values()]) ?? answer;
  if (!order) {
    const [cell, date] = [...written].find(([, each]) => each.swappable && each.month !== each.day) ?? [];
    const meaning = (as: DateOrder): Day | null => (date ? toDay(date, as, today) : null);
    throw new NeedsAnswer({
      about: 'dateOrder',
      example: cell?.text ?? '',
      meanings: { dayFirst: meaning('dayFirst'), monthFirst: meaning('monthFirst') },
    });
  }
  const latest = isOwnExport ? shiftDays(today, ZONE_DAYS) : today;
  const lastInMonth = new Map([...taken].reverse().map((day) => [day.slice(0, 7), day]));
  const lastThisYear = taken.find((day) => yearOf(day) === yearOf(today));
  const days = new Map<DateCell, Day | null>();
  for (const [cell, date] of written) {
    const day = toDay(date, order, today);
    if (day === null) throw new FileError('badDate', { ...cell });
    // A month alone, or this year, stands for its newest snapshot, so reading the file again adds no second one.
    const inPeriod =
      date.month === undefined && day === today ? lastThisYear : lastInMonth.get(day.slice(0, 7));
    const matched = date.day === undefined ? inPeriod : undefined;
    days.set(cell, day > latest ? null : (matched ?? day));
  }
  return days;
}
