import type { ReactNode } from 'react';

import { useFormat } from '@/components/Format';
import { Card, Spread } from '@/components/ui/Card';
import { usePageWidth } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { Check, X } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/components/Words';
import { marksOf } from '@/domain/due';
import type { ReminderRule } from '@/domain/reminder';
import { useAppState, useTimeline } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

const LOOKS = { kept: 'bg-green-wash', missed: 'bg-field', open: 'border border-dashed border-outline' };
const CARD_PADDING = 16;

/** Which of the last twelve periods have their snapshot. */
export function Record({ rule }: { rule: ReminderRule }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const now = useAppState((state) => state.now);
  const dates = useTimeline().visible.map(({ date }) => date);
  const size = Math.min(28, Math.floor((usePageWidth() - 2 * CARD_PADDING) / 12) - 3);
  const marks = marksOf(rule, dates, now);
  const [first, last] = [marks[0], marks.at(-1)];
  if (!first || !last) return null;
  const kept = marks.filter(({ state }) => state === 'kept').length;
  const count = marks.filter(({ state }) => state !== 'open').length;
  return (
    <Card className="gap-2">
      <Text variant="item" level={2} testID="reminder-record">
        {t(`reminders.record.${rule.frequency}`, { kept, count })}
      </Text>
      <View className="gap-1 self-start">
        <View className="flex-row gap-[3px]">
          {marks.map(({ day, state }) => (
            <View
              key={day}
              accessible
              role="img"
              aria-label={t(`reminders.marks.${state}`, { date: format.day(day) })}
              className={cn('items-center justify-center rounded-full', LOOKS[state])}
              style={{ width: size, height: size }}
              testID={`mark-${state}`}
            >
              {state !== 'open' && (
                <Icon
                  glyph={state === 'kept' ? Check : X}
                  color={state === 'kept' ? 'green' : 'muted'}
                  size={12}
                  strokeWidth={3}
                />
              )}
            </View>
          ))}
        </View>
        <Spread>
          {[...new Set([first, last])].map(({ day }) => (
            <Text key={day} variant="caption">
              {format.day(day, rule.frequency === 'weekly' ? 'short' : 'monthYear')}
            </Text>
          ))}
        </Spread>
      </View>
    </Card>
  );
}
