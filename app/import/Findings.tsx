import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import type { Question } from '@/components/ui/Confirm';
import { View } from '@/components/ui/host';
import { Info, TriangleAlert } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { useWords } from '@/components/Words';
import { activeAccounts } from '@/domain/account';
import type { Day } from '@/domain/day';
import { NAME_LIMIT, NOTE_LIMIT, shortened } from '@/domain/text';
import { useAppState } from '@/hooks/useTracker';
import { isAnswered, type ImportOutcome, type ImportPlan } from '@/services/csv';

const LISTED = 8;

const listOf = (names: readonly string[]): string =>
  [
    ...names.slice(0, LISTED).map((name) => shortened(name, NAME_LIMIT)),
    ...(names.length > LISTED ? ['…'] : []),
  ].join(', ');

/** How the file's own total differs from our sum, in words. */
export function useMismatch({ mismatch }: ImportOutcome): Pick<Question, 'title' | 'body'> | undefined {
  const t = useWords();
  const format = useFormat();
  if (!mismatch) return undefined;
  const { count, date, name, theirs, ours, culprit } = mismatch;
  const figures = { name, date: format.day(date), theirs: format.amount(theirs), ours: format.amount(ours) };
  return {
    title: t('csv.mismatchTitle', { count }),
    body: `${t('csv.mismatchBody', figures)} ${culprit ? t('csv.culprit', { name: listOf([culprit]) }) : t('csv.noCulprit')}`,
  };
}

interface FindingsProps {
  plan: ImportPlan;
  outcome: ImportOutcome;
  taken: ReadonlySet<Day>;
}

/** What the user should know about this file before it is written. */
export function Findings({ plan: { file, choices, replace }, outcome, taken }: FindingsProps): ReactElement {
  const t = useWords();
  const format = useFormat();
  const accounts = useAppState((state) => state.accounts);
  const mismatch = useMismatch(outcome);
  const isSettled = choices.every(isAnswered);
  const counted = choices.filter(({ use }) => use === 'account');
  const absent = activeAccounts(accounts).filter(
    ({ id }) => !counted.some(({ accountId }) => accountId === id),
  );
  const rounded = file.columns.reduce(
    (count, column, index) => count + (choices[index]?.use === 'account' ? column.roundedCount : 0),
    0,
  );
  const lostNotes = replace ? 0 : [...file.notes.keys()].filter((date) => taken.has(date)).length;
  const outdated = counted.filter(
    ({ isArchived, isClosed, accountId }) => isArchived && !isClosed && !accountId,
  );
  const remarks = [
    isSettled && outcome.sumsMatch && t('csv.totalsAgree'),
    file.isUndated && t('csv.undated'),
    file.futureCount > 0 && t('csv.future', { count: file.futureCount }),
    file.totalOnlyCount > 0 && t('csv.totalOnly', { count: file.totalOnlyCount }),
    file.unread.length > 0 && t('csv.unread', { names: listOf(file.unread) }),
    file.droppedNotes.length > 0 && t('csv.droppedNotes', { names: listOf(file.droppedNotes) }),
    lostNotes > 0 && t('csv.keptDateNotes', { count: lostNotes }),
    file.shortenedNoteCount > 0 &&
      t('csv.shortenedNotes', { count: file.shortenedNoteCount, limit: NOTE_LIMIT }),
    outcome.gapCount > 0 && t('csv.gaps', { count: outcome.gapCount }),
    rounded > 0 && t('csv.rounded', { count: rounded }),
    accounts.length > 0 && outdated.length > 0 && t('csv.outdated', { count: outdated.length }),
    absent.length > 0 && t('csv.absent', { names: listOf(absent.map(({ name }) => name)) }),
  ].filter(Boolean);
  return (
    <View className="gap-2">
      {isSettled && mismatch && (
        <Notice glyph={TriangleAlert} tone="caution" {...mismatch} testID="import-mismatch" />
      )}
      {outcome.crossing.length > 0 && !file.isOwnExport && !outcome.sumsMatch && (
        <Notice
          glyph={TriangleAlert}
          tone="caution"
          body={t('csv.crossing', { names: listOf(outcome.crossing) })}
        />
      )}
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
