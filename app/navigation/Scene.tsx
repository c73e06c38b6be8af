import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useDeferredValue,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore } from 'zustand/vanilla';

import { FormatContext, useFormat } from '@/components/Format';
import { useRegisterBottomBar } from '@/components/ui/bottomBars';
import { useFocusReturn } from '@/components/ui/Layers';
import { useShield } from '@/components/ui/Shield';
import { StateContext, useTracker } from '@/hooks/useTracker';
import type { App } from '@/store/createApp';

import { CrashBoundary } from '../launch/CrashBoundary';

/** A screen's own copy of the app's state. It is paused while redrawing the screen would be wasted. */
interface ScreenState {
  store: App['store'];
  follow(): void;
  pause(): void;
}

function createScreenState(source: App['store']): ScreenState {
  const store = createStore(source.getState);
  const copy = (): void => store.setState(source.getState(), true);
  let unsubscribe: (() => void) | undefined;
  return {
    store,
    follow() {
      copy();
      unsubscribe = source.subscribe(copy);
    },
    pause: () => unsubscribe?.(),
  };
}

function useNewScreenState(isFollowing: boolean): ScreenState {
  const { store } = useTracker();
  const [state] = useState(() => createScreenState(store));
  useLayoutEffect(() => {
    if (isFollowing) state.follow();
    return state.pause;
  }, [isFollowing, state]);
  return state;
}

const ScreenStateContext = createContext<ScreenState | null>(null);

export const useScreenState = (): ScreenState | null => use(ScreenStateContext);

/** A screen comes up under the finger, and when it goes another is revealed. */
export function StackScene({ onBack, children }: { onBack(): void; children: ReactNode }): ReactElement {
  const state = useNewScreenState(true);
  useShield('finger', 'whole');
  useRegisterBottomBar(0);
  useFocusReturn();
  return (
    <ScreenStateContext value={state}>
      <StateContext value={state.store}>
        <CrashBoundary onBack={onBack}>{children}</CrashBoundary>
      </StateContext>
    </ScreenStateContext>
  );
}

/** A tab out of sight is paused, so that a save redraws only what can be seen. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const state = useNewScreenState(isFocused);
  const format = useFormat();
  // Out of sight, amounts are hidden too, but after those that show.
  const laterFormat = useDeferredValue(format);
  return (
    <StateContext value={state.store}>
      <FormatContext value={isFocused ? format : laterFormat}>
        <CrashBoundary>{children}</CrashBoundary>
      </FormatContext>
    </StateContext>
  );
}
