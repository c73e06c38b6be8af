import { Platform } from 'react-native';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { useChoice } from '@/components/ui/Confirm';
import { Download } from '@/components/ui/icons';
import { useProgress } from '@/components/ui/Progress';
import { useNotify } from '@/components/ui/Snackbar';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTracker } from '@/hooks/useTracker';
import { FileError } from '@/services/files/fileError';
import type { Destination } from '@/store/dataActions';
import { i18n } from '@/utils/i18n';

import { fileMessage } from './fileMessage';

/** Android's transfer to a new phone carries the data. An iPhone's does not. */
export const withNewPhoneWarning = (text: string): string =>
  Platform.OS === 'ios' ? `${text} ${i18n.t('backup.newPhone')}` : text;

const DESTINATIONS = { other: 'save', yes: 'share', no: null } as const;

/** Makes a backup or a CSV file, and puts it where the user says. */
export function useExport(action: 'exportBackup' | 'exportCsv'): () => Promise<void> {
  const t = useTranslate();
  const { store, actions, platform } = useTracker();
  const format = useFormat();
  const choose = useChoice();
  const withProgress = useProgress();
  const notify = useNotify();
  const isBackup = action === 'exportBackup';

  async function destination(): Promise<Destination | null> {
    if (!platform.files.share) return 'save';
    const answer = await choose({
      title: t(isBackup ? 'backup.make' : 'csv.export'),
      body: isBackup ? withNewPhoneWarning(t('backup.where')) : t('csv.where'),
      other: t('backup.saveAs'),
      yes: t('backup.share'),
      glyph: Download,
    });
    return DESTINATIONS[answer];
  }

  const [start] = useSingleFlight(async () => {
    const to = await destination();
    if (!to) return;
    const { salvage } = store.getState();
    try {
      const isSaved = await withProgress(t('backup.making'), (onProgress) => actions[action](to, onProgress));
      if (isSaved) notify({ text: t(isBackup ? 'backup.saved' : 'csv.saved') });
    } catch (error) {
      // Damage that this has just found has a screen of its own.
      if (store.getState().salvage !== salvage) return;
      notify({ text: error instanceof FileError ? fileMessage(error, format) : t('backup.saveFailed') });
    }
  });
  return start;
}
