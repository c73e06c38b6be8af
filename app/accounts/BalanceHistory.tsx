import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { LockedHistory } from '@/components/Locked';
import { FigureLine, SectionLabel } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pending } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import type { Account } from '@/domain/account';
import { pairOf } from '@/domain/comparison';
import { onSameSide, worthOf } from '@/domain/kind';
import type { Loaded } from '@/hooks/useLoaded';
import { useTimeline } from '@/hooks/useTracker';

import { PeriodTrend } from './PeriodTrend';
import { FIRST_PAGE, useAccountHistory, usePeriod, type Point } from './useHistory';
import { useNavigator } from '../navigation/routes';

const PAGE = 60;

/** How many rows show, and the way to more. */
export function usePaging(): { shown: number; onMore(): void } {
  const [shown, setShown] = useState(FIRST_PAGE);
  return { shown, onMore: () => setShown(shown + PAGE) };
}

/** Snapshots in a row with the same balance. `before` is the one that it changed from. */
interface Run {
  newest: Point;
  oldest: Point;
  before?: Point;
}

function runsOf(points: readonly Point[], shown: number): Run[] {
  const runs: Run[] = [];
  points.slice(0, shown).forEach((point, index) => {
    const [run, before] = [runs.at(-1), points[index + 1]];
    if (run && worthOf(run.oldest) === worthOf(point)) Object.assign(run, { oldest: point, before });
    else runs.push({ newest: point, oldest: point, before });
  });
  return runs;
}

const Line = memo(function Line({ newest, oldest, before }: Run): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { a, b, side } = pairOf(before, oldest);
  const to = format.day(newest.date);
  return (
    <FigureLine
      label={newest === oldest ? to : t('kindScreen.run', { from: format.day(oldest.date), to })}
      testID="balance-at-snapshot"
    >
      <Amount value={newest.balance} variant="control" />
      {before && a !== b && <Amount value={b - a} changeOf={side} variant="caption" />}
    </FigureLine>
  );
});

interface BalanceHistoryProps extends ReturnType<typeof usePaging> {
  title: string;
  /** One more than are shown, if there are more. */
  loaded: Loaded<readonly Point[]>;
}

/** A balance at each snapshot that the tier may see, newest first. */
export function BalanceHistory({ title, loaded, shown, onMore }: BalanceHistoryProps): ReactNode {
  const t = useTranslate();
  const navigator = useNavigator();
  const { visible, lockedCount } = useTimeline();
  const points = loaded.value;
  if (visible.length === 0 || (points?.length === 0 && lockedCount === 0)) return null;
  return (
    <View className="gap-1">
      <SectionLabel>{title}</SectionLabel>
      {!points && <Pending {...loaded} />}
      {points?.[0] && (
        <Card className="mb-2 py-2">
          {runsOf(points, shown).map((run) => (
            <Line key={run.newest.date} {...run} />
          ))}
          {points.length > shown && <Button small look="link" label={t('showOlder')} onPress={onMore} />}
        </Card>
      )}
      {lockedCount > 0 && (
        <LockedHistory count={lockedCount} onUnlock={() => navigator.navigate('Paywall')} />
      )}
    </View>
  );
}

export const AccountHistory = memo(function AccountHistory({ account }: { account: Account }): ReactElement {
  const t = useTranslate();
  const history = useAccountHistory(account.id);
  const onItsSide = useMemo(
    () => history.value?.filter((point) => onSameSide(point, account)),
    [history.value, account],
  );
  const period = usePeriod(onItsSide, account);
  return (
    <>
      {period.length > 1 && (
        <Card className="rounded-3xl">
          <PeriodTrend title={account.name} period={period} />
        </Card>
      )}
      <BalanceHistory title={t('account.history')} loaded={history} {...usePaging()} />
    </>
  );
});
