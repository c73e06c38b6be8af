import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { useFormat } from '@/components/Format';
import { Button } from '@/components/ui/Button';
import { Bell, BellOff, BellRing } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { useWords } from '@/components/Words';
import { dayOf, type Day } from '@/domain/day';
import { habitOf } from '@/domain/habit';
import { nextTimes } from '@/domain/reminder';
import { ruleOf } from '@/domain/settings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useTracker, useAppState } from '@/hooks/useTracker';
import { remindersWanted } from '@/store/selectors';

import { sentenceOf } from './useReminderSummary';
import { useReport } from '../feedback';
import { useNavigator } from '../navigation/routes';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';

/** Stays on the Dashboard while a snapshot is due, so that a missed notification is not a missed month. */
export function DueCard({ due }: { due: Day }): ReactElement {
  const t = useWords();
  const actions = useActions();
  const format = useFormat();
  const report = useReport();
  const today = useAppState((state) => state.today);
  const last = useAppState((state) => state.snapshots[0]?.date);
  const settings = useAppState((state) => state.settings);
  const now = useAppState((state) => state.now);
  const canSnooze = useAppState((state) => state.reminderStatus !== 'blocked');
  const date = format.recentDay(due, today);

  async function snooze(): Promise<void> {
    report(
      await actions.snoozeReminder(),
      t('reminders.snoozed', { time: format.time(settings.reminderTime) }),
    );
  }

  async function skip(): Promise<void> {
    const next = format.recentDay(dayOf(nextTimes(ruleOf(settings), now, 1)[0] ?? now), today);
    report(await actions.skipReminder(), t('reminders.skipped', { date: next }));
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
        className="w-full"
        testID="save-snapshot"
      />
      {canSnooze && (
        <Button
          small
          look="link"
          label={t('reminders.snooze')}
          onPress={snooze}
          className="grow"
          testID="reminder-snooze"
        />
      )}
      <Button
        small
        look="link"
        label={t('reminders.skip')}
        onPress={skip}
        className="grow"
        testID="reminder-skip"
      />
    </Notice>
  );
}

/** A page cannot open its browser's settings, so there the button only checks again. */
export function PermissionNotice({ title, onAllowed }: { title: string; onAllowed?(): void }): ReactElement {
  const t = useWords();
  const { actions, platform } = useTracker();
  const inBrowser = platform.scheduler.limit === 'pageOpen';
  const [wasChecked, setChecked] = useState(false);
  async function allow(): Promise<void> {
    // A phone that has never been asked, as after a restore, has no switch in its settings yet.
    if (await actions.allowReminders()) return onAllowed?.();
    setChecked(true);
    if (!inBrowser) await Linking.openSettings();
  }
  const advice = t(inBrowser ? 'reminders.allowInBrowser' : 'reminders.allowInSystem');
  return (
    <Notice
      glyph={BellOff}
      tone="loss"
      title={title}
      body={wasChecked ? `${t('reminders.stillDenied')} ${advice}` : advice}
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
  const t = useWords();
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

/** Says once that a lapse has stopped reminders. */
export function RemindersStopped(): ReactElement | null {
  const t = useWords();
  const actions = useActions();
  const navigator = useNavigator();
  const hasStopped = useAppState(({ settings, access }) => settings.reminderEnabled && !access.reminders);
  const wasAnnounced = useAppState(({ settings }) => settings.lapseAnnounced);
  const [isShown, dismiss] = useAnnouncement(hasStopped && !wasAnnounced, actions.markLapseAnnounced);
  if (!hasStopped || !isShown) return null;
  return (
    <Notice
      glyph={BellOff}
      tone="muted"
      title={t('reminders.stoppedTitle')}
      body={t('reminders.stoppedBody')}
      testID="reminder-stopped"
    >
      <Button
        small
        look="link"
        label={t('locked.unlock')}
        onPress={() => navigator.navigate('Paywall')}
        className="grow"
      />
      <Button small look="link" label={t('ok')} onPress={dismiss} className="grow" />
    </Notice>
  );
}

/** Suggests the day on which the user has been saving. */
export function ReminderOffer(): ReactElement {
  const t = useWords();
  const actions = useActions();
  const format = useFormat();
  const navigator = useNavigator();
  const isUnlocked = useAppState((state) => state.access.reminders);
  const settings = useAppState((state) => state.settings);
  const habit = habitOf(useAppState((state) => state.snapshots).map(({ date }) => date));
  const schedule = sentenceOf(ruleOf({ ...settings, ...habit }), format, t);
  function accept(): void {
    void actions.closeReminderOffer();
    navigator.navigate('Reminders', { switchOn: habit });
  }
  return (
    <Notice
      glyph={Bell}
      title={t('reminders.offerTitle')}
      body={t(isUnlocked ? 'reminders.offerBody' : 'reminders.offerLockedBody', { schedule })}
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
