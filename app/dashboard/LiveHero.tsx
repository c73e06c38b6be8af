import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { Hero } from '@/components/Hero';
import { useTranslate } from '@/components/Translation';
import { Text } from '@/components/ui/Text';
import { holdSame } from '@/domain/position';
import { useAppState, usePosition } from '@/hooks/useTracker';

import { NewlyListedNote } from '../accounts/NewlyListedNote';

/** The change since the last snapshot or, while nothing differs from it, the change that led up to it. */
export function LiveHero(): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const { totals, lines, last, isAtRest, baseline } = usePosition();
  const date = last && format.recentDay(last.date, today);
  if (!date || !baseline || holdSame(baseline.lines, lines))
    return (
      <Hero
        totals={totals}
        caption={(className) => (
          <Text variant="caption" className={className} testID="snapshot-change">
            {date ? t('dashboard.unchanged', { date }) : t('dashboard.noSnapshots')}
          </Text>
        )}
      />
    );
  const figures = {
    change: format.change(baseline.netWorth, totals.netWorth),
    from: format.recentDay(baseline.date, today),
    date,
  };
  const pill = isAtRest
    ? { text: t('dashboard.between', figures), testID: 'previous-change', boxTestID: 'snapshot-change' }
    : { text: t('dashboard.since', figures), testID: 'snapshot-change' };
  return (
    <Hero
      totals={totals}
      pill={{ ...pill, change: totals.netWorth - baseline.netWorth }}
      caption={(className) => (
        <NewlyListedNote from={baseline.date} className={className} testID="newly-listed" />
      )}
    />
  );
}
