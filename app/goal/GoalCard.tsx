import type { ReactElement, ReactNode } from 'react';

import { AmountSentence } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Card';
import { Target } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWords } from '@/components/Words';
import { SHADOWS } from '@/constants/theme';
import { forecastOf, progressOf, type Goal } from '@/domain/goal';
import { abs, fromDecimal } from '@/domain/money';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLive } from '@/hooks/useLive';
import { useActions, useAppState, useVisibleSnapshots } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

import { useNavigator } from '../navigation/routes';

/** `500,000`, or `debt-free`. */
export function useGoalName(): string | undefined {
  const t = useWords();
  const format = useFormat();
  const goal = useAppState((state) => state.settings.goal);
  if (!goal) return undefined;
  return goal.type === 'debtFree' ? t('goal.debtFree') : format.round(fromDecimal(goal.target));
}

function Outlook({ goal }: { goal: Goal }): ReactElement {
  const t = useWords();
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const { totals, baseline } = useLive();
  // Figures that have not moved since the last snapshot say nothing of the days since.
  const now = { ...totals, date: baseline?.isAtRest ? baseline.last.date : today };
  const forecast = forecastOf(goal, useVisibleSnapshots(), now, today);
  if (!forecast) return <Text variant="caption">{t('goal.tooEarly')}</Text>;
  const { since, perMonth, date } = forecast;
  const pace =
    goal.type === 'netWorth'
      ? t('goal.perMonth', { amount: format.signed(perMonth) })
      : t(perMonth < 0n ? 'goal.owedPerMonth' : 'goal.paidPerMonth', {
          amount: format.amount(abs(perMonth)),
        });
  const figures = { pace, date: format.day(since) };
  return (
    <AmountSentence variant="caption">
      {date
        ? t('goal.forecast', { ...figures, month: format.day(date, 'longMonthYear') })
        : t('goal.noForecast', figures)}
    </AmountSentence>
  );
}

/** The goal's progress or, without a goal, one small link. */
export function GoalCard(): ReactElement {
  const t = useWords();
  const format = useFormat();
  const navigator = useNavigator();
  const goal = useAppState((state) => state.settings.goal);
  const name = useGoalName() ?? '';
  const { totals } = useLive();
  const open = (): void => navigator.navigate('Goal');
  if (!goal)
    return (
      <Button
        small
        look="link"
        glyph={Target}
        label={t('goal.set')}
        onPress={open}
        className="-my-1 self-center"
        testID="goal"
      />
    );

  const { percent, covered } = progressOf(goal, totals);
  const isDebt = goal.type === 'debtFree';
  return (
    <Touchable onPress={open} className="gap-2 rounded-3xl bg-card p-4" style={SHADOWS.resting} testID="goal">
      <Spread>
        <AmountSentence className="shrink font-dm-bold text-base text-ink">
          {t('goal.named', { goal: name })}
        </AmountSentence>
        <AmountSentence className={cn('font-dm-bold text-ink', isDebt && covered > 0n && 'text-gain')}>
          {isDebt && covered !== 0n
            ? t(covered < 0n ? 'goal.moreOwed' : 'goal.paidOff', { amount: format.amount(abs(covered)) })
            : `${percent}%`}
        </AmountSentence>
      </Spread>
      <Bar percent={percent} isGain={isDebt || percent === 100} />
      {percent === 100 ? <Text variant="caption">{t('goal.met')}</Text> : <Outlook goal={goal} />}
    </Touchable>
  );
}

/** Shown when the goal is first seen to be met, until it is dismissed or the app ends. */
export function GoalReached(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const actions = useActions();
  const goal = useAppState((state) => state.settings.goal);
  const { totals } = useLive();
  const isMet = goal !== null && progressOf(goal, totals).percent === 100;
  const [isShown, dismiss] = useAnnouncement(isMet && !goal.wasAnnounced, actions.markGoalAnnounced);
  if (!isMet || !isShown) return null;
  return (
    <Notice
      glyph={Target}
      tone="gain"
      title={t('goal.reachedTitle')}
      body={t(`goal.reached.${goal.type}`, { amount: format.money(fromDecimal(goal.target)) })}
      testID="goal-reached"
    >
      <Button small look="link" label={t('ok')} onPress={dismiss} className="-my-2 ml-auto" />
    </Notice>
  );
}
