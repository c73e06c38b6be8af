import { daysBetween, shiftDays, type Day } from './day';
import { divideRounded, fromDecimal, toDecimal, type Money } from './money';
import { twelveMonthsTo, type Position } from './position';
import type { Snapshot } from './snapshot';
import type { Totals } from './totals';

export const GOAL_TYPES = ['netWorth', 'debtFree'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

/** Its amounts are spelled as in files, since it is stored as JSON. */
export interface Goal {
  type: GoalType;
  /** Where the bar begins and ends. Debts count as negative, so both kinds of goal run upwards. */
  start: string;
  target: string;
  /** The user has dismissed the news that it is reached. */
  wasAnnounced: boolean;
}

export const standing = (type: GoalType, totals: Totals): Money =>
  type === 'netWorth' ? totals.netWorth : -totals.totalLiabilities;

/** Null if the goal is met already. Debt-free has a target of zero. */
export function newGoal(type: GoalType, amount: Money, totals: Totals): Goal | null {
  const [now, target] = [standing(type, totals), type === 'netWorth' ? amount : 0n];
  if (now >= target) return null;
  return { type, start: toDecimal(now < 0n ? now : 0n), target: toDecimal(target), wasAnnounced: false };
}

export interface Progress {
  /** Rounded down, so that 100 means there. */
  percent: number;
  /** From the start of the bar. Negative after a step back. */
  covered: Money;
  remaining: Money;
}

export function progressOf(goal: Goal, totals: Totals): Progress {
  const [start, target, now] = [
    fromDecimal(goal.start),
    fromDecimal(goal.target),
    standing(goal.type, totals),
  ];
  const percent = now >= target ? 100 : Math.max(0, Number(((now - start) * 100n) / (target - start)));
  return { percent, covered: now - start, remaining: now >= target ? 0n : target - now };
}

export const isMet = (goal: Goal, totals: Totals): boolean => progressOf(goal, totals).percent === 100;

const SHORTEST_HISTORY_DAYS = 28;
const LONGEST_WAIT_DAYS = 18_262n;

export interface Forecast {
  since: Day;
  perMonth: Money;
  /** Null when the pace leads away, or would take over 50 years. */
  date: Day | null;
}

/** Extends the last twelve months in a straight line. Null without four weeks of history. */
export function forecastOf(
  goal: Goal,
  snapshots: readonly Snapshot[],
  position: Pick<Position, 'totals' | 'date'>,
  today: Day,
): Forecast | null {
  const now = { ...position.totals, date: position.date };
  const [base = now] = twelveMonthsTo(now, snapshots);
  const days = daysBetween(base.date, now.date);
  if (days < SHORTEST_HISTORY_DAYS) return null;
  const gain = standing(goal.type, now) - standing(goal.type, base);
  const pace = { since: base.date, perMonth: divideRounded(gain * 365n, BigInt(days * 12)) };
  const wait = gain > 0n ? divideRounded(progressOf(goal, now).remaining * BigInt(days), gain) : null;
  if (wait === null || wait > LONGEST_WAIT_DAYS) return { ...pace, date: null };
  const date = shiftDays(now.date, Number(wait));
  return { ...pace, date: date < today ? today : date };
}
