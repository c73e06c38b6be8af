import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { useConfirm } from '@/components/ui/Confirm';
import { useActions } from '@/hooks/useTracker';

import { fileMessage } from '../files/fileMessage';
import { useNavigator } from '../navigation/routes';

/** Picks a CSV file and opens its preview. */
export function useStartImport(): () => Promise<void> {
  const t = useTranslate();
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
