import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Card } from '@/components/ui/Card';
import { Radios, Segmented, SwitchLabel, SwitchRow, type ChoiceProps } from '@/components/ui/Choice';
import { usePageWidth, useTextScale } from '@/components/ui/Display';
import { Field } from '@/components/ui/Field';
import { MomentField } from '@/components/ui/MomentField';
import { Text } from '@/components/ui/Text';
import { FOLLOW_UP_DAYS } from '@/domain/notificationPlan';
import { FREQUENCIES, LATEST_FIXED_DAY, quarterMonths, type DayOfMonth } from '@/domain/reminder';
import type { ReminderSchedule } from '@/domain/settings';
import { cn } from '@/utils/cn';

interface GridProps<Value> extends ChoiceProps<Value> {
  columns: number;
  testIDPrefix: string;
}

function Grid<Value extends DayOfMonth>({
  options,
  columns,
  testIDPrefix,
  ...choice
}: GridProps<Value>): ReactElement {
  return (
    <Field label={choice.label}>
      <Radios
        {...choice}
        options={options.map((option) => ({ testID: `${testIDPrefix}-${option.value}`, ...option }))}
        look={({ label, value }, isChosen) => ({
          className: cn('items-center justify-center rounded-xl', isChosen && 'bg-accent'),
          style: { width: `${99.9 / (value === 'last' ? 1 : columns)}%` },
          children: (
            <Text variant="item" className={cn('text-center', isChosen && 'text-on-accent')}>
              {label}
            </Text>
          ),
        })}
      />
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
  const t = useTranslate();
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
            label: quarterMonths(value).map(format.month).join(', '),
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
            label: format.weekday(value, 'weekdayShort'),
            name: format.weekday(value),
          }))}
          value={schedule.reminderWeekday}
          columns={columns}
          testIDPrefix="reminder-day"
          onChange={(reminderWeekday) => onChange({ reminderWeekday })}
        />
      ) : (
        <Grid<DayOfMonth>
          label={t('reminders.day')}
          options={[
            ...upTo(LATEST_FIXED_DAY).map((value) => ({ value, label: String(value) })),
            { value: 'last', label: t('reminders.lastDayOption') },
          ]}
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
      {frequency !== 'weekly' && (
        <SwitchRow
          on={schedule.reminderFollowUp}
          onPress={() => onChange({ reminderFollowUp: !schedule.reminderFollowUp })}
          testID="reminder-follow-up"
        >
          <SwitchLabel
            title={t('reminders.followUp', { count: FOLLOW_UP_DAYS })}
            hint={t('reminders.followUpBody')}
          />
        </SwitchRow>
      )}
    </Card>
  );
}
