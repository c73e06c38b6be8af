import type { ReactElement } from 'react';

import { Amount, AmountSentence, toneOf } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { AmountField, fitsField } from '@/components/keypad/AmountField';
import { useFieldInUse, type Keypad } from '@/components/keypad/useKeypad';
import { useTranslate } from '@/components/Translation';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Choice';
import { useShouldStack, usePageWidth, useTextScale } from '@/components/ui/Display';
import { ErrorLine, Field } from '@/components/ui/Field';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import type { Account } from '@/domain/account';
import type { Day } from '@/domain/day';
import { allowsUnits, type FactorMode, type Figure } from '@/domain/factor';
import { sideOf } from '@/domain/kind';
import { useFrozenWhile } from '@/hooks/useFrozenWhile';
import { useAppState } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

import type { BalanceField, Mode } from './balanceFields';
import type { AccountForm } from './useAccountForm';

const CARD_PADDING = 16;
const BETWEEN_FIELDS = 32;
const LARGE = 34;
/** Side by side, a field must have room for at least this. */
const A_THIRD = '33.33333333%';

interface BalanceCardProps {
  account?: Account;
  date?: Day;
  form: AccountForm;
  keypad: Keypad;
  onSubmit(): void;
}

/** An error shows at once, but for those that every entry passes through: an empty field, and a share of 0. */
function useError({ form, keypad }: BalanceCardProps): (id: BalanceField) => string | undefined {
  const format = useFormat();
  const inUse = useFieldInUse(keypad);
  return (id) => {
    const error = form.balance.errors[id];
    const mayPass = error === 'empty' || (error === 'notAShare' && id === inUse);
    return error && (form.touched.mode || !mayPass) ? format.amountError(error) : undefined;
  };
}

function Figures(props: BalanceCardProps & { mode: FactorMode }): ReactElement {
  const { mode, form, keypad, onSubmit } = props;
  const t = useTranslate();
  const format = useFormat();
  const errorOf = useError(props);
  const room = usePageWidth() - 2 * CARD_PADDING;
  const half = (room - BETWEEN_FIELDS) / 2;
  const resting = (figure: Figure): string => format.field(form.field(`${mode}.${figure}`));
  const fitsSideBySide = [A_THIRD, resting('value'), resting('price')].every((text) => fitsField(text, half));
  // No field moves while it is typed in.
  const isStacked = useFrozenWhile(useShouldStack() || !fitsSideBySide, useFieldInUse(keypad) !== undefined);
  const width = isStacked ? room : half;
  const field = (figure: Figure): ReactElement => (
    <Field label={t(`factor.${mode}.${figure}`)}>
      <AmountField
        keypad={keypad}
        id={`${mode}.${figure}`}
        label={t(`factor.${mode}.${figure}`)}
        resting={resting(figure)}
        width={width}
        invalid={errorOf(`${mode}.${figure}`) !== undefined}
        onSubmit={figure === 'price' ? onSubmit : undefined}
        testID={figure === 'price' ? 'account-balance' : 'account-factor'}
      />
    </Field>
  );
  return (
    <>
      <View className={cn('pt-1', isStacked ? 'gap-2' : 'flex-row items-end')}>
        {field('value')}
        {!isStacked && (
          <Text className="flex-1 pb-3.5 text-center text-muted">{t(`factor.${mode}.times`)}</Text>
        )}
        {field('price')}
      </View>
      <ErrorLine message={errorOf(`${mode}.value`)} testID="account-factor-error" />
      <ErrorLine message={errorOf(`${mode}.price`)} testID="account-balance-error" />
    </>
  );
}

/** The editor's large amount: typed as it is, or the product of two figures. */
export function BalanceCard(props: BalanceCardProps): ReactElement {
  const { account, date, form, keypad, onSubmit } = props;
  const t = useTranslate();
  const format = useFormat();
  const error = useError(props)('amount');
  const room = usePageWidth() - 2 * CARD_PADDING;
  const scale = useTextScale();
  const today = useAppState((state) => state.today);
  const { kind, mode } = form.values;
  const side = sideOf(kind);
  const code = format.currency;
  const label = date
    ? t(`account.balanceOn.${side}`, { code, date: format.day(date) })
    : t(`account.balance.${side}`, { code });
  const isUnclear = Object.values(form.balance.errors).some(Boolean);
  const amount = isUnclear ? undefined : (form.balance.edit.balance ?? account?.balance);
  const change = account && amount !== undefined ? amount - account.balance : 0n;
  const modes: Mode[] =
    allowsUnits(kind) || mode === 'units' ? ['amount', 'units', 'share'] : ['amount', 'share'];
  const was = account && t('confirm.was', { amount: format.amount(account.balance) });
  return (
    <Card className="gap-2 rounded-3xl">
      <Text variant="label" className="text-center">
        {label}
      </Text>
      {mode === 'amount' ? (
        <AmountField
          keypad={keypad}
          id={mode}
          label={label}
          resting={format.field(form.field(mode))}
          width={room}
          size={LARGE}
          invalid={error !== undefined}
          onSubmit={onSubmit}
          className="text-center font-dm-bold"
          testID="account-balance"
        />
      ) : (
        // Its height is fixed, so that the fields below stay put as the figure grows.
        <View className="h-[62px] items-center justify-center">
          {amount === undefined ? (
            <Text variant="display" className="text-muted" testID="account-product">
              {t('noFigure')}
            </Text>
          ) : (
            <Amount value={amount} size={LARGE / scale} room={room} testID="account-product" />
          )}
        </View>
      )}
      <ErrorLine message={error} testID="account-balance-error" />
      {was && (
        <View
          className="flex-row flex-wrap justify-center gap-x-1"
          style={{ minHeight: 16 * scale * Math.floor(scale) }}
          testID="account-was"
        >
          <AmountSentence variant="caption">{was}</AmountSentence>
          {change !== 0n && (
            <AmountSentence variant="caption" className={toneOf(change, side)}>
              {format.signed(change)}
            </AmountSentence>
          )}
        </View>
      )}
      <Segmented
        label={t('factor.label')}
        options={modes.map((value) => ({
          value,
          label: t(value === 'amount' ? 'factor.amount' : `factor.${value}.mode`),
          testID: `account-mode-${value}`,
        }))}
        value={mode}
        onChange={(chosen) => {
          keypad.leave();
          form.choose({ mode: chosen });
        }}
      />
      {mode !== 'amount' && <Figures {...props} mode={mode} />}
      {account && (
        <Text variant="caption" className="text-center" testID="account-age">
          {t('dashboard.updated', { age: format.age(account.valuedOn, today) })}
        </Text>
      )}
    </Card>
  );
}
