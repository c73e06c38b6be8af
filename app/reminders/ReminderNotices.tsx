import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useFormat } from '@/components/Format';
import { Button } from '@/components/ui/Button';
import { Bell, BellOff, BellRing } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { useNotify } from '@/components/ui/Snackbar';
import type { Day } from '@/domain/day';
import { useActions, useApp, useAppState } from '@/hooks/useApp';
import { remindersWanted } from '@/store/selectors';

import { useNavigator } from '../navigation/routes';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';

/** Stays on the Dashboard while a snapshot is due, so that a missed notification is not a missed month. */
export function DueCard({ due }: { due: Day }): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const format = useFormat();
  const notify = useNotify();
  const today = useAppState((state) => state.today);
  const last = useAppState((state) => state.snapshots[0]?.date);
  const time = useAppState((state) => state.settings.reminderTime);
  const date = format.recentDay(due, today);
  async function snooze(): Promise<void> {
    const outcome = await actions.snoozeReminder();
    if (outcome === 'saved') notify({ text: t('reminders.snoozed', { time: format.time(time) }) });
    else notify({ text: t(outcome === 'notScheduled' ? 'reminders.notScheduled' : 'saveFailed') });
  }
  return (
    <Notice
      glyph={BellRing}
      title={t('reminders.notification')}
      body={
        last
          ? t('reminders.dueWithLast', { date, age: format.age(last, today) })
          : t('reminders.due', { date })
      }
      testID="reminder-due"
    >
      <Button
        small
        label={t('dashboard.saveSnapshot')}
        onPress={useStartSnapshot()}
        className="grow"
        testID="save-snapshot"
      />
      <Button
        small
        look="link"
        label={t('reminders.snooze')}
        onPress={snooze}
        className="grow"
        testID="reminder-snooze"
      />
    </Notice>
  );
}

/** A page cannot open its browser's settings, so there the button only checks again. */
export function PermissionNotice({ title, onAllowed }: { title: string; onAllowed?(): void }): ReactElement {
  const { t } = useTranslation();
  const { actions, platform } = useApp();
  const inBrowser = platform.scheduler.limit === 'pageOpen';
  async function allow(): Promise<void> {
    // A phone that has never been asked, as after a restore, has no switch in its settings yet.
    if (await actions.allowReminders()) onAllowed?.();
    else if (!inBrowser) await Linking.openSettings();
  }
  return (
    <Notice
      glyph={BellOff}
      tone="loss"
      title={title}
      body={t(inBrowser ? 'reminders.allowInBrowser' : 'reminders.allowInSystem')}
      testID="reminder-blocked"
    >
      <Button
        small
        look="danger"
        label={t(inBrowser ? 'reminders.checkAgain' : 'reminders.openSettings')}
        onPress={allow}
        className="grow"
      />
    </Notice>
  );
}

/** Says so when reminders that the user wants cannot come. */
export function ReminderTrouble(): ReactElement | null {
  const { t } = useTranslation();
  const actions = useActions();
  const status = useAppState((state) => (remindersWanted(state) ? state.reminderStatus : null));
  if (status === 'blocked') return <PermissionNotice title={t('reminders.blockedTitle')} />;
  if (status !== 'failed') return null;
  return (
    <Notice
      glyph={BellOff}
      tone="loss"
      title={t('reminders.failedTitle')}
      body={t('reminders.failedBody')}
      testID="reminder-failed"
    >
      <Button small look="danger" label={t('retry')} onPress={actions.syncReminders} className="grow" />
    </Notice>
  );
}

export function ReminderOffer(): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const navigator = useNavigator();
  const isUnlocked = useAppState((state) => state.access.reminders);
  function accept(): void {
    void actions.closeReminderOffer();
    navigator.navigate('Reminders');
  }
  return (
    <Notice
      glyph={Bell}
      title={t('reminders.offerTitle')}
      body={t(isUnlocked ? 'reminders.offerBody' : 'reminders.offerLockedBody')}
      testID="reminder-offer"
    >
      <Button small label={t('reminders.offerYes')} onPress={accept} className="grow" />
      <Button
        small
        look="link"
        label={t('reminders.offerNo')}
        onPress={actions.closeReminderOffer}
        className="grow"
      />
    </Notice>
  );
}
