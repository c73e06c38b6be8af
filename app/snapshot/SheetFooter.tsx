import { memo, type ReactElement, type ReactNode } from 'react';

import { Amount, WorthChange, toneOf, widthInEms } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KeypadFooter } from '@/components/keypad/KeypadFooter';
import { KeypadCaption, KeypadResult } from '@/components/keypad/KeypadResult';
import { useFieldInUse, useIsKeypadOpen, type Keypad } from '@/components/keypad/useKeypad';
import { useTranslate } from '@/components/Translation';
import { Spread } from '@/components/ui/Card';
import { useShouldStack, usePageWidth, useTextScale } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { accountOfField } from '@/domain/draft';
import type { Money } from '@/domain/money';
import { fieldToFix, isChanged, startsLater } from '@/domain/sheetEntries';
import { snapshotBefore } from '@/domain/timeline';
import { useTimeline } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

import { useSheetFigures, type SheetReader } from './useSheetFigures';

const Sides = memo(function Sides({ reader }: { reader: SheetReader }): ReactElement {
  const t = useTranslate();
  const totals = useSheetFigures(reader, (figures) => figures.totals);
  const side = (name: 'assets' | 'liabilities', value: Money): ReactElement => (
    <Text variant="caption">
      {`${t(name)} `}
      <Amount value={value} variant="caption" className="font-dm-bold text-ink" testID={`snapshot-${name}`} />
    </Text>
  );
  return (
    <View className="ml-auto max-w-full items-end gap-0.5">
      {side('assets', totals.totalAssets)}
      {side('liabilities', totals.totalLiabilities)}
    </View>
  );
});

/** Ends the list with the two totals while the footer has no room for them. */
export function SideTotals({ keypad, reader }: { keypad: Keypad; reader: SheetReader }): ReactNode {
  const [shouldStack, isKeypadOpen] = [useShouldStack(), useIsKeypadOpen(keypad)];
  return (shouldStack || isKeypadOpen) && <Sides reader={reader} />;
}

/** The running net worth and a count of the rows. A tap on it goes to the next row that needs a look. */
const Summary = memo(function Summary({
  keypad,
  reader,
}: {
  keypad: Keypad;
  reader: SheetReader;
}): ReactElement {
  const { plan } = reader;
  const { entries, toCheck, totals } = useSheetFigures(reader, (figures) => figures);
  const t = useTranslate();
  const format = useFormat();
  const id = useFieldInUse(keypad);
  const shouldStack = useShouldStack();
  const scale = useTextScale();
  const pageWidth = usePageWidth();
  const before = snapshotBefore(useTimeline().visible, plan.date);

  const toFix = entries.filter(({ error }) => error);
  const later = entries.filter(({ row, typed }) => !typed && startsLater(row, plan));
  const wanting = [toFix, toCheck, later].find((some) => some.length > 0) ?? [];
  const inUse = entries.findIndex(({ row }) => row.accountId === accountOfField(id ?? ''));
  const target = wanting.find((entry) => entries.indexOf(entry) > inUse) ?? wanting[0];
  const counts = [
    t('confirm.changed', { changed: entries.filter(isChanged).length, total: entries.length }),
    toFix.length > 0 && t('confirm.toFix', { count: toFix.length }),
    toCheck.length > 0 && t('confirm.toCheck', { count: toCheck.length }),
    later.length > 0 && t('confirm.later', { count: later.length }),
  ].filter(Boolean);
  // Beside the account's name there is room for about two, and the warnings come first.
  const briefCounts =
    counts.length === 1 ? [t('netWorth'), ...counts] : counts.slice(counts.length > 2 ? 1 : 0);
  const tally = {
    className: cn('text-right', toFix.length + toCheck.length > 0 && 'font-dm-bold text-caution'),
    testID: 'snapshot-tally',
  };

  const change = before ? totals.netWorth - before.netWorth : 0n;
  const hasRoomForChange =
    !shouldStack &&
    (widthInEms(format.money(totals.netWorth)) * 16 + widthInEms(format.signed(change)) * 12) * 0.85 <
      pageWidth * 0.58;
  const summary =
    id === undefined ? (
      <>
        <Spread>
          {!shouldStack && <KeypadCaption>{t('netWorth')}</KeypadCaption>}
          <KeypadCaption {...tally}>{counts.join(' · ')}</KeypadCaption>
        </Spread>
        <Spread>
          <View className="max-w-full">
            <Amount value={totals.netWorth} withCode size={22} testID="snapshot-net-worth" />
            {!shouldStack && before && <WorthChange from={before.netWorth} to={totals.netWorth} />}
          </View>
          {!shouldStack && <Sides reader={reader} />}
        </Spread>
      </>
    ) : (
      <>
        <View className="flex-row justify-between gap-3 px-1">
          <KeypadCaption numberOfLines={1} className="flex-1" testID="keypad-account">
            {entries[inUse]?.row.accountName}
          </KeypadCaption>
          <KeypadCaption {...tally} className={cn(tally.className, 'max-w-[75%]')}>
            {briefCounts.join(' · ')}
          </KeypadCaption>
        </View>
        <View className="flex-row items-center justify-between gap-2 px-1">
          <KeypadResult
            keypad={keypad}
            room={pageWidth * 0.45}
            whenEmpty={plan.isPast ? t('confirm.leftOut') : undefined}
          />
          <View className="flex-row items-baseline gap-1">
            <Amount
              value={totals.netWorth}
              withCode
              size={16 / scale}
              room={pageWidth * 0.5}
              testID="snapshot-net-worth"
            />
            {change !== 0n && hasRoomForChange && (
              <KeypadCaption className={toneOf(change)}>{format.signed(change)}</KeypadCaption>
            )}
          </View>
        </View>
      </>
    );

  return target ? (
    <Touchable onPress={() => keypad.enter(fieldToFix(target))}>{summary}</Touchable>
  ) : (
    <View className="min-h-11">{summary}</View>
  );
});

interface SheetFooterProps {
  keypad: Keypad;
  fields: readonly string[];
  reader: SheetReader;
  error: string | null;
  busy: boolean;
  onSave(): void;
}

export function SheetFooter({ keypad, fields, reader, error, busy, onSave }: SheetFooterProps): ReactElement {
  return (
    <KeypadFooter
      keypad={keypad}
      fields={fields}
      error={error}
      save={{ onPress: onSave, busy, testID: 'snapshot-save' }}
    >
      <Summary keypad={keypad} reader={reader} />
    </KeypadFooter>
  );
}
