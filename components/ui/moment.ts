import { Platform } from 'react-native';

import { EARLIEST_DAY, type Day } from '@/domain/day';
import { utcOffsetAt, type TimeZone } from '@/domain/zone';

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
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange(event: unknown, date: Date): void;
}

/** Any day will do to carry a bare time. */
const SOME_DAY = '2024-01-10';

const fixedZoneName = (offset: number): string =>
  offset === 0 ? 'UTC' : `GMT${offset < 0 ? '-' : '+'}${new Date(Math.abs(offset)).toJSON().slice(11, 16)}`;

/**
 * What both phones' pickers take. They work at a fixed offset from UTC, because Hermes and the system disagree about
 * the local time of a past date wherever a zone's offset has changed since. Android's calendar reads its latest day
 * in the device's zone, so there the offset is the device's present one.
 */
export function pickerProps(
  { mode, value, latest, onChange }: MomentFieldProps,
  zone: TimeZone,
): PickerProps {
  const offset = Platform.OS === 'android' ? utcOffsetAt(Date.now(), zone) : 0;
  const at = (day: Day, time: string): Date => new Date(Date.parse(`${day}T${time}:00Z`) - offset);
  const clockAt = (date: Date): string => new Date(date.getTime() + offset).toJSON();
  const both = { mode, timeZoneName: fixedZoneName(offset) };
  if (mode === 'time')
    return {
      ...both,
      value: at(SOME_DAY, value),
      onValueChange: (_, date) => onChange(clockAt(date).slice(11, 16)),
    };
  return {
    ...both,
    value: at(latest && value > latest ? latest : value, '12:00'),
    minimumDate: at(EARLIEST_DAY, '00:00'),
    maximumDate: latest ? at(latest, '23:59') : undefined,
    onValueChange: (_, date) => onChange(clockAt(date).slice(0, 10)),
  };
}
