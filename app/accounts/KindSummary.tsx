import type { ReactElement, ReactNode } from 'react';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KindMoves } from '@/components/KindMoves';
import { KindTile } from '@/components/kinds';
import { FigureLine } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Bar } from '@/components/ui/Bar';
import { Card } from '@/components/ui/Card';
import { usePageWidth } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import { kindMoves } from '@/domain/comparison';
import type { Day } from '@/domain/day';
import { sideOf, type Kind } from '@/domain/kind';
import { shares } from '@/domain/money';
import { isAboutAYearBefore } from '@/domain/period';
import { snapshotOn } from '@/domain/timeline';
import { kindTotalsOf, sharesOf, type KindTotals } from '@/domain/totals';
import { useSnapshotPair } from '@/hooks/useSnapshotLines';
import { useAppState, usePosition, useTimeline } from '@/hooks/useTracker';

import { NewlyListedNote } from './NewlyListedNote';
import { PeriodTrend } from './PeriodTrend';
import { usePeriod, type KindPoint } from './useHistory';

/** The card's padding, the tile and the gap. */
const TILE_INSET = 92;

/** The accounts that have come from another kind or gone to one, since that day or since the last change shown. */
function MovedSince({ kind, date }: { kind: Kind; date: Day }): ReactElement {
  const { lines, baseline } = usePosition();
  const [start] = useSnapshotPair(snapshotOn(useTimeline().visible, date)).value ?? [];
  const moves = [start, baseline]
    .flatMap((before) => kindMoves(before?.lines ?? [], lines))
    .filter(({ from, to }) => from === kind || to === kind);
  return <KindMoves moves={[...new Map(moves.map((move) => [move.accountId, move])).values()]} />;
}

/** A kind's total, its share of its side now and then, and its last twelve months. */
export function KindSummary({ kind, history }: { kind: Kind; history?: readonly KindPoint[] }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const { byKind } = usePosition();
  const balance = byKind[kind] ?? 0n;
  const period = usePeriod(history, { kind, balance });
  const shareIn = (totals: KindTotals): string =>
    format.share(sharesOf(sideOf(kind), totals)[kind] ?? 0, totals[kind] ?? 0n);
  const base = history?.find(({ date }) => period.length > 1 && date === period[0]?.date);
  const then =
    base &&
    t(isAboutAYearBefore(base.date, today) ? 'kindScreen.yearAgo' : 'kindScreen.shareOn', {
      share: shareIn(base.byKind),
      date: format.day(base.date),
    });
  return (
    <Card className="gap-3 rounded-3xl">
      <View className="flex-row items-center gap-3">
        <KindTile kind={kind} size={48} />
        <View className="flex-1">
          <Amount value={balance} withCode size={30} room={usePageWidth() - TILE_INSET} testID="kind-total" />
          <Text testID="kind-share">
            {t(`breakdown.shareOf.${sideOf(kind)}`, { share: shareIn(byKind) })}
            {then && ` · ${then}`}
          </Text>
        </View>
      </View>
      <PeriodTrend title={t(`kinds.${kind}`)} period={period} />
      {base && (
        <NewlyListedNote
          from={base.date}
          figureOf={(lines) => kindTotalsOf(lines)[kind] ?? 0n}
          className="-mt-3 text-right"
        />
      )}
      {base && <MovedSince kind={kind} date={base.date} />}
    </Card>
  );
}

/** What is left of the real estate after the mortgages. */
export function Equity(): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { real_estate: value = 0n, mortgage = 0n } = usePosition().byKind;
  if (mortgage === 0n) return null;
  const equity = value - mortgage;
  const [percent = 0] = equity > 0n ? shares([equity, mortgage]) : [];
  return (
    <Card className="gap-1 rounded-3xl" testID="equity">
      <FigureLine label={t('kindScreen.lessMortgages')}>
        <Amount value={-mortgage} variant="control" className="text-ink" />
      </FigureLine>
      <FigureLine label={t('kindScreen.equity')} strong>
        <Amount value={equity} />
      </FigureLine>
      <Bar percent={percent} />
      <Text variant="caption" className="pt-1">
        {equity < 0n
          ? t('kindScreen.underWater')
          : t('kindScreen.outright', { share: format.share(Math.min(percent, 99), equity) })}
      </Text>
    </Card>
  );
}
