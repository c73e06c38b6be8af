import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { BellOff } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { useActions, useTracker, useAppState } from '@/hooks/useTracker';
import { remindersWanted } from '@/store/selectors';

import { useReport } from '../feedback';
import { useNavigator } from '../navigation/routes';

/** A page cannot open its browser's settings, so there the button only checks again. */
export function PermissionNotice({ title, onAllowed }: { title: string; onAllowed?(): void }): ReactElement {
  const t = useTranslate();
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
  const t = useTranslate();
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

/** Says that a lapse has stopped reminders, until that is dismissed. */
export function RemindersStopped(): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const navigator = useNavigator();
  const report = useReport();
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
      <Button
        small
        look="link"
        label={t('ok')}
        onPress={async () => report(await actions.dismissRemindersStopped())}
        className="grow"
      />
    </Notice>
  );
}
