import type { ReactNode } from 'react';

import type { KindMove } from '@/domain/comparison';

import { AmountSentence } from './Amount';
import { useFormat } from './Format';
import { useTranslate } from './Translation';

/** Says why one kind fell and another rose, where an account changed from the one to the other. */
export function KindMoves({
  moves,
  className,
}: {
  moves: readonly KindMove[];
  className?: string;
}): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  return moves.map(({ accountId, name, from, to, balance }) => (
    <AmountSentence key={accountId} variant="caption" className={className} testID="kind-move">
      {t('breakdown.kindMove', {
        name,
        from: t(`kinds.${from}`),
        to: t(`kinds.${to}`),
        amount: format.amount(balance),
      })}
    </AmountSentence>
  ));
}
