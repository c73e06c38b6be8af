import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { MomentField } from '@/components/ui/MomentField';
import { isDay } from '@/domain/day';
import { useAppState } from '@/hooks/useTracker';

interface SnapshotDateFieldProps {
  value: string;
  disabled?: boolean;
  pill?: 'idle' | 'chosen';
  onChange(date: string): void;
}

export function SnapshotDateField(props: SnapshotDateFieldProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const date = isDay(props.value) ? format.day(props.value) : '';
  const named = props.value === today ? t('confirm.todayWithDate', { date }) : date;
  return (
    <MomentField
      mode="date"
      label={t('fields.date')}
      display={props.pill === 'idle' ? t('confirm.otherDate') : named}
      latest={today}
      testID="snapshot-date"
      {...props}
    />
  );
}
