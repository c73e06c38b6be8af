import type { ReactNode } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Card } from '@/components/ui/Card';
import { usePageWidth } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Icon, type IconColor } from '@/components/ui/Icon';
import { Check, Minus, X, type Glyph } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { RECORD_LENGTH, stateOf, type ReminderState } from '@/domain/reminderRecord';
import { useAppState, useTimeline } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

const LOOKS: Record<ReminderState, { box: string; icon?: { glyph: Glyph; color: IconColor } }> = {
  kept: { box: 'bg-green-wash', icon: { glyph: Check, color: 'green' } },
  skipped: { box: 'bg-field', icon: { glyph: Minus, color: 'muted' } },
  missed: { box: 'bg-loss-wash', icon: { glyph: X, color: 'loss' } },
  due: { box: 'border border-dashed border-outline' },
};
const CARD_PADDING = 16;

/** What became of the last twelve reminders. */
export function Record(): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const now = useAppState((state) => state.now);
  const record = useAppState((state) => state.reminders);
  const { past } = useTimeline();
  const size = Math.min(28, Math.floor((usePageWidth() - 2 * CARD_PADDING) / RECORD_LENGTH) - 3);
  const marks = record.map((reminder, index) => ({
    day: reminder.day,
    state: stateOf(reminder, record[index + 1], past, now),
  }));
  if (!marks[0]) return null;
  const countOf = (wanted: ReminderState): number => marks.filter(({ state }) => state === wanted).length;
  const count = marks.length - countOf('due');
  const others = (['missed', 'skipped', 'due'] as const)
    .filter(countOf)
    .map((state) => t(`reminders.tally.${state}`, { count: countOf(state) }));
  return (
    <Card className="gap-2">
      <Text variant="item" level={2} testID="reminder-record">
        {count > 0 ? t('reminders.record', { kept: countOf('kept'), count }) : t('reminders.firstDue')}
      </Text>
      <View className="flex-row gap-[3px]">
        {marks.map(({ day, state }) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={t(`reminders.marks.${state}`, { date: format.day(day) })}
            className={cn('items-center justify-center rounded-full', LOOKS[state].box)}
            style={{ width: size, height: size }}
            testID={`mark-${state === 'due' ? 'open' : state}`}
          >
            {LOOKS[state].icon && <Icon {...LOOKS[state].icon} size={12} strokeWidth={3} />}
          </View>
        ))}
      </View>
      <Text variant="caption">
        {[t('reminders.recordSince', { date: format.day(marks[0].day) }), ...others].join(' · ')}
      </Text>
    </Card>
  );
}
