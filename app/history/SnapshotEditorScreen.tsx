import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/components/Format';
import { Button } from '@/components/ui/Button';
import { ErrorLine, Field, Input } from '@/components/ui/Field';
import { FormScroll } from '@/components/ui/FormScroll';
import { Footer, Page } from '@/components/ui/Page';
import { useNotify } from '@/components/ui/Snackbar';
import { snapshotDateError } from '@/domain/day';
import { NOTE_LIMIT, noteTooLong } from '@/domain/text';
import { useApp, useAppState } from '@/hooks/useApp';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { visibleSince } from '@/store/selectors';

import type { ScreenProps } from '../navigation/routes';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { SnapshotDateField } from '../snapshot/SnapshotDateField';

/** Edits a snapshot's date and note. Its lines stay frozen. */
export function SnapshotEditorScreen({ navigation, route }: ScreenProps<'SnapshotEditor'>): ReactElement {
  const { t } = useTranslation();
  const { store, actions } = useApp();
  const format = useFormat();
  const notify = useNotify();
  const { snapshotId } = route.params;
  const snapshots = useAppState((state) => state.snapshots);
  const today = useAppState((state) => state.today);
  const saved = snapshots.find(({ id }) => id === snapshotId);
  const [date, setDate] = useState(saved?.date ?? today);
  const [note, setNote] = useState(saved?.note ?? '');
  const [failed, setFailed] = useState(false);
  const { leave, hasLeft } = useLeaveGuard(date !== saved?.date || note !== saved.note);

  function dateError(): string | null {
    if (date === saved?.date) return null;
    if (snapshots.some((other) => other.date === date))
      return t('detail.dateTaken', { date: format.day(date) });
    const fault = snapshotDateError(date, today);
    return fault && t(`dateErrors.${fault}`);
  }
  const noteError = noteTooLong(note) ? t('fields.noteTooLong', { limit: NOTE_LIMIT }) : null;

  const [save, busy] = useSingleFlight(async () => {
    if (hasLeft() || dateError() || noteError) return;
    if ((await actions.relabelSnapshot(snapshotId, date, note)) !== 'saved') return setFailed(true);
    if (date < visibleSince(store.getState())) notify({ text: t('confirm.savedLocked') });
    leave();
  });

  return (
    <Page title={t('detail.edit')} onBack={navigation.goBack}>
      <FormScroll>
        <Field label={t('fields.date')} error={dateError()} errorTestID="snapshot-date-error">
          <SnapshotDateField value={date} onChange={setDate} />
        </Field>
        <Field label={t('fields.note')} error={noteError}>
          <Input
            label={t('fields.note')}
            value={note}
            invalid={noteError !== null}
            multiline
            onChangeText={setNote}
            testID="snapshot-note"
          />
        </Field>
      </FormScroll>
      <Footer>
        <ErrorLine message={failed ? t('saveFailed') : null} />
        <Button label={t('save')} busy={busy} onPress={save} testID="snapshot-save" />
      </Footer>
    </Page>
  );
}
