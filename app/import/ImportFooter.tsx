import { useState, type ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { KeypadCaption } from '@/components/keypad/KeypadResult';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { ErrorLine } from '@/components/ui/Field';
import { View } from '@/components/ui/host';
import { Footer } from '@/components/ui/Page';
import { useProgress } from '@/components/ui/Progress';
import { useNotify } from '@/components/ui/Snackbar';
import type { Day } from '@/domain/day';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useActions, useAppState } from '@/hooks/useTracker';
import { BALANCE_LIMIT, type ImportOutcome, type ImportPlan } from '@/services/csv';
import type { Outcome } from '@/store/core';

import { useWarning } from './Findings';
import { failureText } from '../feedback';
import { useNavigator } from '../navigation/routes';

interface ImportFooterProps {
  plan: ImportPlan;
  /** There is none while a question is open. */
  outcome?: ImportOutcome;
  openCount: number;
  taken: ReadonlySet<Day>;
}

/** What the Dashboard will read, and the button, which waits for every answer. */
export function ImportFooter({ plan, outcome, openCount, taken }: ImportFooterProps): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const format = useFormat();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const notify = useNotify();
  const withProgress = useProgress();
  const warning = useWarning(outcome);
  const now = useAppState(({ position }) => position.totals.netWorth);
  const count = outcome?.netWorths.filter(({ date }) => plan.replace || !taken.has(date)).length ?? 0;
  const [result, setResult] = useState<Outcome>();
  const snapshots = format.counted('snapshots', count);

  const [start, busy] = useSingleFlight(async () => {
    if (!navigator.isFocused()) return;
    if (warning && outcome?.mismatch && count > 0 && !(await confirm({ ...warning, yes: t('csv.anyway') })))
      return;
    const ended = await withProgress(t('csv.importing'), (onProgress) =>
      actions.importHistory(plan, onProgress),
    );
    setResult(ended);
    if (ended === 'locked') navigator.navigate('Paywall', { accountLimit: true });
    if (ended !== 'saved') return;
    notify({ text: count > 0 ? t('csv.imported', { snapshots }) : t('csv.nothingNew') });
    navigator.popTo('Tabs', { screen: 'History' });
  });

  const balanceCount = outcome?.counts.balances ?? 1;
  const obstacle =
    (balanceCount === 0 && t('csv.nothingCounted')) ||
    (balanceCount > BALANCE_LIMIT && t('csv.tooManyBalances', { limit: format.count(BALANCE_LIMIT) }));
  const after = outcome?.dashboard.after ?? now;
  const dashboard = t(
    !outcome ? 'csv.dashboardWaits' : now === after ? 'csv.dashboardStays' : 'csv.dashboardChanges',
    { now: format.amount(now), after: format.amount(after) },
  );
  const isBlocked = !outcome || obstacle !== false;
  const action = count > 0 || isBlocked ? t('csv.confirm', { snapshots }) : t('csv.confirmNothing');
  return (
    <Footer>
      <View>
        <KeypadCaption className="text-body" testID="import-dashboard">
          {dashboard}
        </KeypadCaption>
        <KeypadCaption className={warning ? 'text-caution' : 'text-body'}>
          {warning ? t('csv.seeBelow', { warning: warning.title }) : t('csv.canGoBack')}
        </KeypadCaption>
      </View>
      <ErrorLine message={obstacle || failureText(result)} />
      <Button
        label={outcome ? action : t('csv.questionsLeft', { count: openCount })}
        busy={busy}
        disabled={isBlocked}
        onPress={start}
        className={isBlocked ? 'opacity-50' : undefined}
        testID="import-confirm"
      />
    </Footer>
  );
}
