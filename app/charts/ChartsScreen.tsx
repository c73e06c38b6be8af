import { useMemo, useState, type ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { RangeChoice } from '@/components/charts/RangeChoice';
import { LockedFeature } from '@/components/Locked';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { usePalette } from '@/components/ui/Display';
import { EmptyState } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { ArrowLeftRight, Camera, ChartLine, ChartPie } from '@/components/ui/icons';
import { PageScroll, TabPage, TabTitle } from '@/components/ui/Page';
import { lastMonths } from '@/domain/period';
import { useAppState, useTimeline } from '@/hooks/useTracker';

import { ChartCards } from './ChartCards';
import { useNavigator } from '../navigation/routes';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';

/** A drawing, not the user's data. */
function LockedPreview(): ReactElement {
  const navigator = useNavigator();
  const palette = usePalette();
  const curve = 'M0 96 L50 82 L100 88 L150 60 L200 52 L250 28 L300 10';
  return (
    <>
      <View aria-hidden className="overflow-hidden rounded-3xl bg-card pt-6">
        <Svg width="100%" height={150} viewBox="0 0 300 110" preserveAspectRatio="none">
          <Path d={`${curve} V110 H0 Z`} fill={palette['accent-wash']} />
          <Path d={curve} fill="none" stroke={palette['accent-soft']} strokeWidth={3} />
        </Svg>
      </View>
      <LockedFeature feature="charts" onUnlock={() => navigator.navigate('Paywall')} />
    </>
  );
}

function Charts(): ReactElement {
  const t = useTranslate();
  const navigator = useNavigator();
  const startSnapshot = useStartSnapshot();
  const all = useTimeline().visible;
  const [months, setMonths] = useState(Infinity);
  const snapshots = useMemo(() => lastMonths(all, months), [all, months]);

  if (all.length < 2) {
    return (
      <EmptyState glyph={ChartLine} title={t('charts.needTwo')} body={t('charts.needTwoBody')}>
        <Button label={t('dashboard.saveSnapshot')} glyph={Camera} onPress={startSnapshot} />
      </EmptyState>
    );
  }
  return (
    <>
      <RangeChoice months={months} onChange={setMonths} />
      <ChartCards snapshots={snapshots} />
      <Button
        look="secondary"
        glyph={ChartPie}
        label={t('mix.open')}
        onPress={() => navigator.navigate('Mix')}
        testID="charts-mix"
      />
      <Button
        look="secondary"
        glyph={ArrowLeftRight}
        label={t('charts.compare')}
        onPress={() => navigator.navigate('Compare')}
        testID="open-compare"
      />
    </>
  );
}

export function ChartsScreen(): ReactElement {
  const t = useTranslate();
  const isUnlocked = useAppState((state) => state.access.charts);
  return (
    <TabPage>
      <PageScroll>
        <TabTitle>{t('tabs.Charts')}</TabTitle>
        {isUnlocked ? <Charts /> : <LockedPreview />}
      </PageScroll>
    </TabPage>
  );
}
