import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import type { Question } from '@/components/ui/Confirm';
import { View } from '@/components/ui/host';
import { Info, TriangleAlert } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { activeAccounts } from '@/domain/account';
import type { Day } from '@/domain/day';
import { abs } from '@/domain/money';
import { NAME_LIMIT, NOTE_LIMIT, shortened } from '@/domain/text';
import { useAppState } from '@/hooks/useTracker';
import {
  arrivesArchived,
  type Choice,
  type Column,
  type ImportOutcome,
  type ImportPlan,
} from '@/services/csv';

const MOST_TO_CHECK = 3;

/** A total that differs and, unless the totals vouch for them, odd last values. */
export function useWarning(
  outcome?: ImportOutcome,
): (Pick<Question, 'title' | 'body'> & { testID: string }) | undefined {
  const t = useTranslate();
  const format = useFormat();
  const { amount, day } = format;
  const toCheck = (outcome?.toCheck ?? []).slice(0, MOST_TO_CHECK).map(({ name, date, value, beside }) =>
    t('csv.toCheck', {
      name: shortened(name, NAME_LIMIT),
      date: day(date),
      value: amount(value),
      beside: amount(beside),
    }),
  );
  if (!outcome?.mismatch)
    return toCheck.length > 0 && !outcome?.sumsMatch
      ? { title: t('csv.checkThis'), body: toCheck.join(' '), testID: 'import-check' }
      : undefined;
  const { count, date, name, theirs, ours, culprit } = outcome.mismatch;
  const figures = {
    name,
    date: day(date),
    theirs: amount(theirs),
    ours: amount(ours),
    difference: amount(abs(theirs - ours)),
  };
  const cause = culprit ? t('csv.culprit', { name: shortened(culprit, NAME_LIMIT) }) : t('csv.noCulprit');
  return {
    title: t('csv.mismatchTitle', { count }),
    body: [t('csv.mismatchBody', figures), cause, ...toCheck].join(' '),
    testID: 'import-mismatch',
  };
}

interface FindingsProps {
  plan: ImportPlan;
  outcome: ImportOutcome;
  taken: ReadonlySet<Day>;
}

const entriesOf = <Key extends string, Value>(record: Record<Key, Value>): [Key, Value][] =>
  Object.entries(record) as [Key, Value][];

/** What the user should know about this file before it is written. */
export function Findings({ plan: { file, choices, replace }, outcome, taken }: FindingsProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const state = useAppState((all) => all);
  const warning = useWarning(outcome);
  const listed = (names: string[]): string => format.names(names.map((name) => shortened(name, NAME_LIMIT)));
  const continued = new Set(choices.map(({ use, accountId }) => use === 'account' && accountId));
  const isOutdated = (choice: Choice, index: number): boolean =>
    choice.use === 'account' &&
    !choice.accountId &&
    !choice.isClosed &&
    arrivesArchived(file, file.columns[index] as Column, choice, state);
  const counts = {
    ...file.counts,
    keptDateNotes: replace ? 0 : [...file.notes.keys()].filter((date) => taken.has(date)).length,
    gaps: outcome.counts.gaps,
    rounded: outcome.counts.rounded,
    outdated: state.accounts.length > 0 ? choices.filter(isOutdated).length : 0,
  };
  const lists = {
    ...file.passedOver,
    crossing: outcome.crossing,
    absent: activeAccounts(state.accounts).flatMap(({ id, name }) => (continued.has(id) ? [] : name)),
  };
  const remarks = [
    outcome.sumsMatch && t('csv.totalsAgree'),
    file.isUndated && t('csv.undated'),
    ...entriesOf(counts).map(([what, count]) => count > 0 && t(`csv.${what}`, { count, limit: NOTE_LIMIT })),
    ...entriesOf(lists).map(
      ([what, names]) => names.length > 0 && t(`csv.${what}`, { names: listed(names) }),
    ),
  ].filter(Boolean);
  return (
    <View className="gap-2">
      {warning && <Notice glyph={TriangleAlert} tone="caution" {...warning} />}
      {!file.currencies.includes(format.currency) && (
        <Notice
          glyph={TriangleAlert}
          tone="caution"
          body={t('csv.otherCurrency', { code: format.currency })}
        />
      )}
      {remarks.length > 0 && (
        <Notice glyph={Info} tone="muted" body={remarks.join(' ')} testID="import-remarks" />
      )}
    </View>
  );
}
