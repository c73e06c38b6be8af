import { memo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { AmountField } from '@/components/keypad/AmountField';
import { AmountRow, useRowLayout } from '@/components/keypad/AmountRow';
import type { Keypad } from '@/components/keypad/useKeypad';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { usePageWidth } from '@/components/ui/Display';
import { ErrorLine } from '@/components/ui/Field';
import { useScrollIntoView } from '@/components/ui/FormScroll';
import { View, type ViewHandle } from '@/components/ui/host';
import { Pencil } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { accountOfField, factorField } from '@/domain/draft';
import { rowField } from '@/domain/sheetEntries';
import { cn } from '@/utils/cn';

import { RowCaption } from './RowCaption';
import { useSheetFigures, type CheckedEntry, type SheetReader } from './useSheetFigures';

interface BalanceRowProps {
  reader: SheetReader;
  index: number;
  keypad: Keypad;
  /** Asks for a field for the units or the share. Absent once there is one. */
  onUnfold?(id: string): void;
  /** Until Save is tried, an error waits for the field to be left. */
  wasSaveTried: boolean;
  isJustAdded: boolean;
}

/** Scrolls its row into view. */
function InView(): ReactElement {
  const view = useRef<ViewHandle>(null);
  const scrollIntoView = useScrollIntoView();
  const [isDone, setDone] = useState(false);
  function onLayout(): void {
    scrollIntoView(view.current);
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

const GAP = 12;

/** In a row with two figures, each field says which it holds. */
function Named({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-0.5">
      <Text variant="caption" className="px-1 text-right">
        {name}
      </Text>
      {children}
    </View>
  );
}

export const BalanceRow = memo(function BalanceRow(props: BalanceRowProps): ReactElement {
  const { reader, index, keypad, wasSaveTried, onUnfold } = props;
  const entry = useSheetFigures(reader, ({ entries }) => entries[index] as CheckedEntry);
  const { row, amount, error, isFactorError, typed } = entry;
  const { accountId, accountName: name, factor } = row;
  const t = useTranslate();
  const format = useFormat();
  const pageWidth = usePageWidth();
  const isInUse = useStore(keypad.state, ({ inUse }) => accountOfField(inUse?.id ?? '') === accountId);
  const resting = (id: string): string => format.field(rowField(row, id, typed, format.rules));
  const shown = resting(accountId);
  const { isStacked, fieldWidth } = useRowLayout(error ? '' : shown, isInUse);
  const message = error && (wasSaveTried || !isInUse) ? format.amountError(error) : null;
  const field = (
    <AmountField
      keypad={keypad}
      id={accountId}
      label={factor ? t(`factor.${factor.mode}.priceOf`, { name }) : t('confirm.balanceOf', { name })}
      resting={shown}
      width={fieldWidth}
      isEdited={typed?.text !== undefined}
      invalid={message !== null && !isFactorError}
      testID="snapshot-balance"
    />
  );
  return (
    <AmountRow
      isStacked={isStacked}
      name={<Text variant="item">{name}</Text>}
      field={factor ? <Named name={t(`factor.${factor.mode}.price`)}>{field}</Named> : field}
      caption={!factor && <RowCaption {...entry} plan={reader.plan} />}
      testID="snapshot-row"
    >
      {factor && (
        <View className={isStacked ? 'flex-col-reverse gap-1' : 'flex-row items-start justify-between gap-3'}>
          <View className={cn(!isStacked && 'min-h-11 flex-1 justify-center')}>
            {amount !== undefined && (
              <View className="flex-row flex-wrap items-baseline gap-x-1">
                <Text variant="caption">{t(`factor.${factor.mode}.worth`)}</Text>
                <Amount
                  value={amount}
                  variant="control"
                  room={isStacked ? pageWidth : Math.min(pageWidth * 0.45, pageWidth - fieldWidth) - GAP}
                  testID="snapshot-product"
                />
              </View>
            )}
            <RowCaption {...entry} plan={reader.plan} />
          </View>
          {onUnfold ? (
            <Button
              small
              look="link"
              glyph={Pencil}
              label={format.factorValue(factor)}
              onPress={() => onUnfold(factorField(accountId))}
              className={cn('shrink self-end', !isStacked && 'max-w-[55%]')}
              testID="snapshot-change-factor"
            />
          ) : (
            <Named name={t(`factor.${factor.mode}.value`)}>
              <AmountField
                keypad={keypad}
                id={factorField(accountId)}
                label={t(`factor.${factor.mode}.valueOf`, { name })}
                resting={resting(factorField(accountId))}
                width={fieldWidth}
                isEdited={typed?.factorText !== undefined}
                invalid={message !== null && isFactorError}
                testID="snapshot-factor"
              />
            </Named>
          )}
        </View>
      )}
      <ErrorLine message={message} testID="snapshot-balance-error" />
      {props.isJustAdded && <InView />}
    </AmountRow>
  );
});
