import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/components/Format';
import { Button } from '@/components/ui/Button';
import { EmptyState, Pending } from '@/components/ui/EmptyState';
import { FileSpreadsheet, TriangleAlert } from '@/components/ui/icons';
import { Page, PageScroll } from '@/components/ui/Page';
import { useProgress } from '@/components/ui/Progress';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLoaded } from '@/hooks/useLoaded';
import { toDay, writtenDate } from '@/services/csv/dates';
import { toMoney, writtenNumber } from '@/services/csv/numbers';
import { readHistory, type Answers, type Question } from '@/services/csv/readHistory';

import type { ScreenProps } from '../navigation/routes';
import { fileMessage } from '../settings/fileMessage';
import { Preview } from './Preview';
import { useStartImport } from './useStartImport';

/** Each answer shows what the example would then mean. */
function Ask({
  question: { about, example },
  onAnswer,
}: {
  question: Question;
  onAnswer(answer: Answers): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const [date, number] = [writtenDate(example), writtenNumber(example)];
  const options =
    about === 'dateOrder'
      ? (['dayFirst', 'monthFirst'] as const).map((dateOrder) => {
          const day = date && toDay(date, dateOrder, today);
          return {
            answer: { dateOrder },
            label: t(`csv.${dateOrder}`, { reading: day ? format.day(day) : example }),
          };
        })
      : (['.', ','] as const).map((decimalMark) => {
          const reading = format.amount((number && toMoney(number, decimalMark)?.amount) ?? 0n);
          return {
            answer: { decimalMark },
            label: t(decimalMark === '.' ? 'csv.point' : 'csv.comma', { reading }),
          };
        });
  return (
    <EmptyState glyph={FileSpreadsheet} title={t(`csv.${about}`, { example })} body={t('csv.unsettled')}>
      {options.map(({ answer, label }) => (
        <Button key={label} look="soft" label={label} onPress={() => onAnswer(answer)} />
      ))}
    </EmptyState>
  );
}

function Reading({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { store } = useApp();
  const format = useFormat();
  const withProgress = useProgress();
  const startImport = useStartImport();
  const [answers, setAnswers] = useState<Answers>({});
  const loaded = useLoaded(
    useCallback(
      () =>
        withProgress(t('csv.reading'), (onProgress) =>
          readHistory(text, answers, store.getState().today, onProgress),
        ),
      [text, answers, store, withProgress, t],
    ),
  );
  const { value, error } = loaded;
  const reconsider = Object.keys(answers).length > 0 && (
    <Button small look="link" label={t('csv.changeAnswers')} onPress={() => setAnswers({})} />
  );
  if (value && 'dates' in value) return <Preview history={value}>{reconsider}</Preview>;
  return (
    <PageScroll>
      {value && <Ask question={value} onAnswer={(answer) => setAnswers({ ...answers, ...answer })} />}
      {error !== undefined && (
        <EmptyState
          glyph={TriangleAlert}
          hue="loss"
          title={t('csv.refused')}
          body={fileMessage(error, format)}
        >
          <Button label={t('csv.chooseAnother')} onPress={startImport} />
          {reconsider}
        </EmptyState>
      )}
      {!value && error === undefined && <Pending retry={loaded.retry} />}
    </PageScroll>
  );
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  // Keyed on the file, so that another one starts without the last one's answers.
  return (
    <Page title={t('csv.title')} onBack={navigation.goBack}>
      <Reading key={route.params.text} text={route.params.text} />
    </Page>
  );
}
