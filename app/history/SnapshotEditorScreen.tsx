import { useState, type ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { NoteField } from '@/components/NoteField';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { ErrorLine, Field } from '@/components/ui/Field';
import { FormScroll } from '@/components/ui/FormScroll';
import { Lock } from '@/components/ui/icons';
import { Footer, Page } from '@/components/ui/Page';
import { FREE } from '@/domain/access';
import { snapshotDateError } from '@/domain/day';
import { noteTooLong } from '@/domain/text';
import { snapshotOn } from '@/domain/timeline';
import { useTracker, useAppState } from '@/hooks/useTracker';
import type { Outcome } from '@/store/core';
import { wouldBeLocked } from '@/store/selectors';

import { failureText } from '../feedback';
import type { ScreenProps } from '../navigation/routes';
import { useFormExit } from '../navigation/useFormExit';
import { SnapshotDateField } from '../snapshot/SnapshotDateField';

/** Edits a snapshot's date and note. Its lines stay frozen. */
export function SnapshotEditorScreen({ navigation, route }: ScreenProps<'SnapshotEditor'>): ReactElement {
  const t = useTranslate();
  const { store, actions } = useTracker();
  const format = useFormat();
  const confirm = useConfirm();
  const { snapshotId, date: proposed } = route.params;
  const snapshots = useAppState((state) => state.snapshots);
  const today = useAppState((state) => state.today);
  const saved = snapshots.find(({ id }) => id === snapshotId);
  // Only what is changed here is saved, so nothing newer is put back as it was.
  const [label, setLabel] = useState<{ date?: string; note?: string }>({ date: proposed });
  const { date = saved?.date ?? today, note = saved?.note ?? '' } = label;
  const [outcome, setOutcome] = useState<Outcome>();
  const [finish, busy] = useFormExit(date !== (proposed ?? saved?.date) || note !== saved?.note);

  function dateError(): string | null {
    if (date === saved?.date) return null;
    if (snapshotOn(snapshots, date)) return t('detail.dateTaken', { date: format.day(date) });
    const fault = snapshotDateError(date, today);
    return fault && t(`dateErrors.${fault}`);
  }

  const mayLock = (): Promise<boolean> =>
    confirm({
      title: t('detail.lockTitle'),
      body: t('detail.lockBody', { date: format.day(date), limit: FREE.visibleSnapshots }),
      yes: t('detail.lockYes'),
      glyph: Lock,
    });

  const save = (): Promise<void> =>
    finish(async () => {
      if (dateError() || noteTooLong(note)) return false;
      if (wouldBeLocked(store.getState(), date, snapshotId) && !(await mayLock())) return false;
      const result = await actions.relabelSnapshot(snapshotId, label);
      setOutcome(result);
      return result === 'saved';
    });

  return (
    <Page title={t('detail.edit')} onBack={navigation.goBack}>
      <FormScroll>
        <Field label={t('fields.date')} error={dateError()} errorTestID="snapshot-date-error">
          <SnapshotDateField value={date} onChange={(chosen) => setLabel({ ...label, date: chosen })} />
        </Field>
        <NoteField
          value={note}
          onChange={(text) => setLabel({ ...label, note: text })}
          testID="snapshot-note"
        />
      </FormScroll>
      <Footer>
        <ErrorLine message={failureText(outcome)} />
        <Button label={t('save')} busy={busy} onPress={save} testID="snapshot-save" />
      </Footer>
    </Page>
  );
}
