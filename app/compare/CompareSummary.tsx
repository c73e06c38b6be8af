import type { ReactElement } from 'react';

import { Amount, AmountSentence } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KindColumns, type KindCell } from '@/components/KindColumns';
import { KindMoves } from '@/components/KindMoves';
import { useTranslate } from '@/components/Translation';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import { kindMoves } from '@/domain/comparison';
import { shownKinds, type Kind } from '@/domain/kind';
import { permilleChange } from '@/domain/money';
import type { FullSnapshot, Snapshot } from '@/domain/snapshot';
import { kindTotalsOf, totalsOf } from '@/domain/totals';

import { NewlyListedNote } from '../accounts/NewlyListedNote';

function Kinds({ a, b }: { a: FullSnapshot; b: FullSnapshot }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const [inA, inB] = [kindTotalsOf(a.lines), kindTotalsOf(b.lines)];
  function cellOf(kind: Kind): KindCell {
    const [from = 0n, to = 0n] = [inA[kind], inB[kind]];
    return {
      kind,
      spoken: t('compare.spoken', {
        name: t(`kinds.${kind}`),
        a: format.amount(from),
        b: format.amount(to),
        change: format.signed(to - from),
      }),
      figures: ({ variant, room }) => (
        <>
          <Amount value={from} variant="caption" compact room={room} />
          <Amount value={to} variant={variant} compact room={room} />
          {to !== from && <Amount value={to - from} changeOf="asset" variant="caption" compact room={room} />}
        </>
      ),
    };
  }
  return (
    <>
      <View className="mx-2.5 my-2 h-px bg-line" />
      <KindColumns
        cells={shownKinds('asset', (kind) => Boolean(inA[kind] || inB[kind])).map(cellOf)}
        testIDPrefix="compare-kind"
      />
      <KindMoves
        moves={b.date >= a.date ? kindMoves(a.lines, b.lines) : kindMoves(b.lines, a.lines)}
        className="px-2.5 pt-2"
      />
    </>
  );
}

export function CompareSummary({
  a,
  b,
  full,
}: {
  a: Snapshot;
  b: Snapshot;
  full?: (FullSnapshot | undefined)[];
}): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const permille = permilleChange(a.netWorth, b.netWorth);
  return (
    <Card className="rounded-3xl px-1.5 pb-3">
      <View accessible className="px-2.5" testID="compare-change">
        <Text variant="label">{t('detail.change')}</Text>
        <Amount value={b.netWorth - a.netWorth} changeOf="asset" withCode size={30} />
        <AmountSentence>
          {`${format.amount(a.netWorth)} → ${format.amount(b.netWorth)}${permille === null ? '' : ` (${format.percent(permille)})`}`}
        </AmountSentence>
        {a.date < b.date ? (
          <NewlyListedNote from={a.date} to={b.date} />
        ) : (
          <NewlyListedNote from={b.date} to={a.date} figureOf={(lines) => -totalsOf(lines).netWorth} />
        )}
      </View>
      {full?.[0] && full[1] && <Kinds a={full[0]} b={full[1]} />}
    </Card>
  );
}
