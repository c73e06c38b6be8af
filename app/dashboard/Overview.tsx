import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Breakdown } from '@/components/Breakdown';
import { useFormat } from '@/components/Format';
import { Hero, type HeroNote } from '@/components/Hero';
import { Button } from '@/components/ui/Button';
import { Card, Spread } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Camera, Plus, Wallet } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { activeAccounts } from '@/domain/account';
import { NEW_SNAPSHOT } from '@/domain/draft';
import type { Side } from '@/domain/kind';
import type { Money } from '@/domain/money';
import { kindTotalsOf, totalsOf } from '@/domain/totals';
import { useAppState } from '@/hooks/useApp';
import { dueDay } from '@/store/selectors';

import { useStartImport } from '../import/useStartImport';
import { useNavigator } from '../navigation/routes';
import { DueCard, ReminderTrouble } from '../reminders/ReminderNotices';
import { UnfinishedCorrections, UnfinishedSnapshot } from '../snapshot/Unfinished';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';

function Greeting(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const hour = useAppState((state) => state.now.getHours());
  const today = useAppState((state) => state.today);
  const later = hour < 18 ? 'afternoon' : 'evening';
  return (
    <Spread className="gap-y-2 pt-4">
      <View className="max-w-full">
        <Text variant="headline" level={1} className="tracking-[-0.5px]">
          {t(`dashboard.${hour < 12 ? 'morning' : later}`)}
        </Text>
        <Text className="text-muted">{useFormat().day(today, 'greeting')}</Text>
      </View>
      <Button
        small
        look="soft"
        label={t('dashboard.addAccount')}
        onPress={() => navigator.navigate('AccountEditor')}
        className="px-3"
        testID="add-account"
      />
    </Spread>
  );
}

/** The change since the last snapshot and, while that is 0, the change between the last two. */
function useChangeNotes(netWorth: Money): HeroNote[] {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const [last, earlier] = useAppState((state) => state.snapshots);
  if (!last) return [{ text: t('dashboard.noSnapshots'), change: 0n, testID: 'snapshot-change' }];
  const date = format.recentDay(last.date, today);
  const since = {
    text: t('dashboard.since', { change: format.change(last.netWorth, netWorth), date }),
    change: netWorth - last.netWorth,
    testID: 'snapshot-change',
  };
  if (since.change !== 0n || !earlier) return [since];
  const change = format.change(earlier.netWorth, last.netWorth);
  const text = t('dashboard.between', { change, from: format.recentDay(earlier.date, today), to: date });
  return [since, { text, change: last.netWorth - earlier.netWorth, testID: 'previous-change' }];
}

export function LiveBreakdown({ side }: { side: Side }): ReactElement {
  const navigator = useNavigator();
  const accounts = useAppState((state) => state.accounts);
  const lines = useAppState((state) => state.latestLines);
  return (
    <Breakdown
      side={side}
      now={kindTotalsOf(activeAccounts(accounts))}
      before={lines.length > 0 ? kindTotalsOf(lines) : undefined}
      onPress={(kind, isEmpty) =>
        isEmpty ? navigator.navigate('AccountEditor', { kind }) : navigator.navigate('Kind', { kind })
      }
      testIDPrefix="kind-column"
    />
  );
}

function FirstAccount(): ReactElement {
  const { t } = useTranslation();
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
  const { t } = useTranslation();
  const startSnapshot = useStartSnapshot();
  const active = activeAccounts(useAppState((state) => state.accounts));
  const due = useAppState(dueDay);
  const hasDraft = useAppState((state) => NEW_SNAPSHOT in state.drafts);
  const totals = totalsOf(active);
  const notes = useChangeNotes(totals.netWorth);
  const hasAccounts = active.length > 0;
  return (
    <View className="gap-3">
      <Greeting />
      <ReminderTrouble />
      {due && <DueCard due={due} />}
      <Hero totals={totals} notes={notes} />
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
    </View>
  );
}
