import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { useFormat } from '@/components/Format';
import { useKeypad } from '@/components/keypad/useKeypad';
import { NoteField } from '@/components/NoteField';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { FormScroll } from '@/components/ui/FormScroll';
import { View } from '@/components/ui/host';
import { useTapGuard } from '@/components/ui/Shield';
import { snapshotDateError } from '@/domain/day';
import { accountOfField, factorField } from '@/domain/draft';
import { noteOf, withNote, withTyped } from '@/domain/sheetDraft';
import { allowedRows, fieldToFix, rowField } from '@/domain/sheetEntries';
import { isHeldBack } from '@/domain/sheetReach';
import type { SheetRow } from '@/domain/sheetRows';
import { noteTooLong } from '@/domain/text';
import type { Outcome } from '@/store/core';

import { BalanceRow } from './BalanceRow';
import { DroppedNotice } from './DroppedNotice';
import { SheetDate } from './SheetDate';
import { SheetFooter, SideTotals } from './SheetFooter';
import { SheetHeading } from './SheetHeading';
import { SendToDashboard } from './SheetReach';
import { useAddAccount } from './useAddAccount';
import { useDraft, type DraftKeeper } from './useDraft';
import { createReader, useSheetFigures, type SheetFigures } from './useSheetFigures';
import { useResumedDraft, type SheetStart } from './useSheetRows';
import { failureText } from '../feedback';
import { BalanceRows } from './BalanceRows';

interface SnapshotFormProps {
  start: SheetStart;
  keeper: DraftKeeper;
  busy: boolean;
  outcome?: Outcome;
  onSave(sendsHeldBack: boolean): void;
}

export function SnapshotForm(props: SnapshotFormProps): ReactElement {
  const { keeper, start } = props;
  const { plan } = start;
  const t = useTranslate();
  const { rules } = useFormat();
  const guard = useTapGuard();
  const resumed = useResumedDraft(keeper, start);
  const [addAccount, addedId] = useAddAccount(keeper, plan);
  const [firstDraft] = useState(keeper.state.getState);
  const [showsExtra, setShowsExtra] = useState(false);
  /** A row's units or share get a field only on request. */
  const [unfolded, setUnfolded] = useState(() =>
    Object.entries(firstDraft.rows).flatMap(([id, typed]) =>
      typed.factorText === undefined ? [] : factorField(id),
    ),
  );
  /** The switch holds for the date that it was turned on for. It is not kept, since newer balances may be typed meanwhile. */
  const [sentDate, setSentDate] = useState<string | null>(null);
  const sendsHeldBack = sentDate === plan.date;
  const [wasRefused, setRefused] = useState(false);
  const noteInput = useRef<TextInput>(null);

  const allowed = useMemo(() => allowedRows(resumed.rows, plan), [resumed.rows, plan]);
  const rows = useMemo(
    () => allowed.filter((row) => showsExtra || !row.isExtra || row.accountId === addedId),
    [allowed, showsExtra, addedId],
  );
  const reader = useMemo(() => createReader(keeper, rows, rules, plan), [keeper, rows, rules, plan]);
  const fields = rows.flatMap(({ accountId }) =>
    unfolded.includes(factorField(accountId)) ? [accountId, factorField(accountId)] : [accountId],
  );
  const note = useDraft(keeper, (draft) => noteOf(draft, plan));
  const firstHeldBack = useSheetFigures(reader, ({ entries }) =>
    entries.findIndex((entry) => isHeldBack(entry, plan)),
  );

  const rowOf = (id: string): SheetRow | undefined =>
    rows.find((row) => row.accountId === accountOfField(id));
  const keypad = useKeypad({
    fields,
    read(id) {
      const row = rowOf(id);
      return row ? rowField(row, id, reader.read().typed[row.accountId], rules) : { rules, text: '' };
    },
    write(id, text) {
      const row = rowOf(id);
      if (row)
        keeper.edit((kept) =>
          withTyped(kept, plan, row, id === row.accountId ? { text } : { factorText: text }),
        );
    },
    onLeave: keeper.flush,
    onNext: keeper.pass,
  });
  const unfold = useCallback(
    (id: string) => {
      setUnfolded((ids) => [...ids, id]);
      keypad.enter(id);
      // A second tap would put a caret in the new field.
      guard.raise('finger');
    },
    [keypad, guard],
  );

  function refusalOf({ entries, isEmpty }: SheetFigures): string | null {
    const dateError = !plan.isCorrection && snapshotDateError(plan.date, plan.today);
    if (dateError) return t(`dateErrors.${dateError}`);
    if (entries.some(({ error }) => error) || noteTooLong(note)) return t('confirm.fixErrors');
    return isEmpty ? t('confirm.needsLine') : null;
  }
  const refusal = useSheetFigures(reader, (figures) => wasRefused && refusalOf(figures));

  function save(): void {
    const figures = reader.read();
    const invalid = figures.entries.find(({ error }) => error);
    const isRefused = refusalOf(figures) !== null;
    setRefused(isRefused);
    if (invalid) keypad.enter(fieldToFix(invalid));
    else if (noteTooLong(note)) noteInput.current?.focus();
    else if (!isRefused) props.onSave(sendsHeldBack);
  }

  return (
    <>
      <FormScroll>
        {resumed.drops.length > 0 && <DroppedNotice drops={resumed.drops} plan={plan} />}
        <SheetDate {...{ reader, sendsHeldBack }} />
        <BalanceRows
          {...{ rows, keypad, addedId }}
          renderRow={({ accountId, kind }, index) => [
            kind !== rows[index - 1]?.kind && <SheetHeading key={kind} kind={kind} reader={reader} />,
            <BalanceRow
              key={accountId}
              {...{ reader, index, keypad }}
              onUnfold={unfolded.includes(factorField(accountId)) ? undefined : unfold}
              wasSaveTried={wasRefused}
              isJustAdded={accountId === addedId}
            />,
            // Below the row, where its coming cannot move the field in use.
            index === firstHeldBack && (
              <SendToDashboard
                key="send"
                {...{ reader, sendsHeldBack }}
                onChange={(sends) => setSentDate(sends ? plan.date : null)}
              />
            ),
          ]}
        />
        <View className="-mt-2 flex-row flex-wrap justify-center gap-2">
          <Button
            small
            look="soft"
            label={t('dashboard.addAccount')}
            onPress={() => {
              keypad.leave();
              addAccount();
            }}
            testID="snapshot-add-account"
          />
          {rows.length < allowed.length && (
            <Button
              small
              look="link"
              label={t(plan.source === 'saved' ? 'confirm.addMissing' : 'confirm.addArchived')}
              onPress={() => setShowsExtra(true)}
            />
          )}
        </View>
        <NoteField
          ref={noteInput}
          value={note}
          onChange={(text) => keeper.edit((kept) => withNote(kept, plan, text))}
          testID="snapshot-note"
        />
        <SideTotals keypad={keypad} reader={reader} />
      </FormScroll>
      <SheetFooter
        {...{ keypad, fields, reader }}
        error={refusal || failureText(props.outcome)}
        busy={props.busy}
        onSave={save}
      />
    </>
  );
}
