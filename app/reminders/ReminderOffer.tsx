import { type ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Bell } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { habitOf } from '@/domain/habit';
import { ruleOf } from '@/domain/settings';
import { useActions, useAppState } from '@/hooks/useTracker';

import { sentenceOf } from './useReminderSummary';
import { useNavigator } from '../navigation/routes';

/** Suggests the day on which the user has been saving. */
export function ReminderOffer(): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const format = useFormat();
  const navigator = useNavigator();
  const isUnlocked = useAppState((state) => state.access.reminders);
  const settings = useAppState((state) => state.settings);
  const habit = habitOf(useAppState((state) => state.timeline.past).map(({ date }) => date));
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
