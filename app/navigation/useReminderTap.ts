import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { acceptsInterruption, useTapGuard } from '@/components/ui/Shield';
import { useTracker, useAppState } from '@/hooks/useTracker';

import type { Routes } from './routes';
import { snapshotScreen } from '../snapshot/useStartSnapshot';

/**
 * Answers a tap on a reminder once any question or long job is over. Its screen opens on top of whatever is
 * open, so a form in progress stays as it is beneath.
 */
export function useReminderTap(navigation: NavigationContainerRef<Routes> | null): void {
  const { store, actions } = useTracker();
  const guard = useTapGuard();
  const isTapped = useAppState((state) => state.reminderTapped);
  useEffect(() => {
    if (!navigation || !isTapped) return;
    function answer(): void {
      if (!acceptsInterruption(guard) || !store.getState().reminderTapped) return;
      actions.acknowledgeTap();
      const screen = snapshotScreen(store.getState());
      if (navigation?.getRootState()?.routes.some((route) => route.name === screen)) return;
      Keyboard.dismiss();
      navigation?.navigate(screen);
    }
    answer();
    return guard.state.subscribe(answer);
  }, [navigation, isTapped, guard, actions, store]);
}
