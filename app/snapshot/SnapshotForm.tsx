import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { useFormat } from '@/components/Format';
import { KindHeading } from '@/components/kinds';
import { Button } from '@/components/ui/Button';
import { ErrorLine, Field, Input } from '@/components/ui/Field';
import { FormScroll } from '@/components/ui/FormScroll';
import { Footer } from '@/components/ui/Page';
import { snapshotDateError, type Day } from '@/domain/day';
import { NEW_SNAPSHOT, type Snapshot } from '@/domain/snapshot';
import { confirmedLines, readEntry, type FormRow } from '@/domain/snapshotForm';
import { NOTE_LIMIT, noteTooLong } from '@/domain/text';
import { kindTotalsOf, totalsOf } from '@/domain/totals';
import { useAppState } from '@/hooks/useApp';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { BalanceRow, type RowHandlers } from './BalanceRow';
import { Reach } from './Reach';
import { SheetTotals } from './SheetTotals';
import { SnapshotDateField } from './SnapshotDateField';
import { useDraft } from './useDraft';
import { useSaveSnapshot } from './useSaveSnapshot';

/** Drawn with the sheet. The rest follow at once, below the fold. */
const FIRST_ROWS = 10;

interface SnapshotFormProps {
  rows: readonly FormRow[];
  correcting?: Snapshot;
  onSaved(date: Day): void;
}

export function SnapshotForm({ rows: allRows, correcting, onSaved }: SnapshotFormProps): ReactElement {
  const { t } = useTranslation();
  const { marks } = useFormat().locale;
  const today = useAppState((state) => state.today);
  const { draft, isDirty, edit, discard } = useDraft(correcting?.id ?? NEW_SNAPSHOT, correcting?.note ?? '');
  const { leave, hasLeft } = useLeaveGuard(isDirty, discard);
  const saveSnapshot = useSaveSnapshot();
  const [showsMissing, setShowsMissing] = useState(() =>
    allRows.some((row) => row.start === null && row.accountId in draft.typed),
  );
  const [attempt, setAttempt] = useState<'none' | 'refused' | 'failed'>('none');
  const inputs = useRef(new Map<string, TextInput | null>());
  const noteInput = useRef<TextInput>(null);

  const rows = useMemo(
    () => allRows.filter((row) => showsMissing || row.start !== null),
    [allRows, showsMissing],
  );
  const date = correcting?.date ?? draft.date ?? today;
  const dateError = correcting ? null : snapshotDateError(date, today);
  const noteError = noteTooLong(draft.note) ? t('fields.noteTooLong', { limit: NOTE_LIMIT }) : null;
  const entries = rows.map((row) =>
    readEntry(row, draft.typed[row.accountId], marks, correcting !== undefined || date < today),
  );
  const lines = confirmedLines(entries);
  const byKind = kindTotalsOf(lines);
  const invalid = entries.find((entry) => entry.error);
  const drawnCount = useDeferredValue(Infinity, FIRST_ROWS);

  const handlers = useMemo<RowHandlers>(
    () => ({
      attach: (accountId, input) => inputs.current.set(accountId, input),
      type: (accountId, text) =>
        edit(({ typed: { [accountId]: _old, ...others } }) => ({
          typed: text === undefined ? others : { ...others, [accountId]: text },
        })),
      next(accountId) {
        const following = rows[rows.findIndex((row) => row.accountId === accountId) + 1];
        if (following) inputs.current.get(following.accountId)?.focus();
        else inputs.current.get(accountId)?.blur();
      },
    }),
    [edit, rows],
  );

  function refusal(): string | null {
    if (dateError) return t(`dateErrors.${dateError}`);
    if (invalid || noteError) return t('confirm.fixErrors');
    return lines.length === 0 ? t('confirm.needsLine') : null;
  }

  const [save, busy] = useSingleFlight(async () => {
    if (hasLeft()) return;
    if (refusal()) {
      // Focusing a field scrolls it into view, unless it kept the focus while the list scrolled away.
      const field = invalid
        ? inputs.current.get(invalid.row.accountId)
        : noteError
          ? noteInput.current
          : null;
      if (field?.isFocused()) field.blur();
      field?.focus();
      return setAttempt('refused');
    }
    const outcome = await saveSnapshot({ date, note: draft.note, lines }, correcting !== undefined);
    setAttempt(outcome === 'failed' ? 'failed' : 'none');
    if (outcome === 'saved') leave(() => onSaved(date));
  });

  return (
    <>
      <FormScroll>
        <View className="gap-1.5">
          <SnapshotDateField
            value={date}
            disabled={correcting !== undefined}
            onChange={(chosen) => edit(() => ({ date: chosen === today ? null : chosen }))}
          />
          {dateError ? (
            <ErrorLine message={t(`dateErrors.${dateError}`)} testID="snapshot-date-error" />
          ) : (
            <Reach rows={rows} date={date} />
          )}
        </View>
        <View className="-mt-3">
          {entries.slice(0, drawnCount).flatMap((entry, index) => {
            const { accountId, kind } = entry.row;
            const props = {
              typed: draft.typed[accountId],
              today,
              handlers,
              isLast: index === rows.length - 1,
            };
            return [
              kind !== rows[index - 1]?.kind && (
                <KindHeading key={kind} kind={kind} total={byKind[kind] ?? 0n} />
              ),
              <BalanceRow
                key={accountId}
                {...entry}
                {...props}
                insists={attempt === 'refused' && entry.error !== undefined}
              />,
            ];
          })}
        </View>
        {rows.length < allRows.length && (
          <Button small look="link" label={t('confirm.addMissing')} onPress={() => setShowsMissing(true)} />
        )}
        <Field label={t('fields.note')} error={noteError}>
          <Input
            ref={noteInput}
            label={t('fields.note')}
            value={draft.note}
            invalid={noteError !== null}
            multiline
            onChangeText={(note) => edit(() => ({ note }))}
            testID="snapshot-note"
          />
        </Field>
      </FormScroll>
      <Footer>
        <SheetTotals totals={totalsOf(lines)} date={date} />
        <ErrorLine message={{ none: null, refused: refusal(), failed: t('saveFailed') }[attempt]} />
        <Button label={t('save')} busy={busy} onPress={save} testID="snapshot-save" />
      </Footer>
    </>
  );
}
