import { memo, type ReactElement } from 'react';

import { Amount, AmountSentence, toneOf } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { Spread } from '@/components/ui/Card';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/components/Words';
import type { Pair } from '@/domain/comparison';
import { permilleChange } from '@/domain/money';
import { cn } from '@/utils/cn';

interface CompareRowProps extends Pair {
  name: string;
  changedSide?: boolean;
}

/** Two lines in place of five columns, which a narrow phone cannot hold. */
export const CompareRow = memo(function CompareRow({
  name,
  a,
  b,
  side,
  changedSide,
}: CompareRowProps): ReactElement {
  const t = useWords();
  const format = useFormat();
  const permille = permilleChange(a, b);
  return (
    <View accessible className="mb-1.5 gap-0.5 rounded-2xl bg-card px-4 py-2.5" testID="compare-row">
      <Spread>
        <Text variant="item" className="shrink">
          {name}
        </Text>
        <Amount value={b - a} changeOf={side} className="ml-auto" />
      </Spread>
      <Spread>
        <AmountSentence className="shrink">{`${format.amount(a)} → ${format.amount(b)}`}</AmountSentence>
        <Text className={cn('ml-auto', toneOf(b - a, side))}>
          {permille === null ? t('noFigure') : format.percent(permille)}
        </Text>
      </Spread>
      {changedSide && (
        <Text variant="caption" className="text-caution">
          {t('compare.changedSide')}
        </Text>
      )}
    </View>
  );
});
