import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Amount, toneOf, widthInEms } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { AmountField, FIELD_INSET } from '@/components/keypad/AmountField';
import type { Pad } from '@/components/keypad/pad';
import { useIsCramped, usePageWidth, useTextScale } from '@/components/ui/Display';
import { ErrorLine } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { isStale } from '@/domain/account';
import { sideOf, type Kind } from '@/domain/kind';
import type { Money } from '@/domain/money';
import { startsLater, type Occasion, type SheetEntry } from '@/domain/snapshotForm';
import { shortened } from '@/domain/text';
import { useHeld } from '@/hooks/useHeld';
import { cn } from '@/utils/cn';

/** A kind and its subtotal. Its height never changes, or a keystroke would move the fields below. */
export const SheetHeading = memo(function SheetHeading({
  kind,
  total,
}: {
  kind: Kind;
  total: Money;
}): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const pageWidth = usePageWidth();
  return (
    <View className={cn('pb-2 pt-3', !isCramped && 'flex-row items-center justify-between')}>
      <Text variant="label" level={2}>
        {t(`kinds.${kind}`)}
      </Text>
      <View className="justify-center" style={{ height: 20 * useTextScale() }}>
        <Amount
          value={total}
          variant="control"
          room={pageWidth * (isCramped ? 1 : 0.55)}
          testID={`subtotal-${kind}`}
        />
      </View>
    </View>
  );
});

interface BalanceRowProps extends SheetEntry {
  pad: Pad;
  occasion: Occasion;
  typed: string | undefined;
  isDoubtful: boolean;
  /** Until Save is tried, an error waits for the field to be left. */
  insists: boolean;
}

const NOTE_SHOWN = 60;

function Caption({ row, amount, error, occasion, isDoubtful }: BalanceRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, kind, account } = row;
  const isLater = startsLater(row, occasion);
  const change = !start || amount === undefined || isLater ? 0n : amount - start.balance;
  const was = start && {
    amount: format.amount(start.balance),
    date: format.day(start.day),
  };
  const remarks = [
    change === 0n &&
      start &&
      !isLater &&
      isStale(start.day, occasion.date) &&
      format.age(start.day, occasion.today),
    amount === undefined && !error && t('confirm.leftOut'),
    account?.archived && t('confirm.archived'),
    account?.note && shortened(account.note.replace(/\s+/g, ' '), NOTE_SHOWN),
  ].filter(Boolean);
  return (
    <Text variant="caption">
      {was && t(isLater ? 'confirm.onDate' : 'confirm.was', was)}
      {change !== 0n && (
        <Text variant="caption" className={toneOf(change, sideOf(kind))}>{` ${format.signed(change)}`}</Text>
      )}
      {isDoubtful && ' '}
      {isDoubtful && (
        <Text variant="caption" className="bg-caution-wash font-dm-bold text-caution" testID="check-this">
          {t('confirm.checkThis')}
        </Text>
      )}
      {remarks.map((remark, index) => (was || index > 0 ? ` · ${remark}` : remark)).join('')}
    </Text>
  );
}

const NARROWEST_FIELD_EMS = 7;
const NARROWEST_NAME = 110;

/** The field is beside the name or, where that leaves too little room, above the caption: never below it. */
export const BalanceRow = memo(function BalanceRow(props: BalanceRowProps): ReactElement {
  const { row, typed, amount, error, pad, insists } = props;
  const { accountId, accountName } = row;
  const { t } = useTranslation();
  const format = useFormat();
  const scale = useTextScale();
  const pageWidth = usePageWidth();
  const isInUse = useStore(pad.state, ({ inUse }) => inUse?.id === accountId);
  const resting = amount === undefined ? (typed ?? '') : format.amount(amount);
  const ems = useHeld(Math.max(NARROWEST_FIELD_EMS, error ? 0 : widthInEms(resting) * 0.92), isInUse);
  const width = ems * 16 * scale + FIELD_INSET;
  const isStacked = pageWidth - width < NARROWEST_NAME * scale;
  const message = error && (insists || !isInUse) ? format.amountError(error) : null;
  const caption = <Caption {...props} />;
  return (
    <View className="gap-1 border-t border-line py-2 web:[contain:layout]" testID="snapshot-row">
      <View className={isStacked ? 'gap-1' : 'flex-row items-start gap-3'}>
        <View className={cn(!isStacked && 'min-h-12 flex-1 justify-center')}>
          <Text variant="item">{accountName}</Text>
          {!isStacked && caption}
        </View>
        <AmountField
          pad={pad}
          id={accountId}
          label={t('confirm.balanceOf', { name: accountName })}
          resting={resting}
          width={isStacked ? pageWidth : width}
          isEdited={typed !== undefined}
          invalid={message !== null}
          testID="snapshot-balance"
        />
        {isStacked && caption}
      </View>
      <ErrorLine message={message} testID="snapshot-balance-error" />
    </View>
  );
});
