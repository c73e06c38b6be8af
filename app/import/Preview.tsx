import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { View } from '@/components/ui/host';
import { PageList } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useTracker, useAppState } from '@/hooks/useTracker';
import {
  isAnswered,
  outcomeOf,
  propose,
  questionsOf,
  totalColumns,
  withChoice,
  type Choice,
  type Column,
  type ImportFile,
} from '@/services/csv';
import { cn } from '@/utils/cn';

import { BulkAnswers } from './BulkAnswers';
import { ColumnQuestions } from './ColumnQuestions';
import { ColumnRow, type ColumnProps } from './ColumnRow';
import { ColumnSheet } from './ColumnSheet';
import { Dates } from './Dates';
import { Findings } from './Findings';
import { ImportFooter } from './ImportFooter';

/** One list of the file's columns, and all that importing them would write. */
export function Preview({ file, children }: { file: ImportFile; children: ReactNode }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { store } = useTracker();
  const accounts = useAppState((state) => state.accounts);
  const snapshots = useAppState((state) => state.snapshots);
  const [proposed] = useState(() => propose(file, store.getState()));
  const [choices, setChoices] = useState(proposed);
  const [replace, setReplace] = useState(false);
  const [openedIndex, setOpenedIndex] = useState<number>();

  const { dates, columns } = file;
  const plan = useMemo(() => ({ file, choices, replace }), [file, choices, replace]);
  const openCount = columns.filter((column, index) => !isAnswered(column, choices[index] as Choice)).length;
  const outcome = useMemo(
    () => (openCount > 0 ? undefined : outcomeOf(plan, { ...store.getState(), accounts, snapshots })),
    [openCount, plan, store, accounts, snapshots],
  );
  const taken = new Set(snapshots.map(({ date }) => date));
  const totals = totalColumns(plan);

  const propsOf = (index: number): ColumnProps => ({
    file,
    column: columns[index] as Column,
    choice: choices[index] as Choice,
    onAnswer: (answer) => setChoices((all) => withChoice(all, index, answer)),
  });

  function renderItem({ item: column, index }: { item: Column; index: number }): ReactElement {
    const props = propsOf(index);
    const first = questionsOf(column, proposed[index] as Choice);
    const open = questionsOf(column, props.choice);
    const asked = {
      use: first.use || open.use,
      cells: first.cells || open.cells,
      end: first.end || open.end,
    };
    const isQuestion = Object.values(asked).includes(true);
    // Only the lines above take an account off offer, so an answer moves nothing above the finger.
    const spokenFor = new Set(
      choices.map(
        ({ use, accountId }, at) =>
          use === 'account' && at !== index && (at < index || proposed[at]?.use) && accountId,
      ),
    );
    return (
      <View
        className={cn(
          'mb-2 gap-2 rounded-2xl border bg-card p-3',
          isAnswered(column, props.choice) ? 'border-card' : 'border-accent',
        )}
        testID={isQuestion ? 'import-question' : undefined}
      >
        <ColumnRow {...props} checksSums={totals.includes(column)} onPress={() => setOpenedIndex(index)} />
        {isQuestion && (
          <ColumnQuestions
            key={index}
            {...props}
            asked={asked}
            accounts={accounts.filter(
              ({ id, archived }) => !spokenFor.has(id) && (!archived || id === proposed[index]?.accountId),
            )}
          />
        )}
      </View>
    );
  }

  const span = {
    count: dates.length,
    total: format.count(dates.length),
    first: format.day(dates[0] ?? ''),
    last: format.day(dates.at(-1) ?? ''),
  };
  return (
    <>
      <PageList
        data={columns}
        keyExtractor={(_, index) => String(index)}
        renderItem={renderItem}
        ListHeaderComponent={
          <View className="pb-3">
            <Text>{t('csv.span', span)}</Text>
            <BulkAnswers plan={plan} proposed={proposed} onChange={setChoices} />
          </View>
        }
        ListFooterComponent={
          <>
            {outcome && <Findings plan={plan} outcome={outcome} taken={taken} />}
            {outcome && (
              <Dates netWorths={outcome.netWorths} taken={taken} replace={replace} onReplace={setReplace} />
            )}
            {children}
          </>
        }
      />
      <ImportFooter plan={plan} outcome={outcome} openCount={openCount} taken={taken} />
      {openedIndex !== undefined && (
        <ColumnSheet {...propsOf(openedIndex)} onClose={() => setOpenedIndex(undefined)} />
      )}
    </>
  );
}
