import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import { StateContext, useTracker } from '@/hooks/useTracker';

/** Holds a tab's state still while it is out of sight, so that a save redraws only what can be seen. */
export function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  const { store } = useTracker();
  const isFocused = useIsFocused();
  const [shown] = useState(() => createStore(store.getState));
  useLayoutEffect(() => {
    if (!isFocused) return;
    shown.setState(store.getState());
    return store.subscribe((state) => shown.setState(state));
  }, [isFocused, store, shown]);
  return <StateContext value={shown}>{children}</StateContext>;
}
