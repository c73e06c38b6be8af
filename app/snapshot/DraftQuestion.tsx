import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pencil } from '@/components/ui/icons';
import { PageScroll } from '@/components/ui/Page';
import { useShield } from '@/components/ui/Shield';
import { isDay } from '@/domain/day';
import { BLANK_DRAFT } from '@/domain/draft';

import { useDraft, type DraftKeeper } from './useDraft';

interface DraftQuestionProps {
  /** The date that the snapshot would get. */
  date: string;
  keeper: DraftKeeper;
}

/** Stands in for the form while its draft is from an earlier day. */
export function DraftQuestion({ date, keeper }: DraftQuestionProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  useShield('whole', 'whole');
  const day = useDraft(keeper, (draft) => draft.day);
  const body = [
    day ? t('draft.typedOn', { date: format.day(day) }) : t('draft.typedEarlier'),
    isDay(date) ? t('draft.dated', { date: format.day(date) }) : '',
  ];
  return (
    <PageScroll>
      <EmptyState glyph={Pencil} title={t('draft.title')} body={body.join(' ').trim()}>
        <Button
          label={t('draft.continue')}
          onPress={() => keeper.edit((kept) => kept)}
          testID="draft-continue"
        />
        <Button
          look="secondary"
          label={t('draft.restart')}
          onPress={() => keeper.edit(() => BLANK_DRAFT)}
          testID="draft-restart"
        />
      </EmptyState>
    </PageScroll>
  );
}
