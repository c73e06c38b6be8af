import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  type PressableProps,
  type Text,
  type TextInput,
  type View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import type { Selection } from '@/domain/typing';

export const textScaleOf = (fontScale: number): number => fontScale;

/** Not `selectTextOnFocus`: Android applies that at the next layout, which may come after the first digit. */
export const select = (input: TextInput, { start, end }: Selection): void => input.setSelection(start, end);

/** A phone reports a selection some time after it was made, and reports the app's own too. */
export const SELECTION_LAGS = true;

export const hasFocus = (input: TextInput): boolean => input.isFocused();

/** Android leaves its keyboard up when the focus moves to a field that wants none. Only a blur takes it down. */
export function focusWithoutKeyboard(input: TextInput): void {
  if (Platform.OS === 'android' && Keyboard.isVisible()) Keyboard.dismiss();
  input.focus();
}

/** On a phone, a tap on a button leaves the focus in its field anyway. */
export const KEEPS_FOCUS: ViewProps = {};

/** Takes Android's Back for itself until the returned function is called. */
export function interceptBack(handler: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}

export const beneathCover: ViewProps = { 'aria-hidden': true };

export const focusScreenReader = (text: Text): void =>
  AccessibilityInfo.sendAccessibilityEvent(text, 'focus');

/** Only a browser's Tab key needs this. */
export const focusKeyboard = (_view: View): void => undefined;

/** Gives the way to put the focus back where it is now. A phone does that by itself. */
export const saveFocus = (): (() => void) => () => undefined;

/** On Android, a view that cannot take focus would also lose its click action. */
export const NO_TAB_STOP: Pick<PressableProps, 'tabIndex'> = {};

export const HAS_NATIVE_DRIVER = true;

/** Only React's browser inputs keep quiet when text is replaced by the same text. */
export const onRetyped = (_input: TextInput, _text: string, _handler: () => void): (() => void) | undefined =>
  undefined;

/** A phone's keyboard presses whatever has the focus. */
export const pressedBySpace = (_onPress: () => void): object | undefined => undefined;

/** Android's one-line field keeps a drag to itself unless its text starts at the left, so the form would not scroll. */
export const FIELDS_CATCH_DRAGS = Platform.OS === 'android';

/** The text is English, so a phone set to Arabic or Hebrew must not mirror it, even on its first launch. */
export const LEFT_TO_RIGHT: ViewStyle | undefined = { direction: 'ltr' };
