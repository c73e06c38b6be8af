import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { EmptyState, Pending } from '@/components/ui/EmptyState';
import { FileSpreadsheet, TriangleAlert } from '@/components/ui/icons';
import { Page, PageScroll } from '@/components/ui/Page';
import { useProgress } from '@/components/ui/Progress';
import { NAME_LIMIT, shortened } from '@/domain/text';
import { useLoaded } from '@/hooks/useLoaded';
import { useActions } from '@/hooks/useTracker';
import type { FormatAnswers, FormatQuestion } from '@/services/csv';

import { Preview } from './Preview';
import { useStartImport } from './useStartImport';
import { fileMessage } from '../files/fileMessage';
import type { ScreenProps } from '../navigation/routes';

/** Each answer shows what the example would then mean. */
function FormatPrompt({
  question,
  onAnswer,
}: {
  question: FormatQuestion;
  onAnswer(answer: FormatAnswers): void;
}): ReactElement {
  const t = useTranslate();
  // Hidden, the two readings would look alike.
  const format = useFormat().revealed();
  function answersTo(asked: FormatQuestion): { answer: FormatAnswers; label: string }[] {
    if (asked.about === 'rows')
      return (['balances', 'transactions'] as const).map((rows) => ({
        answer: { rows },
        label: t(`csv.rowsAre.${rows}`),
      }));
    if (asked.about === 'amountColumn')
      return asked.columns.map(({ index, name }) => ({
        answer: { amountColumn: index },
        label: shortened(name, NAME_LIMIT),
      }));
    if (asked.about === 'dateOrder')
      return (['dayFirst', 'monthFirst'] as const).map((dateOrder) => {
        const day = asked.meanings[dateOrder];
        return {
          answer: { dateOrder },
          label: t(`csv.${dateOrder}`, { meaning: day ? format.day(day) : asked.example }),
        };
      });
    return (['.', ','] as const).map((decimalMark) => ({
      answer: { decimalMark },
      label: t(decimalMark === '.' ? 'csv.point' : 'csv.comma', {
        meaning: format.amount(asked.meanings[decimalMark]),
      }),
    }));
  }
  const words =
    question.about === 'amountColumn'
      ? { title: t('csv.amountColumn'), body: t('csv.amountColumnBody') }
      : {
          title: t(`csv.${question.about}`, { example: 'example' in question ? question.example : '' }),
          body: t('csv.unsettled'),
        };
  return (
    <EmptyState glyph={FileSpreadsheet} {...words}>
      {answersTo(question).map(({ answer, label }, index) => (
        <Button key={index} look="soft" label={label} onPress={() => onAnswer(answer)} />
      ))}
    </EmptyState>
  );
}

function ChosenFile(): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const format = useFormat();
  const withProgress = useProgress();
  const startImport = useStartImport();
  const [answers, setAnswers] = useState<FormatAnswers>({});
  const loaded = useLoaded(
    useCallback(
      () => withProgress(t('csv.reading'), (onProgress) => actions.readCsv(answers, onProgress)),
      [actions, answers, withProgress, t],
    ),
  );
  const { value, error } = loaded;
  const reconsider = Object.keys(answers).length > 0 && (
    <Button small look="link" label={t('csv.changeAnswers')} onPress={() => setAnswers({})} />
  );
  if (value && 'dates' in value) return <Preview file={value}>{reconsider}</Preview>;
  return (
    <PageScroll>
      {value && (
        <FormatPrompt question={value} onAnswer={(answer) => setAnswers({ ...answers, ...answer })} />
      )}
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
  const t = useTranslate();
  const actions = useActions();
  const { pick } = route.params;
  useEffect(() => () => actions.dropCsv(pick), [actions, pick]);
  // Keyed on the file, so that another one starts without the last one's answers.
  return (
    <Page title={t('csv.title')} onBack={navigation.goBack}>
      <ChosenFile key={pick} />
    </Page>
  );
}
