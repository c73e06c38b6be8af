import { EARLIEST_DAY, type Day } from '@/domain/day';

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
  timeZoneName: 'UTC';
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange(event: unknown, date: Date): void;
}

const inUtc = (day: Day, time: string): Date => new Date(`${day}T${time}:00Z`);

/** Any day will do to carry a bare time. */
const SOME_DAY = '2024-01-10';

/**
 * What both phones' pickers take. They work in UTC, because Hermes and the system disagree about the local time
 * of a past date wherever a zone's offset has changed since.
 */
export function pickerProps({ mode, value, latest, onChange }: MomentFieldProps): PickerProps {
  const both = { mode, timeZoneName: 'UTC' } as const;
  if (mode === 'time')
    return {
      ...both,
      value: inUtc(SOME_DAY, value),
      onValueChange: (_, date) => onChange(date.toJSON().slice(11, 16)),
    };
  return {
    ...both,
    value: inUtc(value, '12:00'),
    minimumDate: inUtc(EARLIEST_DAY, '00:00'),
    maximumDate: latest ? inUtc(latest, '23:59') : undefined,
    onValueChange: (_, date) => onChange(date.toJSON().slice(0, 10)),
  };
}
