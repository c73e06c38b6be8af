import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { useConfirm } from '@/components/ui/Confirm';
import { History } from '@/components/ui/icons';
import { useProgress } from '@/components/ui/Progress';
import { KEPT_COPY_DAYS, lastDayOf, missingFrom, type KeptCopy } from '@/domain/keptCopy';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTracker } from '@/hooks/useTracker';

import { Row } from './rows';
import { useReport } from '../feedback';
import { describeBackup } from '../files/useRestoreBackup';

export function GoBackRow({ copy }: { copy: KeptCopy }): ReactElement {
  const t = useTranslate();
  const { store, actions } = useTracker();
  const format = useFormat();
  const confirm = useConfirm();
  const report = useReport();
  const withProgress = useProgress();
  const title = t(`goBack.before.${copy.before}`, {
    date: format.dayOfInstant(copy.madeAt, 'dayAndLongMonth'),
  });

  const [goBack] = useSingleFlight(async () => {
    const kept = await withProgress(t('goBack.reading'), (onProgress) =>
      actions.readKeptCopy(copy, onProgress),
    ).catch(() => null);
    if (!kept) return void confirm({ title: t('goBack.unreadable'), body: t('nothingChanged') });
    const changed = missingFrom(kept, store.getState());
    const lost = (['accounts', 'snapshots'] as const).flatMap((what) =>
      changed[what].length > 0 ? format.counted(what, changed[what].length) : [],
    );
    const body = [
      t('goBack.holds', describeBackup(kept, format)),
      lost.length > 0 && t('goBack.loses', { contents: format.names(lost) }),
      t('goBack.keepsCopy', { days: KEPT_COPY_DAYS }),
    ];
    const question = { title: `${title}?`, body: body.filter(Boolean).join(' '), yes: t('goBack.yes') };
    if (!(await confirm({ ...question, glyph: History, deletes: true }))) return;
    const outcome = await withProgress(t('goBack.running'), (onProgress) =>
      actions.restoreBackup(kept, onProgress),
    );
    report(outcome, t('goBack.done'));
  });

  return (
    <Row
      glyph={History}
      hue="amber"
      title={title}
      subtitle={t('goBack.until', { date: format.day(lastDayOf(copy, format.locale.zone)) })}
      onPress={goBack}
      testID="go-back"
    />
  );
}
