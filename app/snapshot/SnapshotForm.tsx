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
import { useWords } from '@/components/Words';
import { snapshotDateError } from '@/domain/day';
import { accountOfField, factorField, withNote, withTyped, type SnapshotDraft } from '@/domain/draft';
import type { Money } from '@/domain/money';
import type { SheetRow } from '@/domain/sheetRows';
import {
  doubtful,
  fieldOf,
  fieldToFix,
  linesOf,
  readEntry,
  rowsFor,
  type Occasion,
} from '@/domain/snapshotForm';
import { noteTooLong } from '@/domain/text';
import { kindTotalsOf, totalsOf } from '@/domain/totals';

import { BalanceRow } from './BalanceRow';
import { SheetDate } from './SheetDate';
import { SheetFooter, SideTotals } from './SheetFooter';
import { SheetHeading } from './SheetHeading';
import type { DraftKeeper } from './useDraft';
import { useOvertaken } from './useSheetRows';
import { useNavigator } from '../navigation/routes';

/** Drawn with the sheet. The rest follow at once, below the fold, and before Next can need them. */
const FIRST_ROWS = 8;

interface SnapshotFormProps {
  rows: readonly SheetRow[];
  draft: SnapshotDraft;
  keeper: DraftKeeper;
  occasion: Occasion;
  busy: boolean;
  hasFailed: boolean;
  onSave(netWorth: Money): void;
}

export function SnapshotForm(props: SnapshotFormProps): ReactElement {
  const { draft, keeper, occasion } = props;
  const savedNote = occasion.correction?.note ?? '';
  const t = useWords();
  const { rules } = useFormat();
  const navigator = useNavigator();
  const dropped = useOvertaken(draft, keeper, props.rows, savedNote);
  const [showsExtra, setShowsExtra] = useState(() =>
    props.rows.some((row) => row.isExtra && row.accountId in draft.stamps),
  );
  /** A row's units or share get a field only on request. */
  const [unfolded, setUnfolded] = useState(() => Object.keys(draft.typed));
  const [wasRefused, setRefused] = useState(false);
  const noteInput = useRef<TextInput>(null);

  const allowed = useMemo(() => rowsFor(props.rows, occasion), [props.rows, occasion]);
  const rows = useMemo(() => allowed.filter((row) => showsExtra || !row.isExtra), [allowed, showsExtra]);
  const fields = rows.flatMap(({ accountId }) =>
    unfolded.includes(factorField(accountId)) ? [accountId, factorField(accountId)] : [accountId],
  );
  const entries = rows.map((row) => readEntry(row, draft.typed, rules, occasion));
  const toCheck = doubtful(entries, occasion);
  const lines = linesOf(entries);
  const [byKind, totals] = [kindTotalsOf(lines), totalsOf(lines)];
  const note = draft.note ?? savedNote;

  const rowOf = (id: string): SheetRow | undefined =>
    rows.find((row) => row.accountId === accountOfField(id));
  const pad = usePad({
    fields,
    read(id) {
      const row = rowOf(id);
      return row ? fieldOf(row, id, draft.typed, rules) : { rules, text: '' };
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
    },
    [pad],
  );
  const isInUse = useStore(pad.state, ({ inUse }) => inUse !== null);
  const drawnCount = useHasShown() || isInUse || draft.day ? Infinity : FIRST_ROWS;

  const invalid = entries.find((entry) => entry.error);
  function refusal(): string | null {
    const dateError = !occasion.correction && snapshotDateError(occasion.date, occasion.today);
    if (dateError) return t(`dateErrors.${dateError}`);
    if (invalid || noteTooLong(note)) return t('confirm.fixErrors');
    return lines.length === 0 ? t('confirm.needsLine') : null;
  }

  function save(): void {
    setRefused(refusal() !== null);
    if (invalid) pad.enter(fieldToFix(invalid));
    else if (noteTooLong(note)) noteInput.current?.focus();
    else if (!refusal()) props.onSave(totals.netWorth);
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
        <SheetDate rows={rows} occasion={occasion} base={draft.base} keeper={keeper} />
        <View className="-mt-3">
          {entries.slice(0, drawnCount).flatMap((entry, index) => {
            const { accountId, kind } = entry.row;
            return [
              kind !== rows[index - 1]?.kind && (
                <SheetHeading key={kind} kind={kind} total={byKind[kind] ?? 0n} />
              ),
              <BalanceRow
                key={accountId}
                {...entry}
                {...{ pad, occasion }}
                typed={draft.typed[accountId]}
                typedFactor={draft.typed[factorField(accountId)]}
                onUnfold={unfolded.includes(factorField(accountId)) ? undefined : unfold}
                isDoubtful={toCheck.includes(entry)}
                insists={wasRefused && entry.error !== undefined}
              />,
            ];
          })}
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
        <SideTotals pad={pad} totals={totals} />
      </FormScroll>
      <SheetFooter
        {...{ pad, fields, entries, toCheck, totals, occasion }}
        error={(wasRefused && refusal()) || (props.hasFailed ? t('saveFailed') : null)}
        busy={props.busy}
        onSave={save}
      />
    </>
  );
}
