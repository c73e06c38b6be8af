import { useState, type ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Pills, Radios, type Option } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import type { Account } from '@/domain/account';
import { sideOf } from '@/domain/kind';
import { NAME_LIMIT, shortened } from '@/domain/text';
import { asAccount, asNew, kindOn, likeliestAccounts, type Choice, type questionsOf } from '@/services/csv';
import { cn } from '@/utils/cn';

import type { ColumnProps } from './ColumnRow';

const FIRST_OFFERED = 10;

interface Answer extends Option<string> {
  hint?: string;
  answer: Partial<Choice>;
}

const keyOf = ({ use, kind = 'cash', accountId, isWhole = false }: Partial<Choice>): string =>
  use === 'account' ? [accountId ?? sideOf(kind), isWhole].join() : String(use);

function UseQuestion({
  column,
  choice,
  accounts,
  onAnswer,
}: ColumnProps & { accounts: readonly Account[] }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const [offeredCount, setOfferedCount] = useState(FIRST_OFFERED);
  const answers: Answer[] = [];
  const offer = (testID: string, label: string, answer: Partial<Choice>, hint?: string): number =>
    answers.push({ value: keyOf(answer), testID, label, answer, hint });

  const offered =
    column.last < 0 ? [] : likeliestAccounts(column, choice.kind, accounts).slice(0, offeredCount);
  for (const { account, likeness } of offered) {
    const why = likeness === 'none' ? undefined : t(`csv.likeness.${likeness}`);
    offer('answer-account', account.name, asAccount(account), account.factor ? t('csv.itsValue') : why);
    if (account.factor?.mode === 'share')
      offer('answer-whole', account.name, asAccount(account, true), t('csv.theWhole'));
  }
  for (const side of column.last < 0 ? [] : (['asset', 'liability'] as const)) {
    const kind = sideOf(choice.kind) === side ? choice.kind : kindOn(side, column);
    offer(side === 'asset' ? 'answer-asset' : 'answer-debt', t(`csv.answers.${side}`), asNew(kind));
  }
  offer('answer-leave-out', t('csv.answers.leaveOut'), { use: 'leaveOut' });

  const answerFor = (key: string): Answer => answers.find(({ value }) => value === key) as Answer;
  const { name, factor } = offered[0]?.account ?? {};
  return (
    <>
      {name && (
        <Text>
          {factor
            ? t('csv.besideFactor', { name, factor: format.factorValue(factor) })
            : t('csv.whichAccount')}
        </Text>
      )}
      <Radios
        label={shortened(column.name, NAME_LIMIT)}
        options={answers}
        value={keyOf(choice)}
        onChange={(key) => onAnswer(answerFor(key).answer)}
        className="gap-2"
        look={({ value, label }, isChosen) => {
          const { hint, answer } = answerFor(value);
          return {
            className: cn(
              'max-w-full flex-row flex-wrap content-center items-center gap-x-2 rounded-3xl px-3 py-1',
              isChosen ? 'bg-accent-soft' : 'bg-field',
              answer.accountId && 'w-full',
            ),
            children: (
              <>
                <Text variant="control" className={cn('max-w-full', isChosen && 'text-accent-ink')}>
                  {label}
                </Text>
                {hint && (
                  <Text variant="caption" className="text-body">
                    {hint}
                  </Text>
                )}
              </>
            ),
          };
        }}
      />
      {offered.length > 0 && offered.length < accounts.length && (
        <Button small look="link" label={t('csv.moreAccounts')} onPress={() => setOfferedCount(Infinity)} />
      )}
    </>
  );
}

/** They stay in place once they are answered, so that the next line does not move under the finger. */
export function ColumnQuestions({
  asked,
  ...props
}: ColumnProps & { asked: ReturnType<typeof questionsOf>; accounts: readonly Account[] }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const {
    file,
    column: { name, unreadable, last },
    choice,
    onAnswer,
  } = props;
  const label = shortened(name, NAME_LIMIT);
  return (
    <>
      {asked.use && <UseQuestion {...props} />}
      {unreadable && (
        <Text>
          {t('csv.unreadable', {
            ...unreadable.first,
            text: shortened(unreadable.first.text, NAME_LIMIT),
            count: unreadable.count,
          })}
        </Text>
      )}
      {asked.cells && (
        <Pills
          label={label}
          options={[{ value: true, label: t('csv.answers.empty'), testID: 'answer-empty' }]}
          value={choice.takesUnreadableAsEmpty}
          onChange={(takesUnreadableAsEmpty) => onAnswer({ takesUnreadableAsEmpty })}
        />
      )}
      {asked.end && (
        <>
          <Text>{t('csv.thenEmpty', { date: format.day(file.dates[last] ?? '') })}</Text>
          <Pills
            label={label}
            options={[
              { value: false, label: t('csv.answers.open'), testID: 'answer-open' },
              { value: true, label: t('csv.answers.closed'), testID: 'answer-closed' },
            ]}
            value={choice.isClosed}
            onChange={(isClosed) => onAnswer({ isClosed })}
          />
        </>
      )}
    </>
  );
}
