import { useState, type ReactElement } from 'react';

import { AmountSentence } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { AmountField } from '@/components/keypad/AmountField';
import { KeypadFooter } from '@/components/keypad/KeypadFooter';
import { KeypadResult } from '@/components/keypad/KeypadResult';
import { useKeypad } from '@/components/keypad/useKeypad';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choice';
import { usePageWidth } from '@/components/ui/Display';
import { ErrorLine, Field } from '@/components/ui/Field';
import { FormScroll } from '@/components/ui/FormScroll';
import { Page } from '@/components/ui/Page';
import { parseAmount } from '@/domain/amountText';
import { fieldText } from '@/domain/figures';
import { GOAL_TYPES } from '@/domain/goal';
import { fromDecimal } from '@/domain/money';
import { useActions, useAppState, usePosition } from '@/hooks/useTracker';
import { liveStanding } from '@/store/selectors';

import { failureText } from '../feedback';
import type { ScreenProps } from '../navigation/routes';
import { useFormWrite } from '../navigation/useFormExit';

const FIELDS = ['target'];

export function GoalScreen({ navigation }: ScreenProps<'Goal'>): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const format = useFormat();
  const width = usePageWidth();
  const { totals } = usePosition();
  const [goal] = useState(useAppState((state) => state.settings.goal));
  const [type, setType] = useState(goal?.type ?? (totals.netWorth < 0n ? 'debtFree' : 'netWorth'));
  const standing = useAppState((state) => liveStanding(state, type));
  const [typed, setTyped] = useState<string>();
  const { run, busy, outcome, forgetOutcome } = useFormWrite(typed !== undefined);

  const { rules } = format;
  const { text } = fieldText(
    typed,
    goal && goal.type !== 'debtFree' ? fromDecimal(goal.target) : undefined,
    rules,
  );
  const { amount, error } = type !== 'debtFree' ? parseAmount(text, rules) : { amount: 0n, error: undefined };
  const keypad = useKeypad({
    fields: FIELDS,
    read: () => ({ text, rules }),
    write(_id, next) {
      setTyped(next);
      forgetOutcome();
    },
  });

  const save = (): Promise<void> =>
    run(async () => {
      // Saving it as it is must not start its bar again.
      if (goal?.type === type && fromDecimal(goal.target) === amount) return 'saved';
      return amount === undefined ? 'invalid' : actions.setGoal(type, amount);
    });

  const message = outcome === 'invalid' && (error ? format.amountError(error) : t(`goal.already.${type}`));
  const label = t(type === 'liquid' ? 'goal.liquidTarget' : 'goal.target', { code: format.currency });
  return (
    <Page title={t('goal.title')} onBack={navigation.goBack}>
      <FormScroll>
        <Segmented
          label={t('goal.title')}
          options={GOAL_TYPES.map((value) => ({
            value,
            label: t(`goal.types.${value}`),
            testID: `goal-${value}`,
          }))}
          value={type}
          onChange={(chosen) => {
            keypad.leave();
            setType(chosen);
            forgetOutcome();
          }}
        />
        {type !== 'debtFree' && (
          <Field label={label}>
            <AmountField
              keypad={keypad}
              id="target"
              label={label}
              resting={format.field({ text, rules })}
              width={width}
              size={34}
              invalid={Boolean(message)}
              onSubmit={save}
              className="text-center font-dm-bold"
              testID="goal-target"
            />
          </Field>
        )}
        <ErrorLine message={message || null} testID="goal-error" />
        <AmountSentence className="text-center">
          {t(`goal.now.${type}`, {
            amount: format.money(type === 'debtFree' ? -standing : standing),
          })}
        </AmountSentence>
        {goal && (
          <Button
            small
            look="dangerLink"
            label={t('goal.remove')}
            onPress={() => run(actions.removeGoal)}
            testID="goal-remove"
          />
        )}
      </FormScroll>
      <KeypadFooter
        keypad={keypad}
        fields={FIELDS}
        error={failureText(outcome)}
        save={{ onPress: save, busy, testID: 'goal-save' }}
      >
        <KeypadResult keypad={keypad} room={width} />
      </KeypadFooter>
    </Page>
  );
}
