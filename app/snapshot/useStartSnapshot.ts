import { activeAccounts } from '@/domain/account';
import { useApp } from '@/hooks/useApp';

import { useNavigator } from '../navigation/routes';

/** Opens Snapshot Confirm or, with nothing to record yet, the way to add an account. */
export function useStartSnapshot(): () => void {
  const { store } = useApp();
  const navigator = useNavigator();
  return () =>
    navigator.navigate(
      activeAccounts(store.getState().accounts).length > 0 ? 'SnapshotConfirm' : 'AccountEditor',
    );
}
