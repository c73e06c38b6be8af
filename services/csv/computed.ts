// Decides which columns are no accounts because they follow from others. Arithmetic comes before names.
import { sideOf } from '@/domain/kind';

import { changesAmong, factorsAmong, sumFinder, varies, withoutGaps, type Terms } from './arithmetic';
import { isAllNegative, type Evidence } from './evidence';
import { fixedBeside, nearSum, severalViews } from './nearly';
import type { Column, Reason } from './types';
import { isTotal, namesLabel, saysTotal } from './words';

/** `isSure` leaves the column out. Otherwise the user is asked. */
export interface Finding {
  reason: Reason;
  isSure: boolean;
}

const SHOWN_TERMS = 4;

function formulaOf(terms: Terms, columns: readonly Column[]): string {
  const parts = [...terms]
    .sort((a, b) => b[1] - a[1])
    .map(([index, sign]) => `${sign === 1 ? '+' : '−'} ${columns[index]?.name}`);
  return [...parts.slice(0, SHOWN_TERMS), ...(parts.length > SHOWN_TERMS ? ['…'] : [])]
    .join(' ')
    .replace(/^\+ /, '');
}

export function computedColumns(
  columns: readonly Column[],
  evidence: readonly Evidence[],
): Map<number, Finding> {
  const findings = new Map<number, Finding>();
  const at = (index: number): Column => columns[index] as Column;
  const known = (index: number): Evidence | undefined => (evidence[index]?.by ? evidence[index] : undefined);
  const isDebt = (index: number): boolean => sideOf(known(index)?.kind ?? 'cash') === 'liability';
  /** Our own tag and the user's own account outrank a coincidence. */
  const isSettled = (index: number): boolean =>
    !at(index).role && ['tag', 'match'].includes(known(index)?.by ?? '');
  /** Being negative throughout makes a column a debt only if arithmetic has nothing to say. */
  const isOnlyNegative = (index: number): boolean => known(index)?.by === 'negative';
  const claimsSum = (index: number): boolean =>
    isTotal(at(index).role) || (at(index).role !== undefined && saysTotal(at(index).name));
  const worthSigns = columns.map((column, index) => (isDebt(index) && !isAllNegative(column) ? -1 : 1));

  for (const [index, { name, role }] of columns.entries())
    if (role === 'derived' && namesLabel(name))
      findings.set(index, { reason: { by: 'label' }, isSure: true });
  for (const [index, source] of changesAmong(columns)) {
    const isSure = !known(index) && (at(index).role !== undefined || varies(at(index)));
    if (!isSettled(index)) findings.set(index, { reason: { by: 'change', of: at(source).name }, isSure });
  }
  for (const [index, product] of factorsAmong(columns))
    if (!isSettled(index) && !at(index).role)
      findings.set(index, { reason: { by: 'factor', of: at(product).name }, isSure: false });

  const open = [...columns.keys()].filter((index) => !findings.get(index)?.isSure);
  const plain = open.filter((index) => !claimsSum(index));
  const groupOf = (fits: (index: number) => boolean): Terms =>
    plain.filter((index) => known(index) && fits(index)).map((index) => [index, worthSigns[index] ?? 1]);
  const kinds = new Set(plain.map((index) => known(index)?.kind));
  const groups = [
    groupOf(() => true),
    groupOf(isDebt),
    groupOf((index) => !isDebt(index)),
    ...[...kinds].map((kind) => groupOf((index) => known(index)?.kind === kind)),
  ];

  /** A sum that someone would write: assets less debts, or debts together. A − B = C reads three ways, and few make sense. */
  function makesSense(target: number, terms: Terms): boolean {
    const stated = terms.filter(([index]) => known(index));
    const isOfDebts =
      stated.every(([index]) => isDebt(index)) &&
      new Set(stated.map(([index, sign]) => sign * (worthSigns[index] ?? 1))).size < 2;
    if ((isDebt(target) && !isOnlyNegative(target)) || at(target).role === 'debts')
      return isOfDebts && terms.every(([, sign]) => sign === terms[0]?.[1]);
    return (
      (isOfDebts && (!known(target) || isOnlyNegative(target))) ||
      stated.every(([index, sign]) => sign === worthSigns[index])
    );
  }

  const sumsFor = sumFinder(columns);
  /** With one value to go by, round figures add up by chance, and two accounts may well hold the same. */
  const isNoChance = (target: number, way: Terms): boolean =>
    claimsSum(target) ||
    varies(at(target)) ||
    (way.length > 1 &&
      (!known(target) ||
        isOnlyNegative(target) ||
        way.every(([index]) => (known(index) ?? known(target))?.kind === known(target)?.kind)));
  const reading = (target: number, among: readonly number[], find = sumsFor): Terms | undefined =>
    find(target, among, groups).find((way) => makesSense(target, way) && isNoChance(target, way));
  const explain = (target: number, terms: Terms, isSure: boolean): unknown =>
    findings.set(target, { reason: { by: 'equals', formula: formulaOf(terms, columns) }, isSure });
  const targets = open.filter(
    (index) => at(index).role !== 'net' && !isSettled(index) && !findings.has(index),
  );

  // A heading such as "Total cash" explains its members, and not the other way round.
  const belowTotals = open.filter((index) => !isTotal(at(index).role));
  for (const target of targets.filter(claimsSum)) {
    const terms = reading(target, plain) ?? reading(target, belowTotals);
    if (terms) explain(target, terms, true);
  }

  // A "Debt" that sums nothing may be an account, and so a part of other sums.
  const members = open.filter(
    (index) =>
      !claimsSum(index) || (at(index).role !== 'net' && !findings.has(index) && !saysTotal(at(index).name)),
  );
  const complete = withoutGaps(columns);
  const sumsOnCompleteDates = complete && sumFinder(complete);
  const readings = new Map<number, Terms>();
  for (const target of targets.filter((index) => !claimsSum(index))) {
    const terms = reading(target, members);
    if (terms) readings.set(target, terms);
    // Nothing is known of a sum on a date where one of its parts has a gap.
    else if (sumsOnCompleteDates && known(target)) {
      const isWorthAsking = isOnlyNegative(target) || varies(complete[target] as Column);
      const likely = isWorthAsking && reading(target, members, sumsOnCompleteDates);
      if (likely) explain(target, likely, false);
    }
  }
  for (const [target, terms] of readings) {
    const hasRival = terms.some(([index]) => !known(index) || (isOnlyNegative(index) && readings.has(index)));
    explain(target, terms, !known(target) && !hasRival && varies(at(target)));
  }

  const unexplained = targets.filter((index) => !claimsSum(index) && !findings.has(index) && known(index));
  for (const target of unexplained) {
    const terms = nearSum(columns, target, members);
    if (terms && makesSense(target, terms) && isNoChance(target, terms))
      findings.set(target, { reason: { by: 'nearly', formula: formulaOf(terms, columns) }, isSure: false });
  }
  for (const index of [...severalViews(columns).flat(), ...fixedBeside(columns)])
    if (unexplained.includes(index)) findings.set(index, { reason: { by: 'view' }, isSure: false });
  return findings;
}
