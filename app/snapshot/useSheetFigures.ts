import type { AmountRules } from '@/domain/amountText';
import type { SnapshotDraft } from '@/domain/draft';
import { entriesToCheck, linesOf, readEntry, type SheetEntry } from '@/domain/sheetEntries';
import type { SheetPlan } from '@/domain/sheetPlan';
import type { SheetRow } from '@/domain/sheetRows';
import { kindTotalsOf, totalsOf, type KindTotals, type Totals } from '@/domain/totals';

import { useDraft, type DraftKeeper } from './useDraft';

/** It stays the same object until it changes, so other rows' keystrokes cost its row nothing. */
export interface CheckedEntry extends SheetEntry {
  needsCheck: boolean;
}

export interface SheetFigures {
  typed: SnapshotDraft['rows'];
  entries: readonly CheckedEntry[];
  toCheck: readonly CheckedEntry[];
  isEmpty: boolean;
  byKind: KindTotals;
  totals: Totals;
}

export interface SheetReader {
  keeper: DraftKeeper;
  plan: SheetPlan;
  read(): SheetFigures;
}

/** Reads the sheet once for each keystroke, however many parts of it ask. */
export function createReader(
  keeper: DraftKeeper,
  rows: readonly SheetRow[],
  rules: AmountRules,
  plan: SheetPlan,
): SheetReader {
  let last: SheetFigures | undefined;
  function read(): SheetFigures {
    const typed = keeper.state.getState().rows;
    if (last?.typed === typed) return last;
    const plain = rows.map((row, index): CheckedEntry => {
      const before = last?.entries[index];
      if (before && before.typed === typed[row.accountId]) return before;
      return { ...readEntry(row, typed[row.accountId], rules, plan), needsCheck: false };
    });
    const doubts = new Set(entriesToCheck(plain));
    const entries = plain.map((entry) =>
      entry.needsCheck === doubts.has(entry) ? entry : { ...entry, needsCheck: doubts.has(entry) },
    );
    const lines = linesOf(entries);
    last = {
      typed,
      entries,
      toCheck: entries.filter(({ needsCheck }) => needsCheck),
      isEmpty: lines.length === 0,
      byKind: kindTotalsOf(lines),
      totals: totalsOf(lines),
    };
    return last;
  }
  return { keeper, plan, read };
}

export const useSheetFigures = <Part>(
  { keeper, read }: SheetReader,
  partOf: (figures: SheetFigures) => Part,
): Part => useDraft(keeper, () => partOf(read()));
