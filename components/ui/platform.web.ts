import type { KeyboardEvent } from 'react';
import type { TextInput } from 'react-native';

/** A browser's text size is its root font size. */
export const textScaleOf = (): number =>
  Number.parseInt(getComputedStyle(document.documentElement).fontSize, 10) / 16;

/** react-native-web selects after a timer, which would swallow a quick first digit. */
export const SELECTS_NATIVELY = false;
export const selectAll = (input: TextInput | null): void => (input as HTMLInputElement | null)?.select();

export const pressOnSpace = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

export const NO_TAB_STOP = { tabIndex: -1 };

export const HAS_NATIVE_DRIVER = false;
