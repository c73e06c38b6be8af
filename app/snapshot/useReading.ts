import type { AmountRules } from '@/domain/amountText';
import { factorField, type SnapshotDraft } from '@/domain/draft';
import type { SheetRow } from '@/domain/sheetRows';
import { doubtful, linesOf, readEntry, type Occasion, type SheetEntry } from '@/domain/snapshotForm';
import { kindTotalsOf, totalsOf, type KindTotals, type Totals } from '@/domain/totals';

import { useDraft, type DraftKeeper } from './useDraft';

/** How a row reads. It stays the same object until that changes, so other rows' keystrokes cost it nothing. */
export interface RowReading extends SheetEntry {
  typed?: string;
  typedFactor?: string;
  isDoubtful: boolean;
}

/** How the whole sheet reads. */
export interface SheetReading {
  typed: SnapshotDraft['typed'];
  entries: readonly RowReading[];
  toCheck: readonly RowReading[];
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
    const plain = rows.map((row, index): RowReading => {
      const own = { typed: typed[row.accountId], typedFactor: typed[factorField(row.accountId)] };
      const before = last?.entries[index];
      if (before && before.typed === own.typed && before.typedFactor === own.typedFactor) return before;
      return { ...readEntry(row, typed, rules, occasion), ...own, isDoubtful: false };
    });
    const doubts = new Set(doubtful(plain, occasion));
    const entries = plain.map((entry) =>
      entry.isDoubtful === doubts.has(entry) ? entry : { ...entry, isDoubtful: doubts.has(entry) },
    );
    const lines = linesOf(entries);
    last = {
      typed,
      entries,
      toCheck: entries.filter(({ isDoubtful }) => isDoubtful),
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
