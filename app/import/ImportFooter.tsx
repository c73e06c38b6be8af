import { useState, type ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { PadCaption } from '@/components/keypad/Reading';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { ErrorLine } from '@/components/ui/Field';
import { Footer } from '@/components/ui/Page';
import { useProgress } from '@/components/ui/Progress';
import { useNotify } from '@/components/ui/Snackbar';
import { useWords } from '@/components/Words';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useActions } from '@/hooks/useTracker';
import { BALANCE_LIMIT, isAnswered, type ImportOutcome, type ImportPlan } from '@/services/csv';
import type { Outcome } from '@/store/core';

import { useMismatch } from './Findings';
import { failureText } from '../feedback';
import { useNavigator } from '../navigation/routes';

interface ImportFooterProps {
  plan: ImportPlan;
  outcome: ImportOutcome;
  /** How many snapshots it writes. */
  count: number;
}

/** What the Dashboard will read, and the button, which waits for every answer. */
export function ImportFooter({ plan, outcome, count }: ImportFooterProps): ReactElement {
  const t = useWords();
  const actions = useActions();
  const format = useFormat();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const notify = useNotify();
  const withProgress = useProgress();
  const mismatch = useMismatch(outcome);
  const [result, setResult] = useState<Outcome>();
  const snapshots = format.counted('snapshots', count);

  const [start, busy] = useSingleFlight(async () => {
    if (!navigator.isFocused()) return;
    if (mismatch && count > 0 && !(await confirm({ ...mismatch, yes: t('csv.anyway') }))) return;
    const ended = await withProgress(t('csv.importing'), (onProgress) =>
      actions.importHistory(plan, onProgress),
    );
    setResult(ended);
    if (ended === 'locked') navigator.navigate('Paywall', { accountLimit: true });
    if (ended !== 'saved') return;
    notify({ text: count > 0 ? t('csv.imported', { snapshots }) : t('csv.nothingNew') });
    navigator.popTo('Tabs', { screen: 'History' });
  });

  const isSettled = plan.choices.every(isAnswered);
  const obstacle =
    (isSettled && outcome.balanceCount === 0 && t('csv.nothingCounted')) ||
    (outcome.balanceCount > BALANCE_LIMIT &&
      t('csv.tooManyBalances', { limit: format.count(BALANCE_LIMIT) }));
  const failure = result === 'tooLarge' ? t('csv.outgrowsBackup') : failureText(result);
  const { now, after } = outcome.dashboard;
  const figures = { now: format.amount(now), after: format.amount(after) };
  const isBlocked = !isSettled || obstacle !== false;
  return (
    <Footer>
      <PadCaption className="text-body" testID="import-dashboard">
        {t(
          !isSettled ? 'csv.dashboardWaits' : now === after ? 'csv.dashboardStays' : 'csv.dashboardChanges',
          figures,
        )}
      </PadCaption>
      <ErrorLine message={obstacle || failure} />
      <Button
        label={count > 0 || isBlocked ? t('csv.confirm', { snapshots }) : t('csv.confirmNothing')}
        busy={busy}
        disabled={isBlocked}
        onPress={start}
        className={isBlocked ? 'opacity-50' : undefined}
        testID="import-confirm"
      />
    </Footer>
  );
}
