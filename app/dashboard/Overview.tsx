import type { ReactElement } from 'react';

import { Breakdown } from '@/components/Breakdown';
import { useFormat } from '@/components/Format';
import { Hero } from '@/components/Hero';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { Camera, Plus, Wallet } from '@/components/ui/icons';
import { useWords } from '@/components/Words';
import { monthEnd, shiftDays } from '@/domain/day';
import { NEW_SNAPSHOT } from '@/domain/draft';
import type { Side } from '@/domain/kind';
import { useAppState, usePosition } from '@/hooks/useTracker';
import { dueDay } from '@/store/selectors';

import { Greeting } from './Greeting';
import { GoalCard, GoalReached } from '../goal/GoalCard';
import { useStartImport } from '../import/useStartImport';
import { useNavigator } from '../navigation/routes';
import { DueCard } from '../reminders/DueCard';
import { RemindersStopped, ReminderTrouble } from '../reminders/ReminderNotices';
import { UnfinishedCorrections, UnfinishedSnapshot } from '../snapshot/Unfinished';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';

/** The change since the last snapshot or, while nothing differs from it, the change that led up to it. */
function LiveHero(): ReactElement {
  const t = useWords();
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const { totals, last, isAtRest, baseline } = usePosition();
  const testID = 'snapshot-change';
  if (!last) return <Hero totals={totals} quiet={{ text: t('dashboard.noSnapshots'), testID }} />;
  const date = format.recentDay(last.date, today);
  const from = baseline ?? last;
  const [change, amount] = [format.change(from.netWorth, totals.netWorth), totals.netWorth - from.netWorth];
  if (!isAtRest)
    return (
      <Hero totals={totals} pill={{ text: t('dashboard.since', { change, date }), change: amount, testID }} />
    );
  const text = t('dashboard.between', { change, from: format.recentDay(from.date, today), to: date });
  return (
    <Hero
      totals={totals}
      pill={amount === 0n ? undefined : { text, change: amount, testID: 'previous-change' }}
      quiet={{ text: t('dashboard.unchanged', { date }), testID }}
    />
  );
}

export function LiveBreakdown({ side }: { side: Side }): ReactElement {
  const t = useWords();
  const format = useFormat();
  const navigator = useNavigator();
  const today = useAppState((state) => state.today);
  const { lines, last, isAtRest, baseline } = usePosition();

  function period(): string | undefined {
    if (!baseline || !last) return undefined;
    const [start, end] = [baseline.date, last.date];
    const [from, to] = [format.recentDay(start, today), format.recentDay(end, today)];
    if (!isAtRest) return t('dashboard.changeSince', { date: to });
    const isOneMonth = start === monthEnd(start) && end === monthEnd(shiftDays(start, 1));
    return isOneMonth
      ? t('dashboard.changeIn', { month: format.day(end, 'longMonth') })
      : t('dashboard.changeBetween', { from, to });
  }

  return (
    <Breakdown
      side={side}
      lines={lines}
      linesBefore={baseline?.lines}
      period={period()}
      onPress={(kind, isEmpty) =>
        isEmpty ? navigator.navigate('AccountEditor', { kind }) : navigator.navigate('Kind', { kind })
      }
      onOpen={side === 'asset' ? () => navigator.navigate('Mix') : undefined}
      testIDPrefix="kind-column"
    />
  );
}

function FirstAccount(): ReactElement {
  const t = useWords();
  const navigator = useNavigator();
  return (
    <Card className="rounded-3xl py-0">
      <EmptyState glyph={Wallet} title={t('dashboard.emptyTitle')} body={t('dashboard.emptyBody')}>
        <Button
          label={t('dashboard.addFirst')}
          glyph={Plus}
          onPress={() => navigator.navigate('AccountEditor')}
          testID="add-first-account"
        />
        <Button small look="link" label={t('csv.import')} onPress={useStartImport()} />
      </EmptyState>
    </Card>
  );
}

/** All that stands above the accounts. */
export function Overview(): ReactElement {
  const t = useWords();
  const startSnapshot = useStartSnapshot();
  const { active } = usePosition();
  const due = useAppState(dueDay);
  const hasDraft = useAppState((state) => NEW_SNAPSHOT in state.drafts);
  const hasAccounts = active.length > 0;
  return (
    <View className="gap-3">
      <Greeting />
      <ReminderTrouble />
      <RemindersStopped />
      {due && <DueCard due={due} />}
      <GoalReached />
      <LiveHero />
      {hasAccounts && hasDraft && <UnfinishedSnapshot testID={due ? undefined : 'save-snapshot'} />}
      {hasAccounts && !hasDraft && !due && (
        <Button
          label={t('dashboard.saveSnapshot')}
          glyph={Camera}
          onPress={startSnapshot}
          testID="save-snapshot"
        />
      )}
      <UnfinishedCorrections />
      {!hasAccounts && <FirstAccount />}
      <LiveBreakdown side="asset" />
      {hasAccounts && <GoalCard />}
    </View>
  );
}
