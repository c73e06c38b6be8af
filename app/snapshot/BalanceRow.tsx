import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { toneOf, widthInEms } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { Spread } from '@/components/ui/Card';
import { AmountInput, ErrorLine } from '@/components/ui/Field';
import { useTextScale } from '@/components/ui/Display';
import { Text } from '@/components/ui/Text';
import { isStale } from '@/domain/account';
import type { Day } from '@/domain/day';
import { sideOf } from '@/domain/kind';
import { looksLikeTypo } from '@/domain/money';
import type { FormEntry } from '@/domain/snapshotForm';

/** What rows call on the sheet. It never changes, so a keystroke redraws one row. */
export interface RowHandlers {
  attach(accountId: string, input: TextInput | null): void;
  type(accountId: string, text: string | undefined): void;
  next(accountId: string): void;
}

interface BalanceRowProps extends FormEntry {
  typed: string | undefined;
  today: Day;
  isLast: boolean;
  /** Until Save is tried, an error waits for the field to lose focus. */
  insists: boolean;
  handlers: RowHandlers;
}

const NARROWEST_FIELD_EMS = 6.4;
const FIELD_PADDING = 30;

function Comparison({ row, amount, error, today }: FormEntry & { today: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, asOf, kind } = row;
  const change = start === null || amount === undefined ? 0n : amount - start;
  return (
    <Text variant="caption">
      {start !== null && `${t('confirm.was', { amount: format.amount(start) })} `}
      {change !== 0n && (
        <Text variant="caption" className={toneOf(change, sideOf(kind))}>{`${format.signed(change)} `}</Text>
      )}
      {change === 0n && asOf && isStale(asOf, today) && `· ${format.age(asOf, today)} `}
      {amount === undefined && !error && t('confirm.leftOut')}
      {looksLikeTypo(start ?? 0n, amount ?? 0n) && (
        <Text variant="caption" className="bg-caution-wash font-dm-bold text-caution" testID="check-this">
          {t('confirm.checkThis').replace(' ', '\u00a0')}
        </Text>
      )}
    </Text>
  );
}

export const BalanceRow = memo(function BalanceRow(props: BalanceRowProps): ReactElement {
  const { row, typed, error, isLast, insists, handlers } = props;
  const { accountId, accountName, start } = row;
  const { t } = useTranslation();
  const format = useFormat();
  const [isTyping, setTyping] = useState(false);
  const attach = useCallback(
    (input: TextInput | null) => handlers.attach(accountId, input),
    [handlers, accountId],
  );
  const untouched = start === null ? '' : format.amount(start);
  const text = typed ?? untouched;
  const message = error && (insists || !isTyping) ? format.amountError(error) : null;
  const width = Math.max(NARROWEST_FIELD_EMS, widthInEms(text) * 0.92) * 16 * useTextScale() + FIELD_PADDING;
  return (
    <View className="gap-1 border-t border-line py-2 web:[contain:layout]" testID="snapshot-row">
      <Spread className="gap-y-1">
        <View className="max-w-full grow basis-[7rem]">
          <Text variant="item">{accountName}</Text>
          <Comparison {...props} />
        </View>
        <AmountInput
          ref={attach}
          label={t('confirm.balanceOf', { name: accountName })}
          value={text}
          invalid={message !== null}
          onChangeText={(next) => {
            setTyping(true);
            handlers.type(accountId, next === untouched ? undefined : next);
          }}
          onBlur={() => setTyping(false)}
          returnKeyType={isLast ? 'done' : 'next'}
          inputAccessoryViewButtonLabel={t(isLast ? 'confirm.done' : 'confirm.next')}
          submitBehavior="submit"
          onSubmitEditing={() => handlers.next(accountId)}
          className="ml-auto max-w-full text-right"
          style={{ width }}
          testID="snapshot-balance"
        />
      </Spread>
      <ErrorLine message={message} testID="snapshot-balance-error" />
    </View>
  );
});
