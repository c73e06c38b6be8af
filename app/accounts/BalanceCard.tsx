import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountSentence, toneOf } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { AmountField } from '@/components/keypad/AmountField';
import type { Pad } from '@/components/keypad/pad';
import { Card } from '@/components/ui/Card';
import { usePageWidth } from '@/components/ui/Display';
import { ErrorLine } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { Account } from '@/domain/account';
import { parseAmount } from '@/domain/amountText';
import { sideOf } from '@/domain/kind';

import type { AccountForm } from './useAccountForm';

const CARD_PADDING = 16;

interface BalanceCardProps {
  account?: Account;
  form: AccountForm;
  pad: Pad;
  onSubmit(): void;
}

/** The editor's large amount, and how far it is from the stored one. */
export function BalanceCard({ account, form, pad, onSubmit }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, balance: text } = form.values;
  const side = sideOf(kind);
  const label = t(`account.balance.${side}`, { code: format.currency });
  const amount = text === null ? account?.balance : parseAmount(text, format.rules).amount;
  const change = account && amount !== undefined ? amount - account.balance : 0n;
  const error = form.touched.balance ? form.errors.balance : undefined;
  return (
    <Card className="gap-2 rounded-3xl">
      <Text variant="label" className="text-center">
        {label}
      </Text>
      <AmountField
        pad={pad}
        id="balance"
        label={label}
        resting={amount === undefined ? (text ?? '') : format.amount(amount)}
        width={usePageWidth() - 2 * CARD_PADDING}
        size={34}
        invalid={error !== undefined}
        onSubmit={onSubmit}
        className="text-center font-dm-bold"
        testID="account-balance"
      />
      <ErrorLine message={error} testID="account-balance-error" />
      {account && (
        <Text variant="caption" className="text-center" testID="account-was">
          {t('confirm.was', { amount: format.amount(account.balance) })}
          {change !== 0n && (
            <AmountSentence variant="caption" className={toneOf(change, side)}>
              {` ${format.signed(change)}`}
            </AmountSentence>
          )}
        </Text>
      )}
    </Card>
  );
}
