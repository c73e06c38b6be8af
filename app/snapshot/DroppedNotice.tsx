import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Info } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import type { ResumedDraft } from '@/domain/sheetDraft';
import { readEntry } from '@/domain/sheetEntries';
import type { SheetPlan } from '@/domain/sheetPlan';

/** Shows what was dropped from the draft, so that it can be typed again. */
export function DroppedNotice({
  drops,
  plan,
}: {
  drops: readonly ResumedDraft[];
  plan: SheetPlan;
}): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const items = drops.flatMap(({ droppedRows, droppedNote }) => [
    ...droppedRows.map(({ row, typed }) => {
      const { amount, factor } = readEntry(row, typed, format.rules, plan);
      if (amount === undefined) return row.accountName;
      return `${row.accountName} (${factor ? format.factor(factor) : format.amount(amount)})`;
    }),
    ...(droppedNote === null ? [] : [t('draft.note', { note: droppedNote })]),
  ]);
  return (
    <Notice
      glyph={Info}
      tone="caution"
      body={t('draft.dropped', { items: items.join(', ') })}
      testID="draft-dropped"
    />
  );
}
