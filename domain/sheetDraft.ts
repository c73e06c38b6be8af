// How a draft and the rows of Snapshot Confirm meet: what typing records, and what becomes of it later.
import type { Account } from './account';
import type { AmountRules } from './amountText';
import type { SnapshotDraft, TypedRow } from './draft';
import { factorFromJson, factorToJson } from './factor';
import { groupByKind, onSameSide, worthOf } from './kind';
import { isRetypedSince, rowField } from './sheetEntries';
import type { SheetPlan } from './sheetPlan';
import type { SheetRow } from './sheetRows';

type Texts = Pick<TypedRow, 'text' | 'factorText'>;

function startOf(row: SheetRow, { date }: SheetPlan): TypedRow {
  const { accountName, kind, factor, account, savedLine } = row;
  const given = [savedLine, account?.balanceAsOf === date ? account : undefined];
  return {
    accountName,
    kind,
    factor: factor ? factorToJson(factor) : undefined,
    givenForDate: given.flatMap((holding) => (holding ? String(worthOf(holding)) : [])),
  };
}

export function withTyped(draft: SnapshotDraft, plan: SheetPlan, row: SheetRow, texts: Texts): SnapshotDraft {
  const { accountId, account } = row;
  const liveBalance = account && String(account.balance);
  const typed = { ...draft.rows[accountId], ...startOf(row, plan), liveBalance, ...texts };
  return { ...draft, rows: { ...draft.rows, [accountId]: typed }, startedUnder: plan.choice };
}

/** An account added from the sheet counts as typed there, so it is in the snapshot whatever the rows start from. */
export function withAdded(
  draft: SnapshotDraft,
  plan: SheetPlan,
  account: Account,
  rules: AmountRules,
): SnapshotDraft {
  const { id, name, kind, balance, balanceAsOf, factor } = account;
  const row = {
    accountId: id,
    accountName: name,
    kind,
    account,
    factor,
    start: { balance, day: balanceAsOf },
    isExtra: false,
  };
  const texts = { text: rowField(row, id, undefined, rules).text, addedFor: balanceAsOf };
  return withTyped(draft, plan, row, texts);
}

export function withNote(draft: SnapshotDraft, plan: SheetPlan, note: string): SnapshotDraft {
  const noteFrom = plan.saved?.note ?? '';
  return { ...draft, note: note === noteFrom ? null : note, noteFrom, startedUnder: plan.choice };
}

export const noteOf = (draft: SnapshotDraft, plan: SheetPlan): string => draft.note ?? plan.saved?.note ?? '';

/** A row as it was when it was typed in, so that what was typed keeps its meaning. */
function asTyped(row: SheetRow, typed: TypedRow, hasNewChoice: boolean): SheetRow {
  const followsChoice = hasNewChoice && row.factor?.mode === typed.factor?.mode;
  return {
    ...row,
    kind: isRetypedSince(row, typed) && !onSameSide(row, typed) ? typed.kind : row.kind,
    factor: followsChoice ? row.factor : typed.factor ? factorFromJson(typed.factor) : null,
    isExtra: false,
  };
}

export interface ResumedDraft {
  /** In the order that the sheet lists them. */
  rows: SheetRow[];
  /** The same object, if nothing in it had to change. */
  draft: SnapshotDraft;
  /** Their accounts have since been given another balance for the same date. */
  droppedRows: { row: SheetRow; typed: TypedRow }[];
  /** The snapshot has since been given another. */
  droppedNote: string | null;
}

/** Lays a draft over the rows as they start now, after the date, the source or the stored data has changed. */
export function resumeDraft(
  draft: SnapshotDraft,
  plan: SheetPlan,
  starting: readonly SheetRow[],
): ResumedDraft {
  const hasNewChoice = draft.startedUnder !== plan.choice;
  const rows = new Map(starting.map((row) => [row.accountId, row]));
  const kept: SnapshotDraft['rows'] = {};
  const droppedRows: ResumedDraft['droppedRows'] = [];

  for (const [accountId, typed] of Object.entries(draft.rows)) {
    const { accountName, kind } = typed;
    const deleted = { accountId, accountName, kind, start: null, factor: null, isExtra: false };
    const row = asTyped(rows.get(accountId) ?? deleted, typed, hasNewChoice);
    const start = startOf(row, plan);
    if (hasNewChoice || start.givenForDate.every((worth) => typed.givenForDate.includes(worth))) {
      rows.set(accountId, row);
      kept[accountId] = { ...typed, ...start };
    } else droppedRows.push({ row, typed });
  }

  const noteFrom = plan.saved?.note ?? '';
  const droppedNote = hasNewChoice || draft.noteFrom === noteFrom ? null : draft.note;
  const holdsTyping = Object.keys(draft.rows).length > 0 || draft.note !== null;
  const hasChanged = (hasNewChoice && holdsTyping) || droppedRows.length > 0 || droppedNote !== null;
  const note = droppedNote === null ? draft.note : null;
  return {
    rows: groupByKind([...rows.values()]).flatMap((group) => group.items),
    draft: hasChanged ? { ...draft, rows: kept, note, noteFrom, startedUnder: plan.choice } : draft,
    droppedRows,
    droppedNote,
  };
}
