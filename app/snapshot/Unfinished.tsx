import type { ReactElement, ReactNode } from 'react';

import { useFormat } from '@/components/Format';
import { Button } from '@/components/ui/Button';
import { Pencil } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { useWords } from '@/components/Words';
import { unlockedSnapshots } from '@/domain/timeline';
import { useAppState, useTimeline } from '@/hooks/useTracker';

import { useStartSnapshot } from './useStartSnapshot';
import { useNavigator } from '../navigation/routes';

export function UnfinishedSnapshot({ testID }: { testID?: string }): ReactElement {
  const t = useWords();
  return (
    <Notice glyph={Pencil} title={t('draft.newTitle')} body={t('draft.body')} testID="snapshot-draft">
      <Button
        small
        label={t('draft.continue')}
        onPress={useStartSnapshot()}
        className="grow"
        testID={testID}
      />
    </Notice>
  );
}

/** One notice for each, or only for the snapshot given. */
export function UnfinishedCorrections({ of }: { of?: string }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const navigator = useNavigator();
  const drafts = useAppState((state) => state.drafts);
  return unlockedSnapshots(useTimeline())
    .filter(({ id }) => id in drafts && id === (of ?? id))
    .map(({ id, date }) => (
      <Notice
        key={id}
        glyph={Pencil}
        title={t('draft.correctionTitle', { date: format.day(date) })}
        body={t('draft.body')}
        testID="correction-draft"
      >
        <Button
          small
          look="tinted"
          label={t('draft.continue')}
          onPress={() => navigator.navigate('CorrectSnapshot', { snapshotId: id })}
          className="grow"
        />
      </Notice>
    ));
}
