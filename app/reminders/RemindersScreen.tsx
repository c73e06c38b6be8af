import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { useFormat } from '@/components/Format';
import { LockedFeature } from '@/components/Locked';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Card, Spread } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Choice';
import { View } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { Bell, BellOff, Info } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScroll } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { dayOf, daysBetween } from '@/domain/day';
import { nextTimes, type ReminderRule } from '@/domain/reminder';
import { ruleOf } from '@/domain/settings';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTracker, useAppState } from '@/hooks/useTracker';
import type { ReminderOutcome } from '@/store/reminderActions';
import { notificationPlan, remindersWanted } from '@/store/selectors';
import { cn } from '@/utils/cn';

import { Record } from './Record';
import { PermissionNotice, ReminderTrouble } from './ReminderNotices';
import { ScheduleCard } from './ScheduleCard';
import { useReminderSummary } from './useReminderSummary';
import { useReport } from '../feedback';
import type { ScreenProps } from '../navigation/routes';

function ComingUp({ rule, isOn }: { rule: ReminderRule; isOn: boolean }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const now = useAppState((state) => state.now);
  const days = nextTimes(rule, now, 3).map(dayOf);
  const silentDay = useAppState((state) => notificationPlan(state).silentDay);
  const next = days.find((day) => day !== silentDay);
  const count = daysBetween(dayOf(now), next ?? '');
  return (
    <Card className="gap-2">
      <Text variant="label" level={2}>
        {t(isOn ? 'reminders.comingUp' : 'reminders.ifOn')}
      </Text>
      {days.map((day) => (
        <Spread key={day}>
          <Text variant="item" testID="reminder-next">
            {format.day(day, 'upcoming')}
          </Text>
          {day === silentDay && <Text variant="caption">{t('reminders.silent')}</Text>}
          {day === next && (
            <Text variant="caption">
              {count === 0 ? t('reminders.today') : t('reminders.inDays', { count })}
            </Text>
          )}
        </Spread>
      ))}
    </Card>
  );
}

function PlatformLimit({ rule }: { rule: ReminderRule }): ReactElement | null {
  const t = useTranslate();
  const { limit } = useTracker().platform.scheduler;
  if (limit === 'pageOpen')
    return (
      <Notice
        glyph={Info}
        tone="muted"
        title={t('reminders.pageOpenTitle')}
        body={t('reminders.pageOpenBody')}
      />
    );
  if (limit !== 'hibernation' || rule.frequency !== 'quarterly') return null;
  return (
    <Notice
      glyph={Info}
      tone="caution"
      title={t('reminders.hibernationTitle')}
      body={t('reminders.hibernationBody')}
    >
      <Button
        small
        label={t('reminders.openSettings')}
        onPress={() => Linking.openSettings()}
        className="grow"
      />
    </Notice>
  );
}

export function RemindersScreen({ navigation, route }: ScreenProps<'Reminders'>): ReactElement {
  const t = useTranslate();
  const { actions } = useTracker();
  const tell = useReport();
  const settings = useAppState((state) => state.settings);
  const isUnlocked = useAppState((state) => state.access.reminders);
  const isDenied = useAppState((state) => state.notificationsDenied);
  const isOn = useAppState((state) => remindersWanted(state) && state.reminderStatus !== 'failed');
  const summary = useReminderSummary();
  /** Which button was refused permission last. Its hint stands beside it. */
  const [refused, setRefused] = useState<'switch' | 'test'>();
  /** A wish to switch on with this schedule, which waits while the Paywall is open. */
  const wish = useRef(route.params?.switchOn);
  const rule = ruleOf(settings);
  const unlock = (): void => navigation.navigate('Paywall');

  function report(outcome: ReminderOutcome, success?: string): void {
    if (outcome === 'locked') unlock();
    else if (outcome !== 'denied') tell(outcome, success ?? null);
  }

  const [turn] = useSingleFlight(async (on: boolean) => {
    // The schedule is saved by itself, so that it is still there if permission is refused.
    if (wish.current) await actions.changeSchedule(wish.current);
    const outcome = await actions.switchReminders(on);
    wish.current = outcome === 'locked' ? (wish.current ?? {}) : undefined;
    setRefused('switch');
    report(outcome);
  });

  const grantWish = useEffectEvent(() => void (wish.current && turn(true)));
  // On arriving with a wish, and again once Full Access has been bought.
  useEffect(() => grantWish(), [isUnlocked]);

  async function sendTest(): Promise<void> {
    report(await actions.sendTestReminder(), t('reminders.testSent'));
    setRefused('test');
  }

  const hintAt = isDenied ? refused : undefined;
  const ink = isOn ? 'text-accent-ink' : undefined;
  return (
    <Page title={t('reminders.title')} onBack={navigation.goBack}>
      <PageScroll>
        <SwitchRow
          on={isOn}
          onPress={() => turn(!isOn)}
          className={cn('rounded-2xl p-4', isOn ? 'bg-accent-soft' : 'bg-field')}
          testID="reminder-toggle"
        >
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Icon glyph={isOn ? Bell : BellOff} color={isOn ? 'accent-ink' : 'muted'} size={24} />
            <View className="max-w-full grow basis-[7rem]">
              <Text variant="heading" className={ink}>
                {t('reminders.switch')}
              </Text>
              <Text className={ink}>{summary}</Text>
            </View>
          </View>
        </SwitchRow>
        {hintAt === 'switch' && !isOn && <PermissionNotice title={t('reminders.deniedTitle')} />}
        {hintAt !== 'test' && <ReminderTrouble />}
        {isUnlocked ? (
          <>
            <ScheduleCard
              schedule={settings}
              onChange={async (patch) => report(await actions.changeSchedule(patch))}
            />
            <ComingUp rule={rule} isOn={isOn} />

            <Record />
            <PlatformLimit rule={rule} />

            {hintAt === 'test' ? (
              <PermissionNotice title={t('reminders.deniedTitle')} onAllowed={sendTest} />
            ) : (
              <Button
                look="secondary"
                label={t('reminders.test')}
                onPress={sendTest}
                testID="reminder-test"
              />
            )}
          </>
        ) : (
          <LockedFeature feature="reminders" onUnlock={unlock} />
        )}
      </PageScroll>
    </Page>
  );
}
