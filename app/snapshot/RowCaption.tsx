import type { ReactNode } from 'react';

import { toneOf } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Text } from '@/components/ui/Text';
import { isStale } from '@/domain/age';
import { sideOf } from '@/domain/kind';
import { startsLater } from '@/domain/sheetEntries';
import type { SheetPlan } from '@/domain/sheetPlan';
import { shortened } from '@/domain/text';

import type { CheckedEntry } from './useSheetFigures';

interface RowCaptionProps extends CheckedEntry {
  plan: SheetPlan;
}

const NOTE_SHOWN = 60;

/** What a row started from and how far it has moved, once it has, and what else helps to fill it in. */
export function RowCaption({ row, amount, error, typed, plan, needsCheck }: RowCaptionProps): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { start, kind, account } = row;
  const isLater = startsLater(row, plan);
  const change = !start || amount === undefined || isLater ? 0n : amount - start.balance;
  const was = start &&
    (isLater || amount !== start.balance) && {
      amount: format.amount(start.balance),
      date: format.day(start.day),
    };
  // Only a live balance knows its age.
  const valuedOn = start?.day === account?.balanceAsOf ? account?.valuedOn : undefined;
  const remarks = [
    !typed &&
      start &&
      valuedOn &&
      !isLater &&
      isStale({ kind, balance: start.balance }, valuedOn, plan.date) &&
      t('dashboard.updated', { age: format.age(valuedOn, plan.today) }),
    amount === undefined && !error && t('confirm.leftOut'),
    account?.archived && t('confirm.archived'),
    account?.note && shortened(account.note.replace(/\s+/g, ' '), NOTE_SHOWN),
  ].filter(Boolean);
  if (!was && remarks.length === 0) return null;
  return (
    <Text variant="caption">
      {was && t(isLater ? 'confirm.onDate' : 'confirm.was', was)}
      {change !== 0n && (
        <Text variant="caption" className={toneOf(change, sideOf(kind))}>{` ${format.signed(change)}`}</Text>
      )}
      {needsCheck && ' '}
      {needsCheck && (
        <Text variant="caption" className="bg-caution-wash font-dm-bold text-caution" testID="check-this">
          {t('confirm.checkThis')}
        </Text>
      )}
      {remarks.map((remark, index) => (was || index > 0 ? ` · ${remark}` : remark)).join('')}
    </Text>
  );
}
