import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/components/Format';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { MomentField } from '@/components/ui/MomentField';
import { usePageWidth, useTextScale } from '@/components/ui/Display';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FREQUENCIES, LAST_REMINDER_DAY, quarterMonths } from '@/domain/reminder';
import type { ReminderSchedule } from '@/domain/settings';
import { cn } from '@/utils/cn';

interface GridProps {
  label: string;
  options: readonly { value: number; text: string; name?: string }[];
  value: number;
  columns: number;
  testIDPrefix: string;
  onChange(value: number): void;
}

function Grid({ label, options, value, columns, testIDPrefix, onChange }: GridProps): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            aria-label={option.name}
            testID={`${testIDPrefix}-${option.value}`}
            onPress={() => onChange(option.value)}
            className={cn('items-center justify-center rounded-xl', option.value === value && 'bg-accent')}
            style={{ width: `${99.9 / columns}%` }}
          >
            <Text variant="item" className={cn('text-center', option.value === value && 'text-on-accent')}>
              {option.text}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index + 1);
const CARD_PADDING = 16;

interface ScheduleCardProps {
  schedule: ReminderSchedule;
  onChange(patch: Partial<ReminderSchedule>): void;
}

export function ScheduleCard({ schedule, onChange }: ScheduleCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstWeekday, uses24Hours } = format.locale;
  const { reminderFrequency: frequency, reminderTime: time } = schedule;
  // A week across where each cell can still be 44 points and hold its text.
  const columns = Math.min(
    7,
    Math.floor((usePageWidth() - 2 * CARD_PADDING) / Math.max(44, 36 * useTextScale())),
  );
  const weekdays = upTo(7).map((step) => ((firstWeekday + step - 2) % 7) + 1);
  return (
    <Card className="gap-4">
      <Segmented
        label={t('reminders.frequency')}
        options={FREQUENCIES.map((each) => ({
          value: each,
          label: t(`reminders.frequencies.${each}`),
          testID: `reminder-${each}`,
        }))}
        value={frequency}
        onChange={(reminderFrequency) => onChange({ reminderFrequency })}
      />
      {frequency === 'quarterly' && (
        <Grid
          label={t('reminders.months')}
          options={upTo(3).map((value) => ({
            value,
            text: quarterMonths(value).map(format.month).join(', '),
          }))}
          value={schedule.reminderFirstMonth}
          columns={1}
          testIDPrefix="reminder-cycle"
          onChange={(reminderFirstMonth) => onChange({ reminderFirstMonth })}
        />
      )}
      {frequency === 'weekly' ? (
        <Grid
          label={t('reminders.weekday')}
          options={weekdays.map((value) => ({
            value,
            text: format.weekday(value, 'weekdayShort'),
            name: format.weekday(value),
          }))}
          value={schedule.reminderWeekday}
          columns={columns}
          testIDPrefix="reminder-day"
          onChange={(reminderWeekday) => onChange({ reminderWeekday })}
        />
      ) : (
        <Grid
          label={t('reminders.day')}
          options={upTo(LAST_REMINDER_DAY).map((value) => ({ value, text: String(value) }))}
          value={schedule.reminderDay}
          columns={columns}
          testIDPrefix="reminder-day"
          onChange={(reminderDay) => onChange({ reminderDay })}
        />
      )}
      <Field label={t('reminders.time')}>
        <MomentField
          mode="time"
          label={t('reminders.time')}
          value={time}
          display={format.time(time)}
          uses24Hours={uses24Hours}
          onChange={(reminderTime) => onChange({ reminderTime })}
          testID="reminder-time"
        />
      </Field>
    </Card>
  );
}
