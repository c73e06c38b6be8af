import type { ReactNode } from 'react';

import { AmountSentence } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import type { Money } from '@/domain/money';
import type { DateRange } from '@/domain/newlyListed';
import type { SnapshotLine } from '@/domain/snapshot';
import { totalsOf } from '@/domain/totals';
import { useNewlyListed } from '@/hooks/useNewlyListed';

interface NewlyListedNoteProps extends DateRange {
  /** The figure whose change it explains, if that is not net worth. */
  figureOf?(lines: readonly SnapshotLine[]): Money;
  className?: string;
  testID?: string;
}

/** Stands under a change, and names the part of it that the user already had. */
export function NewlyListedNote({ from, to, figureOf, ...props }: NewlyListedNoteProps): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const lines = useNewlyListed({ from, to }) ?? [];
  const amount = figureOf ? figureOf(lines) : totalsOf(lines).netWorth;
  if (amount === 0n) return null;
  return (
    <AmountSentence variant="caption" {...props}>
      {t('dashboard.includesNewlyListed', { amount: format.signed(amount) })}
    </AmountSentence>
  );
}
