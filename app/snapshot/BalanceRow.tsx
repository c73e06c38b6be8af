import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Amount, widthInEms } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { AmountField, FIELD_INSET } from '@/components/keypad/AmountField';
import type { Pad } from '@/components/keypad/pad';
import { Button } from '@/components/ui/Button';
import { usePageWidth, useTextScale } from '@/components/ui/Display';
import { ErrorLine } from '@/components/ui/Field';
import { View } from '@/components/ui/host';
import { Pencil } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/components/Words';
import { accountOfField, factorField } from '@/domain/draft';
import { factorAt } from '@/domain/factor';
import { fieldOf } from '@/domain/snapshotForm';
import { useHeld } from '@/hooks/useHeld';
import { cn } from '@/utils/cn';

import { RowCaption } from './RowCaption';
import { useReading, type RowReading, type SheetReader } from './useReading';

interface BalanceRowProps {
  reader: SheetReader;
  index: number;
  pad: Pad;
  /** Asks for a field for the units or the share. Absent once there is one. */
  onUnfold?(id: string): void;
  /** Until Save is tried, an error waits for the field to be left. */
  insists: boolean;
}

const NARROWEST_FIELD_EMS = 7;
const NARROWEST_NAME = 110;
const GAP = 12;

/** The field is beside the name or, where that leaves too little room, above the caption: never below it. */
export const BalanceRow = memo(function BalanceRow(props: BalanceRowProps): ReactElement {
  const { reader, index, pad, insists } = props;
  const entry = useReading(reader, ({ entries }) => entries[index] as RowReading);
  const { row, amount, error, isFactorError, typed, typedFactor } = entry;
  const { accountId, accountName: name, factor, start } = row;
  const t = useWords();
  const format = useFormat();
  const scale = useTextScale();
  const pageWidth = usePageWidth();
  const isInUse = useStore(pad.state, ({ inUse }) => accountOfField(inUse?.id ?? '') === accountId);
  const resting = (id: string, text: string | undefined): string =>
    format.field(fieldOf(row, id, text === undefined ? {} : { [id]: text }, format.rules), id === accountId);
  const shown = resting(accountId, typed);
  const ems = useHeld(Math.max(NARROWEST_FIELD_EMS, error ? 0 : widthInEms(shown) * 0.92), isInUse);
  const isStacked = pageWidth - ems * 16 * scale - FIELD_INSET < NARROWEST_NAME * scale;
  const width = isStacked ? pageWidth : ems * 16 * scale + FIELD_INSET;
  const productRoom = isStacked ? pageWidth : Math.min(pageWidth * 0.45, pageWidth - width) - GAP;
  const message = error && (insists || !isInUse) ? format.amountError(error) : null;
  const caption = <RowCaption {...entry} occasion={reader.occasion} />;
  const line = isStacked ? 'gap-1' : 'flex-row items-start justify-between gap-3';
  return (
    <View className="gap-1 border-t border-line py-2 web:[contain:layout]" testID="snapshot-row">
      <View className={line}>
        <View className={cn(!isStacked && 'min-h-12 flex-1 justify-center')}>
          <Text variant="item">{name}</Text>
          {factor ? <Text variant="caption">{t(`factor.${factor.mode}.price`)}</Text> : !isStacked && caption}
        </View>
        <AmountField
          pad={pad}
          id={accountId}
          label={factor ? t(`factor.${factor.mode}.priceOf`, { name }) : t('confirm.balanceOf', { name })}
          resting={shown}
          width={width}
          isEdited={typed !== undefined}
          invalid={message !== null && !isFactorError}
          testID="snapshot-balance"
        />
        {isStacked && !factor && caption}
      </View>
      {factor && (
        <View className={cn(line, 'flex-col-reverse', !isStacked && 'flex-row')}>
          <View className={cn(!isStacked && 'min-h-11 flex-1 justify-center')}>
            {amount !== undefined && (
              <Amount value={amount} variant="control" room={productRoom} testID="snapshot-product" />
            )}
            {caption}
          </View>
          {props.onUnfold ? (
            <Button
              small
              look="link"
              glyph={Pencil}
              label={t(`factor.${factor.mode}.change`, {
                value: format.factorValue(start ? factorAt(factor, start.balance) : factor),
              })}
              onPress={() => props.onUnfold?.(factorField(accountId))}
              className={cn('shrink self-end', !isStacked && 'max-w-[55%]')}
              testID="snapshot-change-factor"
            />
          ) : (
            <View>
              <AmountField
                pad={pad}
                id={factorField(accountId)}
                label={t(`factor.${factor.mode}.valueOf`, { name })}
                resting={resting(factorField(accountId), typedFactor)}
                width={width}
                isEdited={typedFactor !== undefined}
                invalid={message !== null && isFactorError}
                testID="snapshot-factor"
              />
              <Text variant="caption" className="text-right">
                {t(`factor.${factor.mode}.value`)}
              </Text>
            </View>
          )}
        </View>
      )}
      <ErrorLine message={message} testID="snapshot-balance-error" />
    </View>
  );
});
