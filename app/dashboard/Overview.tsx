import type { ReactElement } from 'react';

import { Breakdown } from '@/components/Breakdown';
import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { Camera, ListPlus, Plus, Wallet } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { monthEnd, shiftDays } from '@/domain/day';
import type { Side } from '@/domain/kind';
import { useAppState, usePosition } from '@/hooks/useTracker';
import type { AppState } from '@/store/core';
import {
  dueDay,
  hasGoalNews,
  hasLapseNews,
  hasReminderTrouble,
  hasUnfinishedSnapshot,
} from '@/store/selectors';

import { Greeting } from './Greeting';
import { LiveHero } from './LiveHero';
import { GoalCard, GoalReached } from '../goal/GoalCard';
import { useStartImport } from '../import/useStartImport';
import { useNavigator } from '../navigation/routes';
import { DueCard } from '../reminders/DueCard';
import { RemindersStopped, ReminderTrouble } from '../reminders/ReminderNotices';
import { UnfinishedCorrection, UnfinishedSnapshot } from '../snapshot/Unfinished';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';

export function LiveBreakdown({ side }: { side: Side }): ReactElement {
  const t = useTranslate();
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
  const t = useTranslate();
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
        <Button
          look="tinted"
          label={t('several.open')}
          glyph={ListPlus}
          onPress={() => navigator.navigate('AddSeveral')}
          testID="add-several"
        />
        <Button small look="link" label={t('csv.import')} onPress={useStartImport()} />
      </EmptyState>
    </Card>
  );
}

/** One card at a time. News comes first, since one tap dismisses it. */
function cardOf(
  state: AppState,
): 'goalReached' | 'remindersStopped' | 'due' | 'draft' | 'reminderTrouble' | 'correction' {
  if (hasGoalNews(state)) return 'goalReached';
  if (hasLapseNews(state)) return 'remindersStopped';
  if (dueDay(state)) return 'due';
  if (hasUnfinishedSnapshot(state)) return 'draft';
  return hasReminderTrouble(state) ? 'reminderTrouble' : 'correction';
}

/** All that stands above the accounts. */
export function Overview(): ReactElement {
  const t = useTranslate();
  const startSnapshot = useStartSnapshot();
  const hasAccounts = useAppState(({ position }) => position.active.length > 0);
  const hasSnapshots = useAppState(({ snapshots }) => snapshots.length > 0);
  const due = useAppState(dueDay);
  const card = useAppState(cardOf);
  return (
    <View className="gap-3">
      <Greeting />
      {card === 'reminderTrouble' && <ReminderTrouble />}
      {card === 'goalReached' && <GoalReached />}
      {card === 'remindersStopped' && <RemindersStopped />}
      {card === 'due' && due && <DueCard due={due} />}
      <LiveHero />
      {card === 'draft' && <UnfinishedSnapshot />}
      {hasAccounts && card !== 'due' && card !== 'draft' && (
        <View className="gap-1.5">
          <Button
            label={t('dashboard.saveSnapshot')}
            glyph={Camera}
            onPress={startSnapshot}
            testID="save-snapshot"
          />
          {!hasSnapshots && (
            <Text variant="caption" className="text-center text-body">
              {t('dashboard.firstSnapshot')}
            </Text>
          )}
        </View>
      )}
      {card === 'correction' && <UnfinishedCorrection />}
      {!hasAccounts && <FirstAccount />}
      <LiveBreakdown side="asset" />
      {hasAccounts && <GoalCard />}
    </View>
  );
}
