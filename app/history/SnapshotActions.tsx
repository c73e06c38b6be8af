import { type ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { View } from '@/components/ui/host';
import { Trash } from '@/components/ui/icons';
import { useNotify } from '@/components/ui/Snackbar';
import type { Snapshot, SnapshotLine } from '@/domain/snapshot';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useAppState, useTracker } from '@/hooks/useTracker';
import { statementHtml } from '@/services/statement';

import { useReport } from '../feedback';
import { useClose, useNavigator } from '../navigation/routes';
import { useUndo } from '../useUndo';

export function SnapshotActions({
  snapshot,
  lines,
}: {
  snapshot: Snapshot;
  lines?: readonly SnapshotLine[];
}): ReactElement {
  const t = useTranslate();
  const { actions, platform } = useTracker();
  const notify = useNotify();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const report = useReport();
  const undo = useUndo();
  const close = useClose();
  const format = useFormat();
  const canCompare = useAppState((state) => state.access.compare);
  const params = { snapshotId: snapshot.id };
  const [remove] = useSingleFlight(async () => {
    const body = t('detail.deleteBody', { date: format.day(snapshot.date) });
    if (
      !(await confirm({
        title: t('detail.deleteTitle'),
        body,
        yes: t('delete'),
        glyph: Trash,
        deletes: true,
      }))
    )
      return;
    const onUndo = (): void => void undo(t('detail.broughtBack', { date: format.day(snapshot.date) }));
    if (report(await actions.deleteSnapshot(snapshot.id), { text: t('detail.deleted'), onUndo })) close();
  });
  const [print, isPrinting] = useSingleFlight(async () => {
    if (!lines) return;
    await platform.files
      .print(statementHtml({ ...snapshot, lines }, format.revealed()))
      .catch(() => notify({ text: t('statement.failed') }));
  });
  const look = { small: true, look: 'secondary', className: 'grow basis-[8rem] px-2' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...look}
        label={t('detail.compare')}
        onPress={() => (canCompare ? navigator.navigate('Compare', params) : navigator.navigate('Paywall'))}
        testID="snapshot-compare"
      />
      <Button
        {...look}
        label={t('detail.correct')}
        onPress={() => navigator.navigate('CorrectSnapshot', params)}
        testID="snapshot-correct"
      />
      <Button
        {...look}
        label={t('detail.edit')}
        onPress={() => navigator.navigate('SnapshotEditor', params)}
        testID="snapshot-edit"
      />
      {lines && (
        <Button
          {...look}
          label={t('statement.open')}
          busy={isPrinting}
          onPress={print}
          testID="snapshot-statement"
        />
      )}
      <Button
        {...look}
        look="dangerLink"
        label={t('detail.deleteLabel')}
        onPress={remove}
        testID="snapshot-delete"
      />
    </View>
  );
}
