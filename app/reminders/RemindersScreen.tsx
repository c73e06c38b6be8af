import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useFormat } from '@/components/Format';
import { LockedFeature } from '@/components/Locked';
import { Button } from '@/components/ui/Button';
import { Card, Spread } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { Bell, Info } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScroll } from '@/components/ui/Page';
import { useNotify } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { dayOf, daysBetween } from '@/domain/day';
import { nextTimes, type ReminderRule } from '@/domain/reminder';
import { ruleOf } from '@/domain/settings';
import { useApp, useAppState } from '@/hooks/useApp';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { ReminderOutcome } from '@/store/reminderActions';
import { remindersWanted } from '@/store/selectors';

import type { ScreenProps } from '../navigation/routes';
import { PermissionNotice, ReminderTrouble } from './ReminderNotices';
import { ScheduleCard } from './ScheduleCard';
import { useReminderSummary } from './useReminderSummary';

function ComingUp({ rule, isOn }: { rule: ReminderRule; isOn: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useAppState((state) => state.now);
  const days = nextTimes(rule, now, 3).map(dayOf);
  const count = daysBetween(dayOf(now), days[0] ?? '');
  return (
    <Card className="gap-2">
      <Text variant="label" level={2}>
        {t(isOn ? 'reminders.comingUp' : 'reminders.ifOn')}
      </Text>
      {days.map((day, index) => (
        <Spread key={day}>
          <Text variant="item" testID="reminder-next">
            {format.day(day, 'upcoming')}
          </Text>
          {index === 0 && (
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
  const { t } = useTranslation();
  const { limit } = useApp().platform.scheduler;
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

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation();
  const { actions } = useApp();
  const notify = useNotify();
  const settings = useAppState((state) => state.settings);
  const isUnlocked = useAppState((state) => state.access.reminders);
  const isOn = useAppState((state) => remindersWanted(state) && state.reminderStatus !== 'failed');
  const summary = useReminderSummary();
  const [wasDenied, setDenied] = useState(false);
  const rule = ruleOf(settings);
  const unlock = (): void => navigation.navigate('Paywall');

  async function report(change: Promise<ReminderOutcome>, success?: string): Promise<void> {
    const outcome = await change;
    setDenied(outcome === 'denied');
    if (outcome === 'locked') unlock();
    else if (outcome === 'saved') notify(success ? { text: success } : null);
    else if (outcome !== 'denied')
      notify({ text: t(outcome === 'notScheduled' ? 'reminders.notScheduled' : 'saveFailed') });
  }
  const [toggle] = useSingleFlight(() => report(actions.switchReminders(!isOn)));

  return (
    <Page title={t('reminders.title')} onBack={navigation.goBack}>
      <PageScroll>
        <SwitchRow
          on={isOn}
          onPress={toggle}
          className="rounded-2xl bg-accent-soft p-4"
          testID="reminder-toggle"
        >
          <View className="flex-row items-center gap-3">
            <Icon glyph={Bell} color="accent-ink" size={24} />
            <View className="flex-1">
              <Text variant="heading" className="text-accent-ink">
                {t('reminders.switch')}
              </Text>
              <Text className="text-accent-ink">{summary}</Text>
            </View>
          </View>
        </SwitchRow>
        {wasDenied && !isOn ? (
          <PermissionNotice title={t('reminders.deniedTitle')} onAllowed={toggle} />
        ) : (
          <ReminderTrouble />
        )}
        {isUnlocked ? (
          <>
            <ScheduleCard schedule={settings} onChange={(patch) => report(actions.changeSchedule(patch))} />
            <PlatformLimit rule={rule} />
            <ComingUp rule={rule} isOn={isOn} />
            <Button
              look="secondary"
              label={t('reminders.test')}
              onPress={() => report(actions.sendTestReminder(), t('reminders.testSent'))}
              testID="reminder-test"
            />
          </>
        ) : (
          <LockedFeature feature="reminders" onUnlock={unlock} />
        )}
      </PageScroll>
    </Page>
  );
}
