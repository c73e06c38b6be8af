import type { ReactElement, ReactNode } from 'react';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KindTile } from '@/components/kinds';
import { FigureLine } from '@/components/Row';
import { Bar } from '@/components/ui/Bar';
import { Card } from '@/components/ui/Card';
import { usePageWidth } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/components/Words';
import { KINDS_OF, sideOf, type Kind } from '@/domain/kind';
import { shares } from '@/domain/money';
import { isAboutAYearAgo } from '@/domain/period';
import type { KindTotals } from '@/domain/totals';
import { useLive } from '@/hooks/useLive';
import { useAppState } from '@/hooks/useTracker';

import { PeriodTrend } from './PeriodTrend';
import { usePeriod, type KindPoint } from './useHistory';

/** The card's padding, the tile and the gap. */
const TILE_INSET = 92;

/** A kind's total, its share of its side now and then, and its last twelve months. */
export function KindSummary({ kind, history }: { kind: Kind; history?: readonly KindPoint[] }): ReactElement {
  const t = useWords();
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const { byKind } = useLive();
  const balance = byKind[kind] ?? 0n;
  const period = usePeriod(history, { kind, balance });
  const kinds = KINDS_OF[sideOf(kind)];
  const shareIn = (totals: KindTotals): string =>
    format.share(
      shares(kinds.map((each) => totals[each] ?? 0n))[kinds.indexOf(kind)] ?? 0,
      totals[kind] ?? 0n,
    );
  const base = history?.find(({ date }) => date === period[0]?.date && date < today);
  const then =
    base &&
    t(isAboutAYearAgo(base.date, today) ? 'kindScreen.yearAgo' : 'kindScreen.shareOn', {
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
    </Card>
  );
}

/** What is left of the real estate after the mortgages. */
export function Equity(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { real_estate: value = 0n, mortgage = 0n } = useLive().byKind;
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
