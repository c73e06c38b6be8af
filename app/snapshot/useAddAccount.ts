import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useFormat } from '@/components/Format';
import type { Account } from '@/domain/account';
import { snapshotDateError } from '@/domain/day';
import { withAdded } from '@/domain/sheetDraft';
import type { SheetPlan } from '@/domain/sheetPlan';
import { useTracker } from '@/hooks/useTracker';

import type { DraftKeeper } from './useDraft';
import { useNavigator } from '../navigation/routes';

/** Opens the editor for the sheet's date, and takes the account that it adds into the draft. */
export function useAddAccount(keeper: DraftKeeper, plan: SheetPlan): [open: () => void, addedId?: string] {
  const { store } = useTracker();
  const { rules } = useFormat();
  const navigator = useNavigator();
  const accountsBefore = useRef<readonly Account[]>(null);
  const [addedId, setAddedId] = useState<string>();

  useFocusEffect(
    useCallback(() => {
      const before = accountsBefore.current;
      accountsBefore.current = null;
      const added =
        before && store.getState().accounts.find(({ id }) => !before.some((old) => old.id === id));
      if (!added) return;
      keeper.edit((draft) => withAdded(draft, plan, added, rules));
      void keeper.flush();
      setAddedId(added.id);
    }, [store, keeper, plan, rules]),
  );

  function open(): void {
    const { date, today } = plan;
    accountsBefore.current = store.getState().accounts;
    navigator.push('AccountEditor', date === today || snapshotDateError(date, today) ? undefined : { date });
  }
  return [open, addedId];
}
