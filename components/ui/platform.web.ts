import type { KeyboardEvent } from 'react';
import type { TextInputProps } from 'react-native';

const textScale = Number.parseInt(getComputedStyle(document.documentElement).fontSize, 10) / 16;

export const useTextScale = (): number => textScale;

/** At once: react-native-web selects after a timer, which would swallow a quick first digit. */
export const selectOnFocus = (onFocus: TextInputProps['onFocus']): TextInputProps => ({
  onFocus(event) {
    (event.target as unknown as HTMLInputElement).select();
    onFocus?.(event);
  },
});

export const pressOnSpace = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
