import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pencil } from '@/components/ui/icons';
import { PageScroll } from '@/components/ui/Page';
import { useShield } from '@/components/ui/Shield';
import { useWords } from '@/components/Words';
import { isDay } from '@/domain/day';
import { BLANK_DRAFT, type SnapshotDraft } from '@/domain/draft';

import type { DraftKeeper } from './useDraft';

interface DraftQuestionProps {
  draft: SnapshotDraft;
  /** The date that the snapshot would get. */
  date: string;
  keeper: DraftKeeper;
}

/** Stands in for the form while its draft is from an earlier day. */
export function DraftQuestion({ draft, date, keeper }: DraftQuestionProps): ReactElement {
  const t = useWords();
  const format = useFormat();
  useShield('whole', 'whole');
  const body = [
    draft.day ? t('draft.typedOn', { date: format.day(draft.day) }) : t('draft.typedEarlier'),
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
