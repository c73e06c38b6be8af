import type { ReactElement, ReactNode } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Pencil } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { NEW_SNAPSHOT } from '@/domain/draft';
import { newestFirst } from '@/domain/snapshot';
import { findUnlocked } from '@/domain/timeline';
import { useAppState } from '@/hooks/useTracker';

import { useStartSnapshot } from './useStartSnapshot';
import { useNavigator } from '../navigation/routes';

export function UnfinishedSnapshot(): ReactElement {
  const t = useTranslate();
  return (
    <Notice glyph={Pencil} title={t('draft.newTitle')} body={t('draft.body')} testID="snapshot-draft">
      <Button
        small
        label={t('draft.continue')}
        onPress={useStartSnapshot()}
        className="grow"
        testID="save-snapshot"
      />
    </Notice>
  );
}

/** Of the snapshot given, or else of the newest that has one. */
export function UnfinishedCorrection({ of }: { of?: string }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const navigator = useNavigator();
  const snapshot = useAppState(
    ({ drafts, timeline }) =>
      Object.keys(drafts)
        .flatMap((id) => (id === (of ?? id) && id !== NEW_SNAPSHOT && findUnlocked(timeline, id)) || [])
        .sort(newestFirst)[0],
  );
  if (!snapshot) return null;
  return (
    <Notice
      glyph={Pencil}
      title={t('draft.correctionTitle', { date: format.day(snapshot.date) })}
      body={t('draft.body')}
      testID="correction-draft"
    >
      <Button
        small
        look="tinted"
        label={t('draft.continue')}
        onPress={() => navigator.navigate('CorrectSnapshot', { snapshotId: snapshot.id })}
        className="grow"
      />
    </Notice>
  );
}
