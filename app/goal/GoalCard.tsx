import type { ReactElement, ReactNode } from 'react';

import { AmountSentence } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Card';
import { Target } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import type { Day } from '@/domain/day';
import { forecastOf, progressOf, standingOf, type Goal } from '@/domain/goal';
import { abs, fromDecimal, type Money } from '@/domain/money';
import { monthsUpTo } from '@/domain/position';
import { useNewlyListed } from '@/hooks/useNewlyListed';
import { useLinesOn } from '@/hooks/useSnapshotLines';
import { useActions, useAppState, usePosition, useTimeline } from '@/hooks/useTracker';
import { liveStanding } from '@/store/selectors';
import { cn } from '@/utils/cn';
import { withPlus } from '@/utils/formatAmount';

import { useReport } from '../feedback';
import { useNavigator } from '../navigation/routes';

/** `500,000`, or `debt-free`. */
export function useGoalName(): string | undefined {
  const t = useTranslate();
  const format = useFormat();
  const goal = useAppState((state) => state.settings.goal);
  if (!goal) return undefined;
  return t(`goal.names.${goal.type}`, { amount: format.round(fromDecimal(goal.target)) });
}

function Outlook({ goal, standing }: { goal: Goal; standing: Money }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const overrides = useAppState((state) => state.settings.liquidOverrides);
  const now = { date: usePosition().date, standing };
  const [{ date: since } = now] = monthsUpTo<{ date: Day }>(now, useTimeline().visible);
  const lines = useLinesOn(since).value;
  // What the user already had counts as there from the start.
  const newlyListed = useNewlyListed({ from: since });
  if (!lines || !newlyListed) return <Text variant="caption"> </Text>;
  const forecast = forecastOf(
    goal,
    { date: since, standing: standingOf(goal.type, [...lines, ...newlyListed], overrides) },
    now,
    today,
  );
  if (!forecast) return <Text variant="caption">{t('goal.tooEarly')}</Text>;
  const { perMonth, date } = forecast;
  const pace =
    goal.type !== 'debtFree'
      ? t('goal.perMonth', { amount: withPlus(perMonth, format.round(perMonth)) })
      : t(perMonth < 0n ? 'goal.owedPerMonth' : 'goal.paidPerMonth', {
          amount: format.round(abs(perMonth)),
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
  const t = useTranslate();
  const format = useFormat();
  const navigator = useNavigator();
  const goal = useAppState((state) => state.settings.goal);
  const name = useGoalName() ?? '';
  const standing = useAppState((state) => liveStanding(state, goal?.type ?? 'netWorth'));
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

  const { percent, covered } = progressOf(goal, standing);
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
      <Bar percent={percent} color={isDebt || percent === 100 ? 'green' : 'accent'} />
      {percent === 100 ? (
        <Text variant="caption">{t('goal.met')}</Text>
      ) : (
        <Outlook goal={goal} standing={standing} />
      )}
    </Touchable>
  );
}

/** Stays until it is dismissed. */
export function GoalReached(): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const actions = useActions();
  const goal = useAppState((state) => state.settings.goal);
  const report = useReport();
  if (!goal) return null;
  return (
    <Notice
      glyph={Target}
      tone="gain"
      title={t('goal.reachedTitle')}
      body={t(`goal.reached.${goal.type}`, { amount: format.money(fromDecimal(goal.target)) })}
      testID="goal-reached"
    >
      <Button
        small
        look="link"
        label={t('ok')}
        onPress={async () => report(await actions.dismissGoalReached())}
        className="-my-2 ml-auto"
      />
    </Notice>
  );
}
