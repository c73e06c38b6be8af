import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useFormat } from '@/components/Format';
import { usePad } from '@/components/keypad/pad';
import { NoteField } from '@/components/NoteField';
import { Button } from '@/components/ui/Button';
import { FormScroll } from '@/components/ui/FormScroll';
import { View } from '@/components/ui/host';
import { Info } from '@/components/ui/icons';
import { useHasShown } from '@/components/ui/Later';
import { Notice } from '@/components/ui/Notice';
import { useTapGuard } from '@/components/ui/Shield';
import { useWords } from '@/components/Words';
import { snapshotDateError } from '@/domain/day';
import { accountOfField, factorField, withNote, withTyped } from '@/domain/draft';
import type { Money } from '@/domain/money';
import type { SheetRow } from '@/domain/sheetRows';
import { fieldOf, fieldToFix, rowsFor, type Occasion } from '@/domain/snapshotForm';
import { noteTooLong } from '@/domain/text';
import { useHeld } from '@/hooks/useHeld';
import type { Outcome } from '@/store/core';

import { BalanceRow } from './BalanceRow';
import { SheetDate } from './SheetDate';
import { SheetFooter, SideTotals } from './SheetFooter';
import { SheetHeading } from './SheetHeading';
import { useDraft, type DraftKeeper } from './useDraft';
import { createReader, useReading, type SheetReading } from './useReading';
import { failureText } from '../feedback';
import { useOvertaken } from './useSheetRows';
import { useNavigator } from '../navigation/routes';

/** Drawn with the sheet. The rest follow after its first frame, or as soon as Next needs them. */
const FIRST_ROWS = 8;

interface SnapshotFormProps {
  rows: readonly SheetRow[];
  base: string;
  keeper: DraftKeeper;
  occasion: Occasion;
  busy: boolean;
  outcome?: Outcome;
  onSave(netWorth: Money): void;
}

export function SnapshotForm(props: SnapshotFormProps): ReactElement {
  const { keeper, occasion } = props;
  const savedNote = occasion.correction?.note ?? '';
  const t = useWords();
  const { rules } = useFormat();
  const navigator = useNavigator();
  const guard = useTapGuard();
  const dropped = useOvertaken(keeper, props.rows, savedNote);
  const [firstDraft] = useState(keeper.state.getState);
  const [showsExtra, setShowsExtra] = useState(() =>
    props.rows.some((row) => row.isExtra && row.accountId in firstDraft.stamps),
  );
  /** A row's units or share get a field only on request. */
  const [unfolded, setUnfolded] = useState(() => Object.keys(firstDraft.typed));
  const [wasRefused, setRefused] = useState(false);
  const noteInput = useRef<TextInput>(null);

  const allowed = useMemo(() => rowsFor(props.rows, occasion), [props.rows, occasion]);
  const rows = useMemo(() => allowed.filter((row) => showsExtra || !row.isExtra), [allowed, showsExtra]);
  const reader = useMemo(() => createReader(keeper, rows, rules, occasion), [keeper, rows, rules, occasion]);
  const fields = rows.flatMap(({ accountId }) =>
    unfolded.includes(factorField(accountId)) ? [accountId, factorField(accountId)] : [accountId],
  );
  const note = useDraft(keeper, (draft) => draft.note ?? savedNote);

  const rowOf = (id: string): SheetRow | undefined =>
    rows.find((row) => row.accountId === accountOfField(id));
  const pad = usePad({
    fields,
    read(id) {
      const row = rowOf(id);
      return row ? fieldOf(row, id, reader.read().typed, rules) : { rules, text: '' };
    },
    write(id, text) {
      const row = rowOf(id);
      if (row) keeper.edit((kept) => withTyped(kept, row, text, id));
    },
    onLeave: keeper.flush,
  });
  const unfold = useCallback(
    (id: string) => {
      setUnfolded((ids) => [...ids, id]);
      pad.enter(id);
      // A second tap would put a caret in the new field.
      guard.raise('finger');
    },
    [pad, guard],
  );
  const hasShown = useHasShown();
  const isNeeded = useStore(
    pad.state,
    ({ inUse }) => hasShown || fields.indexOf(inUse?.id ?? '') >= FIRST_ROWS,
  );
  const drawnCount = useHeld(isNeeded, !isNeeded) || firstDraft.day ? Infinity : FIRST_ROWS;

  function refusalOf({ entries, isEmpty }: SheetReading): string | null {
    const dateError = !occasion.correction && snapshotDateError(occasion.date, occasion.today);
    if (dateError) return t(`dateErrors.${dateError}`);
    if (entries.some(({ error }) => error) || noteTooLong(note)) return t('confirm.fixErrors');
    return isEmpty ? t('confirm.needsLine') : null;
  }
  const refusal = useReading(reader, (reading) => wasRefused && refusalOf(reading));

  function save(): void {
    const reading = reader.read();
    const invalid = reading.entries.find(({ error }) => error);
    const isRefused = refusalOf(reading) !== null;
    setRefused(isRefused);
    if (invalid) pad.enter(fieldToFix(invalid));
    else if (noteTooLong(note)) noteInput.current?.focus();
    else if (!isRefused) props.onSave(reading.totals.netWorth);
  }

  function addAccount(): void {
    pad.leave();
    navigator.push('AccountEditor');
  }

  return (
    <>
      <FormScroll>
        {dropped.length > 0 && (
          <Notice
            glyph={Info}
            tone="caution"
            body={t('draft.overtaken', { names: dropped.join(', ') })}
            testID="draft-dropped"
          />
        )}
        <SheetDate rows={rows} occasion={occasion} base={props.base} keeper={keeper} />
        <View className="-mt-3 web:block">
          {rows
            .slice(0, drawnCount)
            .flatMap(({ accountId, kind }, index) => [
              kind !== rows[index - 1]?.kind && <SheetHeading key={kind} kind={kind} reader={reader} />,
              <BalanceRow
                key={accountId}
                {...{ reader, index, pad }}
                onUnfold={unfolded.includes(factorField(accountId)) ? undefined : unfold}
                insists={wasRefused}
              />,
            ])}
        </View>
        <View className="-mt-2 flex-row flex-wrap justify-center gap-2">
          <Button
            small
            look="soft"
            label={t('dashboard.addAccount')}
            onPress={addAccount}
            testID="snapshot-add-account"
          />
          {rows.length < allowed.length && (
            <Button
              small
              look="link"
              label={t(occasion.correction ? 'confirm.addMissing' : 'confirm.addArchived')}
              onPress={() => setShowsExtra(true)}
            />
          )}
        </View>
        <NoteField
          ref={noteInput}
          value={note}
          onChange={(text) => keeper.edit((kept) => withNote(kept, text, savedNote))}
          testID="snapshot-note"
        />
        <SideTotals pad={pad} reader={reader} />
      </FormScroll>
      <SheetFooter
        {...{ pad, fields, reader }}
        error={refusal || failureText(props.outcome)}
        busy={props.busy}
        onSave={save}
      />
    </>
  );
}
