import type { Account } from '@/domain/account';
import type { Day } from '@/domain/day';
import { sideOf, type Kind, type Side } from '@/domain/kind';
import { abs, MAX_BALANCE, sum, type Money } from '@/domain/money';
import { NAME_LIMIT, shortened } from '@/domain/text';

import type { History, Track } from './readHistory';
import { kindIn, nameKey } from './words';

/** One of the file's accounts, with what we guess about it. The preview can change `kind` and `closed`. */
export interface Candidate {
  track: Track;
  name: string;
  existing?: Account;
  kind: Kind;
  /** The sign that the file gives to an amount owed on this account. */
  owedSign: 1n | -1n;
  lastDate: Day;
  /** Why it may be closed. */
  flag?: 'stopsEarly' | 'staysAtZero';
  closed: boolean;
}

/** A date on which the file's own total differs from our sum. */
export interface Mismatch {
  date: Day;
  name: string;
  theirs: Money;
  ours: Money;
}

/** The kind that a value against its account's side takes: an overdraft is a debt, a card in credit cash. */
export const OTHER_SIDE: Record<Side, Kind> = { asset: 'other_debt', liability: 'cash' };

const valuesOf = (track: Track): Money[] => [...track.values.values()];
const usualSign = (track: Track): 1n | -1n => (sum(valuesOf(track)) < 0n ? -1n : 1n);

/** What a value adds to net worth. One against the account's side comes out on the other side. */
export const worthIn = ({ kind, owedSign }: Candidate, value: Money): Money =>
  sideOf(kind) === 'asset' ? value : -value * owedSign;

/** Visits the account's worth on each date that it counts for. Gaps carry the last balance forward. */
export function eachWorth(
  candidate: Candidate,
  dates: readonly Day[],
  visit: (index: number, worth: Money) => void,
): void {
  let value: Money | undefined;
  for (const [index, date] of dates.entries()) {
    if (candidate.closed && date > candidate.lastDate) return;
    value = candidate.track.values.get(date) ?? value;
    if (value !== undefined) visit(index, worthIn(candidate, value));
  }
}

/** By date, oldest first. */
export function netWorths(dates: readonly Day[], candidates: readonly Candidate[]): Money[] {
  const totals = dates.map(() => 0n);
  for (const candidate of candidates) {
    eachWorth(candidate, dates, (index, worth) => (totals[index] = (totals[index] ?? 0n) + worth));
  }
  return totals;
}

/** Checks our sums against the file's net worth or, failing that, its assets less its debts. */
export function mismatches({ dates, totals }: History, ours: readonly Money[]): Mismatch[] {
  const [net, assets, debts] = (['net', 'assets', 'debts'] as const).map((role) =>
    totals.findLast((each) => each.role === role),
  );
  const name = net?.name ?? `${assets?.name} − ${debts?.name}`;
  return dates.flatMap((date, index) => {
    const [owned, owed] = [assets?.values.get(date), debts?.values.get(date)];
    const theirs =
      net?.values.get(date) ?? (owned === undefined || owed === undefined ? undefined : owned - abs(owed));
    const mine = ours[index] ?? 0n;
    return theirs === undefined || theirs === mine ? [] : [{ date, name, theirs, ours: mine }];
  });
}

function guessKind(track: Track): Kind {
  if (track.kind) return track.kind;
  const [byHint, byName] = [kindIn(track.hint), kindIn(track.name)];
  const isVague = byHint === 'other_asset' || byHint === 'other_debt';
  const kind = isVague && byName && sideOf(byName) === sideOf(byHint) ? byName : (byHint ?? byName);
  const isOwed =
    usualSign(track) < 0n && (kind === undefined || valuesOf(track).every((value) => value <= 0n));
  if (isOwed && (kind === undefined || sideOf(kind) === 'asset')) return 'other_debt';
  return kind ?? 'other_asset';
}

/**
 * An existing account keeps its kind, unless this file's own value put it on the other side: an overdraft
 * that the last import left as a debt must not turn the account's other balances into debts.
 */
