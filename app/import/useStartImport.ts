import { useTranslation } from 'react-i18next';

import { useFormat } from '@/components/Format';
import { useConfirm } from '@/components/ui/Confirm';
import { useActions } from '@/hooks/useTracker';

import { useNavigator } from '../navigation/routes';
import { fileMessage } from '../files/fileMessage';

/** Picks a CSV file and opens its preview. */
export function useStartImport(): () => Promise<void> {
  const { t } = useTranslation();
  const actions = useActions();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const format = useFormat();
  return async () => {
    try {
      const pick = await actions.pickCsv();
      if (pick !== null) navigator.navigate('Import', { pick });
    } catch (error) {
      await confirm({
        title: t('csv.refused'),
        body: fileMessage(error, format),
      });
    }
  };
}
