import type { ReactElement } from 'react';

import { AmountSentence } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { Pills } from '@/components/ui/Choice';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/components/Words';
import type { Day } from '@/domain/day';
import { sideOf, type Side } from '@/domain/kind';
import { NAME_LIMIT, shortened } from '@/domain/text';
import { answerClosed, answerUse, type Choice, type Column, type Reason } from '@/services/csv';
import { cn } from '@/utils/cn';

import { useReason } from './useReason';

interface QuestionCardProps {
  about: 'use' | 'closed';
  column: Column;
  /** That of the column's last value. */
  date: Day;
  /** Why it was asked. */
  reason: Reason;
  choice: Choice;
  onChange(choice: Choice): void;
}

const USES = [
  ['asset', 'answer-asset'],
  ['liability', 'answer-debt'],
  ['leaveOut', 'answer-leave-out'],
] as const;

/** Stays in its place once it is answered, so that the next does not move under the finger. */
export function QuestionCard({
  about,
  column,
  date,
  reason,
  choice,
  onChange,
}: QuestionCardProps): ReactElement {
  const t = useWords();
  const format = useFormat();
  const why = useReason()(reason);
  const name = shortened(column.name, NAME_LIMIT);
  const figures = { value: format.amount(column.values[column.last] ?? 0n), date: format.day(date) };
  const isOpen = about === 'use' ? !choice.use : choice.isClosed === undefined && choice.use !== 'leaveOut';
  return (
    <View
      className={cn('mb-2 gap-1 rounded-2xl border bg-card p-4', isOpen ? 'border-amber' : 'border-card')}
      testID="import-question"
    >
      <Text variant="strong">{name}</Text>
      <AmountSentence variant="caption" className="pb-1">
        {about === 'closed'
          ? t('csv.thenEmpty', figures)
          : t('csv.whatIsIt', figures) + (reason.by === 'unknown' ? '' : ` (${why})`)}
      </AmountSentence>
      {about === 'use' ? (
        <Pills<Side | 'leaveOut' | undefined>
          label={name}
          options={USES.map(([value, testID]) => ({ value, testID, label: t(`csv.answers.${value}`) }))}
          value={choice.use === 'account' ? sideOf(choice.kind) : choice.use}
          onChange={(answer) => answer && onChange(answerUse(choice, column, answer))}
        />
      ) : (
        <Pills
          label={name}
          options={[
            { value: false, label: t('csv.answers.open'), testID: 'answer-open' },
            { value: true, label: t('csv.answers.closed'), testID: 'answer-closed' },
          ]}
          value={choice.isClosed}
          onChange={(isClosed) => onChange(answerClosed(choice, isClosed === true))}
        />
      )}
    </View>
  );
}
