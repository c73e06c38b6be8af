// Keeps the snackbar clear of whatever ends the screen, and the end of each page clear of the snackbar.
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** A snackbar of two lines, and its margin. */
const USUAL_ROOM = 72;

const state = createStore(() => ({ barHeights: new Map<number, number>(), snackbarHeight: 0 }));
let mountCount = 0;

/** Claims this much of the bottom of the screen. Of all claims, that of the component drawn last holds. */
export function useRegisterBottomBar(height: number): void {
  const [order] = useState(() => (mountCount += 1));
  useLayoutEffect(() => {
    state.setState(({ barHeights }) => ({ barHeights: new Map(barHeights).set(order, height) }));
    return () =>
      state.setState(({ barHeights }) => ({
        barHeights: new Map([...barHeights].filter(([each]) => each !== order)),
      }));
  }, [order, height]);
}

export const useBottomBarHeight = (isNeeded: boolean): number =>
  useStore(state, ({ barHeights }) => (isNeeded && barHeights.get(Math.max(...barHeights.keys()))) || 0);

export const reportSnackbarHeight = (snackbarHeight: number): void => state.setState({ snackbarHeight });

/** The room that a page leaves below its last row. */
export const useSnackbarRoom = (): number =>
  useStore(state, ({ snackbarHeight }) => Math.max(USUAL_ROOM, snackbarHeight + 8));
