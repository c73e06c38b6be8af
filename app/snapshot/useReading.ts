import type { AmountRules } from '@/domain/amountText';
import type { SnapshotDraft } from '@/domain/draft';
import type { SheetRow } from '@/domain/sheetRows';
import { doubtful, linesOf, readEntry, type Occasion, type SheetEntry } from '@/domain/snapshotForm';
import { kindTotalsOf, totalsOf, type KindTotals, type Totals } from '@/domain/totals';

import { useDraft, type DraftKeeper } from './useDraft';

/** How the whole sheet reads. */
export interface SheetReading {
  typed: SnapshotDraft['typed'];
  entries: readonly SheetEntry[];
  toCheck: readonly SheetEntry[];
  isEmpty: boolean;
  byKind: KindTotals;
  totals: Totals;
}

export interface SheetReader {
  keeper: DraftKeeper;
  occasion: Occasion;
  read(): SheetReading;
}

/** Reads the sheet once for each keystroke, however many parts of it ask. */
export function createReader(
  keeper: DraftKeeper,
  rows: readonly SheetRow[],
  rules: AmountRules,
  occasion: Occasion,
): SheetReader {
  let last: SheetReading | undefined;
  function read(): SheetReading {
    const { typed } = keeper.state.getState();
    if (last?.typed === typed) return last;
    const entries = rows.map((row) => readEntry(row, typed, rules, occasion));
    const lines = linesOf(entries);
    const toCheck = doubtful(entries, occasion);
    last = {
      typed,
      entries,
      toCheck,
      isEmpty: lines.length === 0,
      byKind: kindTotalsOf(lines),
      totals: totalsOf(lines),
    };
    return last;
  }
  return { keeper, occasion, read };
}

export const useReading = <Part>(
  { keeper, read }: SheetReader,
  partOf: (reading: SheetReading) => Part,
): Part => useDraft(keeper, () => partOf(read()));
