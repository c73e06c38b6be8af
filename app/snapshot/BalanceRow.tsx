import { memo, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Amount, widthInEms } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { AmountField, FIELD_INSET } from '@/components/keypad/AmountField';
import type { Pad } from '@/components/keypad/pad';
import { Button } from '@/components/ui/Button';
import { usePageWidth, useTextScale } from '@/components/ui/Display';
import { ErrorLine } from '@/components/ui/Field';
import { useReveal } from '@/components/ui/FormScroll';
import { View, type ViewHandle } from '@/components/ui/host';
import { Pencil } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/components/Words';
import { accountOfField, factorField } from '@/domain/draft';
import { rowField } from '@/domain/sheetEntries';
import { useHeld } from '@/hooks/useHeld';
import { cn } from '@/utils/cn';

import { RowCaption } from './RowCaption';
import { useSheetFigures, type CheckedEntry, type SheetReader } from './useSheetFigures';

interface BalanceRowProps {
  reader: SheetReader;
  index: number;
  pad: Pad;
  /** Asks for a field for the units or the share. Absent once there is one. */
  onUnfold?(id: string): void;
  /** Until Save is tried, an error waits for the field to be left. */
  wasSaveTried: boolean;
  isJustAdded: boolean;
}

/** Scrolls its row into view. */
function InView(): ReactElement {
  const view = useRef<ViewHandle>(null);
  const reveal = useReveal();
  const [isDone, setDone] = useState(false);
  function onLayout(): void {
    reveal(view.current);
    setDone(true);
  }
  return (
    <View
      ref={view}
      collapsable={false}
      onLayout={isDone ? undefined : onLayout}
      pointerEvents="none"
      className="absolute inset-0"
    />
  );
}

const NARROWEST_FIELD_EMS = 7;
const NARROWEST_NAME = 110;
const GAP = 12;

/** The field is beside the name or, where that leaves too little room, above the caption: never below it. */
export const BalanceRow = memo(function BalanceRow(props: BalanceRowProps): ReactElement {
  const { reader, index, pad, wasSaveTried } = props;
  const entry = useSheetFigures(reader, ({ entries }) => entries[index] as CheckedEntry);
  const { row, amount, error, isFactorError, typed } = entry;
  const { accountId, accountName: name, factor } = row;
  const t = useWords();
  const format = useFormat();
  const scale = useTextScale();
  const pageWidth = usePageWidth();
  const isInUse = useStore(pad.state, ({ inUse }) => accountOfField(inUse?.id ?? '') === accountId);
  const resting = (id: string): string => format.field(rowField(row, id, typed, format.rules));
  const shown = resting(accountId);
  const ems = useHeld(Math.max(NARROWEST_FIELD_EMS, error ? 0 : widthInEms(shown) * 0.92), isInUse);
  const isStacked = pageWidth - ems * 16 * scale - FIELD_INSET < NARROWEST_NAME * scale;
  const width = isStacked ? pageWidth : ems * 16 * scale + FIELD_INSET;
  const productRoom = isStacked ? pageWidth : Math.min(pageWidth * 0.45, pageWidth - width) - GAP;
  const message = error && (wasSaveTried || !isInUse) ? format.amountError(error) : null;
  const caption = <RowCaption {...entry} plan={reader.plan} />;
  const line = isStacked ? 'gap-1' : 'flex-row items-start justify-between gap-3';
  return (
    <View className="gap-1 border-t border-line py-2" testID="snapshot-row">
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
          isEdited={typed?.text !== undefined}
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
              label={format.factorValue(factor)}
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
                resting={resting(factorField(accountId))}
                width={width}
                isEdited={typed?.factorText !== undefined}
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
      {props.isJustAdded && <InView />}
    </View>
  );
});
