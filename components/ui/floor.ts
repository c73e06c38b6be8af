// Keeps the snackbar clear of whatever ends the screen, and the end of each page clear of the snackbar.
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** A snackbar of two lines, and its margin. */
const USUAL_ROOM = 72;

const state = createStore(() => ({ floors: new Map<number, number>(), snackbarHeight: 0 }));
let lastTurn = 0;

/** Claims this much of the bottom of the screen. Of all claims, that of the component drawn last holds. */
export function useFloor(height: number): void {
  const [turn] = useState(() => (lastTurn += 1));
  useLayoutEffect(() => {
    state.setState(({ floors }) => ({ floors: new Map(floors).set(turn, height) }));
    return () =>
      state.setState(({ floors }) => ({ floors: new Map([...floors].filter(([each]) => each !== turn)) }));
  }, [turn, height]);
}

export const useFloorHeight = (): number =>
  useStore(state, ({ floors }) => floors.get(Math.max(...floors.keys())) ?? 0);

export const reportSnackbarHeight = (snackbarHeight: number): void => state.setState({ snackbarHeight });

/** The room that a page leaves below its last row. */
export const useSnackbarRoom = (): number =>
  useStore(state, ({ snackbarHeight }) => Math.max(USUAL_ROOM, snackbarHeight + 8));
