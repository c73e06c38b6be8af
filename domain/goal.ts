import { daysBetween, shiftDays, type Day } from './day';
import { liquidWorthOf, type LiquidOverrides } from './liquid';
import { divideRounded, fromDecimal, toDecimal, type Money } from './money';
import type { SnapshotLine } from './snapshot';
import { totalsOf } from './totals';

export const GOAL_TYPES = ['netWorth', 'liquid', 'debtFree'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

/** Its amounts are spelled as in files, since it is stored as JSON. */
export interface Goal {
  type: GoalType;
  /** Where the bar begins and ends. Debts count as negative, so every kind of goal runs upwards. */
  start: string;
  target: string;
  /** The user has dismissed the news that it is reached. */
  wasAnnounced: boolean;
}

/** The figure that a goal is set on. */
export function standingOf(
  type: GoalType,
  lines: readonly SnapshotLine[],
  overrides: LiquidOverrides,
): Money {
  if (type === 'liquid') return liquidWorthOf(lines, overrides);
  const { netWorth, totalLiabilities } = totalsOf(lines);
  return type === 'netWorth' ? netWorth : -totalLiabilities;
}

/** Null if the goal is met already. Debt-free has a target of zero. */
export function newGoal(type: GoalType, amount: Money, standing: Money): Goal | null {
  const target = type === 'debtFree' ? 0n : amount;
  if (standing >= target) return null;
  return {
    type,
    start: toDecimal(standing < 0n ? standing : 0n),
    target: toDecimal(target),
    wasAnnounced: false,
  };
}

export const isMet = (goal: Goal, standing: Money): boolean => standing >= fromDecimal(goal.target);

export interface Progress {
  /** Rounded down, so that 100 means there. */
  percent: number;
  /** From the start of the bar. Negative after a step back. */
  covered: Money;
}

export function progressOf(goal: Goal, standing: Money): Progress {
  const [start, target] = [fromDecimal(goal.start), fromDecimal(goal.target)];
  const covered = standing - start;
  return {
    covered,
    percent: isMet(goal, standing) ? 100 : Math.max(0, Number((covered * 100n) / (target - start))),
  };
}

const SHORTEST_HISTORY_DAYS = 28;
const LONGEST_WAIT_DAYS = 18_262n;

export interface Forecast {
  /** In whole units. */
  perMonth: Money;
  /** Null when the pace leads away, or would take over 50 years. */
  date: Day | null;
}

interface Point {
  date: Day;
  standing: Money;
}

/** Extends the line between two points. Null if they are under four weeks apart. */
export function forecastOf(goal: Goal, from: Point, to: Point, today: Day): Forecast | null {
  const days = daysBetween(from.date, to.date);
  if (days < SHORTEST_HISTORY_DAYS) return null;
  const gain = to.standing - from.standing;
  const perMonth = divideRounded(gain * 365n, BigInt(days * 12), 100n);
  const wait =
    gain > 0n ? divideRounded((fromDecimal(goal.target) - to.standing) * BigInt(days), gain) : null;
  if (wait === null || wait > LONGEST_WAIT_DAYS) return { perMonth, date: null };
  const date = shiftDays(to.date, Number(wait));
  return { perMonth, date: date < today ? today : date };
}
