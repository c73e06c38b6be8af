import { useTranslation } from 'react-i18next';

import { useFormat } from '@/components/Format';
import { useConfirm } from '@/components/ui/Confirm';
import { useActions } from '@/hooks/useApp';

import { useNavigator } from '../navigation/routes';
import { fileMessage } from '../settings/fileMessage';

/** Picks a CSV file and opens its preview. */
export function useStartImport(): () => Promise<void> {
  const { t } = useTranslation();
  const actions = useActions();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const format = useFormat();
  return async () => {
    try {
      const text = await actions.pickCsv();
      if (text !== null) navigator.navigate('Import', { text });
    } catch (error) {
      await confirm({
        title: t('csv.refused'),
        body: fileMessage(error, format),
      });
    }
  };
}
