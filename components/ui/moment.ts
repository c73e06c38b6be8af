import { lightFormat } from 'date-fns/lightFormat';

import { dayOf, EARLIEST_DAY, noonOf, type Day } from '@/domain/day';
import { momentOn } from '@/domain/reminder';

export interface MomentFieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. A browser's date field gives '' while it is half typed. */
  value: string;
  /** The value in words. */
  display: string;
  label: string;
  latest?: Day;
  uses24Hours?: boolean;
  disabled?: boolean;
  /** Drawn as one of a row of pills. */
  pill?: 'idle' | 'chosen';
  testID?: string;
  onChange(value: string): void;
}

interface PickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange(event: unknown, date: Date): void;
}

/** A day with no daylight-saving change anywhere, to carry a bare time. */
const PLAIN_DAY = '2024-01-10';

/** What both phones' pickers take. Days go in at local noon, which no zone moves to another day. */
export function pickerProps({ mode, value, latest, onChange }: MomentFieldProps): PickerProps {
  if (mode === 'time') {
    return {
      mode,
      value: momentOn(PLAIN_DAY, value),
      onValueChange: (_, date) => onChange(lightFormat(date, 'HH:mm')),
    };
  }
  return {
    mode,
    value: noonOf(value),
    minimumDate: noonOf(EARLIEST_DAY),
    maximumDate: latest ? momentOn(latest, '23:59') : undefined,
    onValueChange: (_, date) => onChange(dayOf(date)),
  };
}
