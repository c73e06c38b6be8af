import { useTracker } from '@/hooks/useTracker';
import type { AppState } from '@/store/core';

import { useNavigator } from '../navigation/routes';

/** Snapshot Confirm or, with nothing to record yet, the way to add an account. */
export const snapshotScreen = ({ position }: AppState): 'SnapshotConfirm' | 'AccountEditor' =>
  position.active.length > 0 ? 'SnapshotConfirm' : 'AccountEditor';

export function useStartSnapshot(): () => void {
  const { store } = useTracker();
  const navigator = useNavigator();
  return () => navigator.navigate(snapshotScreen(store.getState()));
}
