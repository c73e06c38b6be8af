import { memo, type ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { Trend } from '@/components/charts/Trend';
import { useFormat } from '@/components/Format';
import { SectionLabel } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { useShouldStack, usePageWidth } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { ChevronRight } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { permilleChange } from '@/domain/money';
import type { Snapshot } from '@/domain/snapshot';
import { useAppState } from '@/hooks/useTracker';

import { NewlyListedNote } from '../accounts/NewlyListedNote';
import { useNavigator } from '../navigation/routes';

/** The card's padding, its arrow and the gaps. */
const CARD_INSET = 72;

interface YearHeadingProps {
  year: string;
  /** Oldest first, from the snapshot that the year is measured from. */
  period: readonly Snapshot[];
}

/** A year's result, which leads to Compare on its two dates. Without two snapshots it is a plain heading. */
export const YearHeading = memo(function YearHeading({ year, period }: YearHeadingProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const navigator = useNavigator();
  const access = useAppState((state) => state.access);
  const shouldStack = useShouldStack();
  const pageWidth = usePageWidth();
  const [first, last] = [period[0], period.at(-1)];
  if (!first || !last || first === last) return <SectionLabel>{year}</SectionLabel>;

  const trendWidth = access.charts && !shouldStack ? Math.round(pageWidth * 0.3) : 0;
  const permille = permilleChange(first.netWorth, last.netWorth);
  const since = { change: permille === null ? '' : format.percent(permille), date: format.day(first.date) };
  return (
    <Touchable
      onPress={() =>
        access.compare
          ? navigator.navigate('Compare', { snapshotId: last.id, earlierId: first.id })
          : navigator.navigate('Paywall')
      }
      className="my-2 flex-row items-center gap-2 rounded-3xl bg-accent-wash p-4"
      testID="history-year"
    >
      <View className="flex-1">
        <Text variant="label" className="text-accent-ink">
          {year}
        </Text>
        <Amount
          value={last.netWorth - first.netWorth}
          changeOf="asset"
          size={24}
          room={pageWidth - CARD_INSET - trendWidth}
        />
        <Text variant="caption" className="text-body">
          {t('dashboard.since', since).trim()}
        </Text>
        <NewlyListedNote from={first.date} to={last.date} className="text-body" />
      </View>
      {trendWidth > 0 && (
        <Trend
          title={t('netWorth')}
          points={period.map(({ date, netWorth }) => ({ date, value: netWorth }))}
          width={trendWidth}
          height={52}
        />
      )}
      <Icon glyph={ChevronRight} color="muted" />
    </Touchable>
  );
});
