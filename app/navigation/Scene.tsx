import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import { FormatContext, useFormat } from '@/components/Format';
import { useFloor } from '@/components/ui/floor';
import { useFocusReturn } from '@/components/ui/Layers';
import { useShield } from '@/components/ui/Shield';
import { StateContext, useTracker } from '@/hooks/useTracker';

import { CrashBoundary } from '../launch/CrashBoundary';

/** A screen comes up under the finger, and when it goes another is revealed. */
export function StackScene({ onBack, children }: { onBack(): void; children: ReactNode }): ReactElement {
  useShield('finger', 'whole');
  useFloor(0);
  useFocusReturn();
  return <CrashBoundary onBack={onBack}>{children}</CrashBoundary>;
}

/** Holds a tab's state still while it is out of sight, so that a save redraws only what can be seen. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const { store } = useTracker();
  const isFocused = useIsFocused();
  const format = useFormat();
  // Out of sight, amounts are hidden too, but after those that show.
  const laterFormat = useDeferredValue(format);
  const [shown] = useState(() => createStore(store.getState));
  useLayoutEffect(() => {
    if (!isFocused) return;
    shown.setState(store.getState());
    return store.subscribe((state) => shown.setState(state));
  }, [isFocused, store, shown]);
  return (
    <StateContext value={shown}>
      <FormatContext value={isFocused ? format : laterFormat}>
        <CrashBoundary>{children}</CrashBoundary>
      </FormatContext>
    </StateContext>
  );
}
