import { useMemo, useState, type ReactElement } from 'react';

import { PointStepper } from '@/components/charts/PointStepper';
import { RangeChoice } from '@/components/charts/RangeChoice';
import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/host';
import { Page, PageScroll } from '@/components/ui/Page';
import { Text, useScreenReaderAnnouncement } from '@/components/ui/Text';
import type { Day } from '@/domain/day';
import { monthsUpTo } from '@/domain/position';
import { useLinesOn } from '@/hooks/useSnapshotLines';
import { usePosition, useTimeline } from '@/hooks/useTracker';

import { LiquidCard } from './LiquidCard';
import { MixChart } from './MixChart';
import { MixColumns } from './MixColumns';
import { TargetCard } from './TargetCard';
import type { ScreenProps } from '../navigation/routes';

export function MixScreen({ navigation }: ScreenProps<'Mix'>): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { visible } = useTimeline();
  const { date: lastDate } = usePosition();
  const [months, setMonths] = useState(Infinity);
  const [chosenDate, setChosenDate] = useState<Day>();
  const period = useMemo(
    () => monthsUpTo({ date: lastDate }, visible as readonly { date: Day }[], months),
    [lastDate, visible, months],
  );
  const found = chosenDate ? period.findIndex(({ date }) => date === chosenDate) : -1;
  const index = found < 0 ? period.length - 1 : found;
  const [since = lastDate, date = lastDate] = [period[0]?.date, period[index]?.date];
  const start = useLinesOn(since);
  useScreenReaderAnnouncement(chosenDate && format.day(date));
  return (
    <Page title={t('breakdown.asset')} onBack={navigation.goBack}>
      <PageScroll>
        {period.length > 1 && <RangeChoice months={months} onChange={setMonths} />}
        <Card className="rounded-3xl px-1.5 pb-3">
          {period.length > 1 && (
            <View className="gap-1 px-2.5 pb-1">
              <MixChart period={period} date={date} onChoose={setChosenDate} />
              <PointStepper
                index={index}
                count={period.length}
                onMove={(to) => setChosenDate(period[to]?.date)}
              >
                <Text variant="heading" className="text-center">
                  {format.day(date)}
                </Text>
              </PointStepper>
            </View>
          )}
          <MixColumns {...{ date, since, start }} />
        </Card>
        <LiquidCard since={since} linesThen={since < lastDate ? start.value : undefined} />
        <TargetCard />
      </PageScroll>
    </Page>
  );
}