function kindFor(track: Track, existing: Account | undefined): Kind {
  const guess = guessKind(track);
  if (!existing) return guess;
  const value = track.values.get(existing.balanceAsOf);
  const wasCrossed =
    existing.kind === OTHER_SIDE[sideOf(guess)] &&
    value !== undefined &&
    abs(value) === existing.balance &&
    (sideOf(guess) === 'asset' ? value < 0n : valuesOf(track).some((each) => each < 0n));
  return wasCrossed ? guess : existing.kind;
}

/** A total stands in for a side that has no accounts, and the net worth for a file with nothing else. */
function standIns({ accounts, totals }: History): Track[] {
  const fits = totals.filter((total) => valuesOf(total).every((value) => abs(value) <= MAX_BALANCE));
  const has = (side: Side): boolean => accounts.some((track) => sideOf(guessKind(track)) === side);
  const sides = [
    has('asset') ? undefined : fits.find(({ role }) => role === 'assets'),
    has('liability') ? undefined : fits.find(({ role }) => role === 'debts'),
  ].flatMap((track) => track ?? []);
  return accounts.length + sides.length > 0 ? sides : fits.slice(-1);
}

function toCandidate(track: Track, history: History, unmatched: Map<string, Account[]>): Candidate {
  const name = shortened(track.name, NAME_LIMIT);
  const existing = unmatched.get(nameKey(name))?.shift();
  const [lastDate = '', dateBefore = ''] = [...track.values.keys()].sort().reverse();
  const stopsEarly = lastDate !== history.dates.at(-1);
  const staysAtZero = track.values.get(lastDate) === 0n && track.values.get(dateBefore) === 0n;
  const zeroFlag = staysAtZero ? 'staysAtZero' : undefined;
  return {
    track,
    name: existing?.name ?? name,
    existing,
    kind: kindFor(track, existing),
    owedSign: 1n,
    lastDate,
    flag: stopsEarly ? 'stopsEarly' : zeroFlag,
    closed: (staysAtZero && !existing) || (stopsEarly && history.layout === 'table'),
  };
}

/** A debt that is negative on several dates and never positive is owed, whatever the others do. */
function withSign(candidates: Candidate[], owedSign: 1n | -1n): Candidate[] {
  return candidates.map((candidate) => {
    const values = valuesOf(candidate.track).filter((value) => value !== 0n);
    const alwaysNegative = values.length > 1 && values.every((value) => value < 0n);
    return { ...candidate, owedSign: alwaysNegative ? -1n : owedSign };
  });
}

/** Matches the file's accounts to the user's by name, and guesses the rest. */
export function propose(history: History, accounts: readonly Account[]): Candidate[] {
  const unmatched = new Map<string, Account[]>();
  for (const account of [...accounts].sort((a, b) => Number(a.archived) - Number(b.archived))) {
    const key = nameKey(account.name);
    unmatched.set(key, [...(unmatched.get(key) ?? []), account]);
  }
  const candidates = [...history.accounts, ...standIns(history)].map((track) =>
    toCandidate(track, history, unmatched),
  );

  // Some files write debts as negatives and some as positives. Their own totals tell best; else the debts do.
  const debts = candidates.filter(({ kind }) => sideOf(kind) === 'liability');
  const likely = sum(debts.map(({ track }) => sum(valuesOf(track)))) < 0n ? -1n : 1n;
  const [first, second] = [withSign(candidates, likely), withSign(candidates, likely < 0n ? 1n : -1n)];
  const faults = (option: Candidate[]): number =>
    mismatches(history, netWorths(history.dates, option)).length;
  return history.totals.length > 0 && faults(second) < faults(first) ? second : first;
}

/** When the user calls an account a debt, its usual values are what is owed, whatever their sign. */
export const withKind = (candidate: Candidate, kind: Kind): Candidate => ({
  ...candidate,
  kind,
  owedSign: sideOf(kind) === sideOf(candidate.kind) ? candidate.owedSign : usualSign(candidate.track),
});
