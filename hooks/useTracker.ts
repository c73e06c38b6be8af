import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Position } from '@/domain/position';
import type { Timeline } from '@/domain/timeline';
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

export const useTimeline = (): Timeline => useAppState((state) => state.timeline);

export const usePosition = (): Position => useAppState((state) => state.position);
