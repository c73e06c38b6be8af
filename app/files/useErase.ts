import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { useConfirm } from '@/components/ui/Confirm';
import { Trash } from '@/components/ui/icons';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTracker } from '@/hooks/useTracker';

import { useReport } from '../feedback';

/** Asks twice, then erases all data. */
export function useErase(): () => Promise<void> {
  const t = useTranslate();
  const { store, actions } = useTracker();
  const format = useFormat();
  const confirm = useConfirm();
  const report = useReport();
  const [erase] = useSingleFlight(async () => {
    const contents = format.contents(store.getState());
    for (const step of ['first', 'second'] as const) {
      const question = {
        title: t(`erase.${step}Title`),
        body: t(`erase.${step}Body`, { contents }),
        yes: t(`erase.${step}Yes`),
      };
      if (!(await confirm({ ...question, glyph: Trash, deletes: true, permanent: true }))) return;
    }
    report(await actions.eraseAll(), null);
  });
  return erase;
}
