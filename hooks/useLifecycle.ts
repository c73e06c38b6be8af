import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useActions } from './useTracker';

const MINUTE_MS = 60_000;

/** Keeps the open app in step with the clock, the system and the store. */
export function useLifecycle(): void {
  const actions = useActions();
  useEffect(() => {
    const stopListening = actions.listen();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void actions.resume();
      if (state === 'background') actions.leave();
    });
    // On the minute, which is when a day ends or a reminder falls due.
    let timer: ReturnType<typeof setTimeout>;
    const tickNextMinute = (): void => {
      timer = setTimeout(
        () => {
          actions.tick();
          tickNextMinute();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    };
    tickNextMinute();
    void actions.resume();
    return () => {
      stopListening();
      foreground.remove();
      clearTimeout(timer);
    };
  }, [actions]);
}
