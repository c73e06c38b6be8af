import type { MouseEvent } from 'react';
import type { TextInput, View } from 'react-native';

import type { Selection } from '@/domain/typing';

/** A browser's text size is its root font size. */
export const textScaleOf = (): number =>
  Number.parseInt(getComputedStyle(document.documentElement).fontSize, 10) / 16;

const elementOf = (input: TextInput): HTMLInputElement => input as unknown as HTMLInputElement;

export function select(input: TextInput, { start, end }: Selection): void {
  const element = elementOf(input);
  element.setSelectionRange(start, end);
  // A caret that a script has moved is not scrolled to.
  if (start === element.value.length) element.scrollLeft = 1e6;
}

export const SELECTION_LAGS = false;

/** Still true while the user looks at another window, which also sends a blur. */
export const hasFocus = (input: TextInput): boolean => document.activeElement === elementOf(input);

export const focusWithoutKeyboard = (input: TextInput): void => elementOf(input).focus();

/** A click would otherwise take the focus out of the field. */
export const KEEPS_FOCUS = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

/** Escape stands for Back, and goes to whoever asked last. */
const backHandlers: (() => void)[] = [];
addEventListener('keyup', ({ key }) => key === 'Escape' && backHandlers.at(-1)?.());

export function interceptBack(handler: () => void): () => void {
  backHandlers.push(handler);
  return () => void backHandlers.splice(backHandlers.indexOf(handler), 1);
}

export const beneathCover = { 'aria-hidden': true, inert: true };

/** A browser's screen reader follows the keyboard. */
export const focusScreenReader = (): void => undefined;

export function focusKeyboard(view: View): void {
  const element = view as unknown as HTMLElement;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

export function saveFocus(): () => void {
  const before = document.activeElement;
  // Once it shows again. A text field would only bring its keyboard back.
  return () =>
    void requestAnimationFrame(() => {
      const isLost = document.activeElement === document.body;
      if (isLost && before instanceof HTMLElement && !before.matches('input, textarea'))
        before.focus({ preventScroll: true });
    });
}

export const NO_TAB_STOP = { tabIndex: -1 };

export const HAS_NATIVE_DRIVER = false;

export function onRetyped(input: TextInput, text: string, handler: () => void): () => void {
  const element = elementOf(input);
  const listener = (): void => void (element.value === text && handler());
  element.addEventListener('input', listener);
  return () => element.removeEventListener('input', listener);
}

/** A browser does this by itself only for buttons. */
export const pressedBySpace = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

export const FIELDS_CATCH_DRAGS = false;

/** A page runs from left to right unless it says otherwise. */
export const LEFT_TO_RIGHT = undefined;
