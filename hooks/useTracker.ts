import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { visibleSnapshots } from '@/domain/access';
import type { Snapshot } from '@/domain/snapshot';
import type { AppState } from '@/store/core';
import type { Actions, App } from '@/store/createApp';

export const TrackerContext = createContext<App | null>(null);

/** Gives a screen its own view of the state. Without one, it reads the app's. */
export const StateContext = createContext<App['store'] | null>(null);

export function useTracker(): App {
  const app = use(TrackerContext);
  if (!app) throw new Error('TrackerContext is missing');
  return app;
}

export const useActions = (): Actions => useTracker().actions;

export const useAppState = <Value>(selector: (state: AppState) => Value): Value => {
  const { store } = useTracker();
  return useStore(use(StateContext) ?? store, selector);
};

/** Newest first, and only those that the tier may see. Screens read history through this. */
export function useVisibleSnapshots(): readonly Snapshot[] {
  const access = useAppState((state) => state.access);
  const snapshots = useAppState((state) => state.snapshots);
  return useMemo(() => visibleSnapshots(access, snapshots), [access, snapshots]);
}

export function useLockedCount(): number {
  return useAppState((state) => state.snapshots.length) - useVisibleSnapshots().length;
}
