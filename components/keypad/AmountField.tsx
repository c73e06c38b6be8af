import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { TextInput as TextInputHandle } from 'react-native';
import { useStore } from 'zustand';

import { cn } from '@/utils/cn';

import { widthInEms } from '../Amount';
import type { Keypad } from './useKeypad';
import { useTextScale } from '../ui/Display';
import { FIELD_BOX, useInputProps } from '../ui/Field';
import { useScrollIntoView } from '../ui/FormScroll';
import { TextInput, View } from '../ui/host';
import { FIELDS_CATCH_DRAGS, focusWithoutKeyboard, hasFocus, onRetyped, select } from '../ui/platform';
import { useTapGuard } from '../ui/Shield';

/** The box's padding and border, both sides together. */
export const FIELD_INSET = 30;
const SMALLEST_TEXT = 12;

const sizeToFit = (text: string, width: number): number =>
  (width - FIELD_INSET) / (widthInEms(text) * 0.92 || 1);

export const fitsField = (text: string, width: number): boolean => sizeToFit(text, width) >= SMALLEST_TEXT;

interface AmountFieldProps {
  keypad: Keypad;
  id: string;
  label: string;
  /** What it shows while it is not in use. */
  resting: string;
  placeholder?: string;
  /** The box keeps this width whatever is typed. Long text shrinks. */
  width: number;
  /** The size of its text in points. */
  size?: number;
  isEdited?: boolean;
  invalid?: boolean;
  className?: string;
  testID: string;
  /** What Enter does on a hardware keyboard, in place of Next. */
  onSubmit?(): void;
}

/** A real text field, for paste, hardware keyboards and screen readers, that the keypad types into. */
export function AmountField(props: AmountFieldProps): ReactElement {
  const {
    keypad,
    id,
    label,
    resting,
    width,
    size = 16,
    isEdited,
    invalid,
    className,
    testID,
    onSubmit,
  } = props;
  const input = useRef<TextInputHandle>(null);
  const typing = useStore(keypad.state, ({ inUse }) => (inUse?.id === id ? inUse.typing : null));
  const scrollIntoView = useScrollIntoView();
  const guard = useTapGuard();

  useLayoutEffect(() => {
    const field = input.current;
    if (!field || !typing) return;
    if (typing.isUntouched) {
      if (!hasFocus(field)) keypad.willFocus(id);
      focusWithoutKeyboard(field);
    }
    if (typing.selection) select(field, typing.selection);
    scrollIntoView(field);
    return onRetyped(field, typing.text, () => keypad.retype(id, typing.text));
  }, [typing, keypad, id, scrollIntoView]);

  const isInUse = typing !== null;
  useLayoutEffect(() => {
    const field = input.current;
    // When another field takes over, the focus moves by itself. Not in a clean-up: React would put the focus back.
    if (field && !isInUse && !keypad.state.getState().inUse && hasFocus(field)) field.blur();
  }, [isInUse, keypad]);

  const text = typing?.text ?? resting;
  const points = size * Math.min(useTextScale(), 48 / size);
  const fitted = Math.min(points, sizeToFit(text, width));
  const field = (
    <TextInput
      ref={input}
      {...useInputProps(label, invalid)}
      value={text}
      placeholder={isInUse ? undefined : props.placeholder}
      inputMode="none"
      autoCorrect={false}
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(next) => keypad.retype(id, next)}
      onSubmitEditing={onSubmit ?? (() => keypad.step(1))}
      onPressIn={keypad.didTouch}
      onSelectionChange={({ nativeEvent }) => keypad.didSelect(id, nativeEvent.selection)}
      // The list may scroll under the finger.
      onFocus={() => keypad.didFocus(id) && guard.raise('finger')}
      onBlur={() => keypad.didBlur(id, () => input.current !== null && hasFocus(input.current))}
      className={cn(
        FIELD_BOX,
        'py-0 text-right font-dm-medium text-ink',
        isEdited && 'border-accent-soft bg-accent-wash font-dm-bold',
        isInUse && 'border-accent bg-card font-dm-bold',
        invalid && 'border-loss',
        className,
      )}
      style={{ width, height: Math.max(48, points * 1.25 + 20), fontSize: Math.max(SMALLEST_TEXT, fitted) }}
      testID={testID}
    />
  );
  if (!FIELDS_CATCH_DRAGS) return field;

  // Until the field is in use this box takes its touches, and gives a drag up to the form.
  return (
    <View
      pointerEvents={isInUse ? 'auto' : 'box-only'}
      onStartShouldSetResponder={() => !isInUse}
      onResponderRelease={() => {
        keypad.enter(id);
        guard.raise('finger');
      }}
    >
      {field}
    </View>
  );
}
