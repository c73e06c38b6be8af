import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import { CrashBoundary } from '@/components/Crash';
import { FormatContext, useFormat } from '@/components/Format';
import { useFloor } from '@/components/ui/floor';
import { View } from '@/components/ui/host';
import { useFocusReturn } from '@/components/ui/Layers';
import { OUT_OF_SIGHT } from '@/components/ui/platform';
import { useShield } from '@/components/ui/Shield';
import { StateContext, useTracker } from '@/hooks/useTracker';

function Scene({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="relative flex-1" style={useIsFocused() ? undefined : OUT_OF_SIGHT}>
      {children}
    </View>
  );
}

/** A screen comes up under the finger, and when it goes another is revealed. */
export function StackScene({ onBack, children }: { onBack(): void; children: ReactNode }): ReactElement {
  useShield('finger', 'whole');
  useFloor(0);
  useFocusReturn();
  return (
    <Scene>
      <CrashBoundary onBack={onBack}>{children}</CrashBoundary>
    </Scene>
  );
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
    <Scene>
      <StateContext value={shown}>
        <FormatContext value={isFocused ? format : laterFormat}>
          <CrashBoundary>{children}</CrashBoundary>
        </FormatContext>
      </StateContext>
    </Scene>
  );
}
