import { type ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { BellRing } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { dayOf, type Day } from '@/domain/day';
import { nextTimes } from '@/domain/reminder';
import { useAppState, useTracker } from '@/hooks/useTracker';
import { hasUnfinishedSnapshot, notificationPlan, snoozeTime } from '@/store/selectors';

import { useReport } from '../feedback';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';

/** Stays on the Dashboard while a snapshot is due, so that a missed notification is not a missed month. */
export function DueCard({ due }: { due: Day }): ReactElement {
  const t = useTranslate();
  const { store, actions } = useTracker();
  const format = useFormat();
  const report = useReport();
  const today = useAppState((state) => state.today);
  const last = useAppState((state) => state.position.last?.date);
  const time = useAppState((state) => state.settings.reminderTime);
  const canSnooze = useAppState((state) => state.reminderStatus !== 'blocked' && snoozeTime(state) !== null);
  const date = format.recentDay(due, today);

  async function snooze(): Promise<void> {
    report(await actions.snoozeReminder(), t('reminders.snoozed', { time: format.time(time) }));
  }

  async function skip(): Promise<void> {
    const outcome = await actions.skipReminder();
    const { rule, silentDay } = notificationPlan(store.getState());
    const next = nextTimes(rule, store.getState().now, 2)
      .map(dayOf)
      .find((day) => day !== silentDay);
    report(outcome, t('reminders.skipped', { date: format.recentDay(next ?? today, today) }));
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
        label={t(useAppState(hasUnfinishedSnapshot) ? 'draft.continueSnapshot' : 'dashboard.saveSnapshot')}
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
