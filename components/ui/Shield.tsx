import { createContext, use, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { View } from './host';
import { KEEPS_FOCUS, LEFT_TO_RIGHT } from './platform';

/** The second tap of a double tap comes within this time, and this many points of the first. */
const SHIELD_MS = 400;
const FINGER_REACH = 40;
/** After this long, a change on screen is no longer the last tap's doing. */
const RECENT_MS = 1000;

const WHOLE: ViewStyle = { top: 0, right: 0, bottom: 0, left: 0 };

/** `finger` spares the rest of the screen, where the next tap may rightly come at once. */
type Reach = 'whole' | 'finger';

interface TapGuard {
  state: StoreApi<{ cover: ViewStyle | null; holds: number }>;
  /** Something has appeared or moved under the finger, and takes no tap for a moment. */
  raise(reach: Reach): void;
  /** Marks a question or a long job, which nothing may open beneath, until the returned function is called. */
  hold(): () => void;
  noteTouch(x: number, y: number): void;
}

function createTapGuard(): TapGuard {
  const state: TapGuard['state'] = createStore(() => ({ cover: null as ViewStyle | null, holds: 0 }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let touch: { at: number; spot: ViewStyle } | undefined;
  const count = (step: number): void => state.setState(({ holds }) => ({ holds: holds + step }));
  return {
    state,
    raise(reach) {
      const spot = touch && Date.now() - touch.at < RECENT_MS ? touch.spot : null;
      const cover = reach === 'whole' || state.getState().cover === WHOLE ? WHOLE : spot;
      if (!cover) return;
      state.setState({ cover });
      clearTimeout(timer);
      timer = setTimeout(() => state.setState({ cover: null }), SHIELD_MS);
    },
    hold() {
      count(1);
      return () => count(-1);
    },
    noteTouch(x, y) {
      const size = 2 * FINGER_REACH;
      const spot = { left: x - FINGER_REACH, top: y - FINGER_REACH, width: size, height: size };
      touch = { at: Date.now(), spot };
    },
  };
}

const GuardContext = createContext(createTapGuard());

export const useTapGuard = (): TapGuard => use(GuardContext);

/** Whether no question is open, no long job runs, and neither has only just ended. */
export const acceptsInterruption = ({ state }: TapGuard): boolean =>
  state.getState().holds === 0 && state.getState().cover !== WHOLE;

/** Raises the shield as the component appears and as it goes, in the same frame. */
export function useShield(onAppear: Reach | null, onGo: Reach | null, key?: unknown): void {
  const guard = useTapGuard();
  useLayoutEffect(() => {
    if (onAppear) guard.raise(onAppear);
    return () => void (onGo && guard.raise(onGo));
  }, [guard, onAppear, onGo, key]);
}

/** Unseen, and unknown to keyboards and screen readers. */
function Shield(): ReactNode {
  const cover = useStore(useTapGuard().state, (state) => state.cover);
  if (!cover) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      {...KEEPS_FOCUS}
      className="absolute"
      style={cover}
      testID="shield"
    />
  );
}

export function ShieldProvider({ children }: { children: ReactNode }): ReactElement {
  const [guard] = useState(createTapGuard);
  return (
    <GuardContext value={guard}>
      <View
        role="main"
        className="flex-1 overflow-hidden bg-page"
        style={LEFT_TO_RIGHT}
        onStartShouldSetResponderCapture={({ nativeEvent }) => {
          guard.noteTouch(nativeEvent.pageX, nativeEvent.pageY);
          return false;
        }}
      >
        {children}
        <Shield />
      </View>
    </GuardContext>
  );
}
