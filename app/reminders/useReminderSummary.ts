import type { TFunction } from 'i18next';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { quarterMonths, type ReminderRule } from '@/domain/reminder';
import { ruleOf } from '@/domain/settings';
import { useAppState } from '@/hooks/useTracker';
import type { Format } from '@/utils/format';

/** Hermes has no ordinal rules, and a reminder's day stops at 28. */
const ORDINALS: Record<number, 'one' | 'two' | 'few'> = {
  1: 'one',
  2: 'two',
  3: 'few',
  21: 'one',
  22: 'two',
  23: 'few',
};

export function sentenceOf(rule: ReminderRule, format: Format, t: TFunction): string {
  const time = format.time(rule.time);
  if (rule.frequency === 'weekly')
    return t('reminders.weekly', { weekday: format.weekday(rule.weekday), time });
  const day =
    rule.day === 'last'
      ? t('reminders.lastDay')
      : t(`reminders.ordinal.${ORDINALS[rule.day] ?? 'other'}`, { day: rule.day });
  if (rule.frequency === 'monthly') return t('reminders.monthly', { day, time });
  return t('reminders.quarterly', {
    day,
    time,
    months: quarterMonths(rule.firstMonth).map(format.month).join(', '),
  });
}

/** The schedule as one sentence, or why no reminder will come. */
export function useReminderSummary(): string {
  const t = useTranslate();
  const format = useFormat();
  const settings = useAppState((state) => state.settings);
  const isUnlocked = useAppState((state) => state.access.reminders);
  const status = useAppState((state) => state.reminderStatus);
  if (!settings.reminderEnabled || status === 'failed') return t('reminders.off');
  if (!isUnlocked) return t('reminders.paused');
  return status === 'blocked' ? t('reminders.blocked') : sentenceOf(ruleOf(settings), format, t);
}
