import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { SectionLabel } from '@/components/Row';
import { Button } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Card';
import { PageList } from '@/components/ui/Page';
import { useWords } from '@/components/Words';
import { sideOf } from '@/domain/kind';
import { useTracker, useAppState } from '@/hooks/useTracker';
import {
  answerUse,
  isAnswered,
  outcomeOf,
  propose,
  type Choice,
  type Column,
  type ImportFile,
} from '@/services/csv';

import { ColumnRow } from './ColumnRow';
import { ColumnSheet } from './ColumnSheet';
import { Dates } from './Dates';
import { Findings } from './Findings';
import { ImportFooter } from './ImportFooter';
import { QuestionCard } from './QuestionCard';

interface Item {
  type: 'use' | 'closed' | 'findings' | 'column';
  /** The column's. */
  index: number;
}

function itemsOf(proposed: readonly Choice[]): Item[] {
  const questions = proposed.flatMap(({ use, isClosed }, index): Item[] => [
    ...(use ? [] : [{ type: 'use', index } as const]),
    ...(isClosed === undefined && use !== 'leaveOut' ? [{ type: 'closed', index } as const] : []),
  ]);
  return [
    ...questions,
    { type: 'findings', index: 0 },
    ...proposed.map((_, index): Item => ({ type: 'column', index })),
  ];
}

const keyOf = ({ type, index }: Item): string => `${type} ${index}`;

/** All that an import would write, before any of it is. The reader proposes, and the user decides. */
export function Preview({ file, children }: { file: ImportFile; children: ReactNode }): ReactElement {
  const t = useWords();
  const { store } = useTracker();
  const accounts = useAppState((state) => state.accounts);
  const snapshots = useAppState((state) => state.snapshots);
  const today = useAppState((state) => state.today);
  const [proposed] = useState(() => propose(file, accounts, today));
  const [choices, setChoices] = useState(proposed);
  const [replace, setReplace] = useState(false);
  /** The index of the column whose sheet is open. */
  const [opened, setOpened] = useState<number>();

  const plan = useMemo(() => ({ file, choices, replace }), [file, choices, replace]);
  const outcome = useMemo(
    () => outcomeOf(plan, { ...store.getState(), accounts, snapshots }, store.getState().now),
    [plan, store, accounts, snapshots],
  );
  const taken = useMemo(() => new Set(snapshots.map(({ date }) => date)), [snapshots]);
  const items = useMemo(() => itemsOf(proposed), [proposed]);
  const isSettled = choices.every(isAnswered);
  const dates = isSettled ? outcome.netWorths.map(({ date }) => date) : file.dates;

  const partsOf = (index: number) => {
    const column = file.columns[index] as Column;
    return {
      column,
      choice: choices[index] as Choice,
      date: file.dates[column.last] ?? '',
      onChange: (choice: Choice) =>
        setChoices((all) => all.map((each, at) => (at === index ? choice : each))),
    };
  };

  function renderItem({ item: { type, index } }: { item: Item }): ReactElement {
    if (type === 'column') return <ColumnRow {...partsOf(index)} onPress={() => setOpened(index)} />;
    if (type !== 'findings')
      return <QuestionCard {...partsOf(index)} about={type} reason={(proposed[index] as Choice).reason} />;
    return (
      <>
        <Findings plan={plan} outcome={outcome} taken={taken} />
        <SectionLabel>{t('csv.columns')}</SectionLabel>
      </>
    );
  }

  // One whose name suggests a debt stays a question.
  const mayBeAsset = ({ use, kind }: Choice): boolean => !use && sideOf(kind) === 'asset';
  const questionCount = items.findIndex(({ type }) => type === 'findings');
  const header =
    questionCount === 0 ? null : (
      <Spread>
        <SectionLabel>{t('csv.questions', { count: questionCount })}</SectionLabel>
        {proposed.filter(mayBeAsset).length > 1 && (
          <Button
            small
            look="link"
            label={t('csv.restAreAssets')}
            onPress={() =>
              setChoices(
                choices.map((choice, index) =>
                  mayBeAsset(choice) ? answerUse(choice, file.columns[index] as Column, 'asset') : choice,
                ),
              )
            }
            testID="import-rest-assets"
          />
        )}
      </Spread>
    );
  const footer = (
    <>
      {isSettled && dates.length > 0 && (
        <Dates netWorths={outcome.netWorths} taken={taken} replace={replace} onReplace={setReplace} />
      )}
      {children}
    </>
  );
  const sheet = opened === undefined ? undefined : partsOf(opened);
  const isFree = (id: string): boolean =>
    !choices.some(({ use, accountId }, index) => index !== opened && use === 'account' && accountId === id);
  return (
    <>
      <PageList
        data={items}
        keyExtractor={keyOf}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      <ImportFooter
        plan={plan}
        outcome={outcome}
        count={dates.filter((date) => replace || !taken.has(date)).length}
      />
      {sheet && (
        <ColumnSheet
          {...sheet}
          stopsOn={sheet.date === file.dates.at(-1) ? undefined : sheet.date}
          accounts={accounts.filter(({ id }) => isFree(id))}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
