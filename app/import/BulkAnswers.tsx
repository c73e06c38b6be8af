import type { ReactElement } from 'react';

import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/host';
import { sideOf } from '@/domain/kind';
import { isSumOrFlow, questionsOf, type Choice, type Column, type ImportPlan } from '@/services/csv';

/** What may be a debt, or is named like one of the user's accounts, stays a question. */
const mayBeNewAsset = ({ last }: Column, { use, kind, accountId }: Choice): boolean =>
  !use && !accountId && last >= 0 && sideOf(kind) === 'asset';
const hasOpenEnd = (column: Column, choice: Choice): boolean => questionsOf(column, choice).end;

const ANSWERS = [
  { name: 'assets', fits: mayBeNewAsset, answer: { use: 'account' } },
  { name: 'open', fits: hasOpenEnd, answer: { isClosed: false } },
  { name: 'closed', fits: hasOpenEnd, answer: { isClosed: true } },
] as const;

interface BulkAnswersProps {
  plan: ImportPlan;
  proposed: readonly Choice[];
  onChange(choices: Choice[]): void;
}

/** Answers many questions of one sort at once, but never one about a flow or a total. */
export function BulkAnswers({ plan: { file, choices }, proposed, onChange }: BulkAnswersProps): ReactElement {
  const t = useTranslate();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {ANSWERS.map(({ name, fits, answer }) => {
        function takes(choice: Choice, index: number): boolean {
          const column = file.columns[index] as Column;
          return fits(column, choice) && !isSumOrFlow(column);
        }
        const answerAll = (): void =>
          onChange(
            choices.map((choice, index) => (takes(choice, index) ? { ...choice, ...answer } : choice)),
          );
        return (
          proposed.findIndex(takes) !== proposed.findLastIndex(takes) && (
            <Button
              key={name}
              small
              look="soft"
              className="mt-2"
              label={t(`csv.rest.${name}`)}
              onPress={answerAll}
              testID={`import-rest-${name}`}
            />
          )
        );
      })}
    </View>
  );
}
