import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { TextInput as TextInputHandle, TextInputProps } from 'react-native';

import { cn } from '@/utils/cn';

import { usePalette } from './Display';
import { useScrollIntoView } from './FormScroll';
import { TextInput, View } from './host';
import { Icon } from './Icon';
import { CircleAlert } from './icons';
import { Alert, Text } from './Text';

export const FIELD_BOX = 'min-h-12 rounded-xl border border-line bg-field px-3.5';

/** What every text field has in common. */
export function useInputProps(
  label: string,
  invalid?: boolean,
): TextInputProps & { 'aria-invalid'?: boolean } {
  const palette = usePalette();
  return {
    'aria-label': label,
    'aria-invalid': invalid,
    autoComplete: 'off',
    placeholderTextColor: palette.muted,
    cursorColor: palette.accent,
  };
}

interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  /** It reads as plain text until it has the focus. */
  isBare?: boolean;
  className?: string;
  ref?: Ref<TextInputHandle>;
}

export function Input({ label, invalid, isBare, ref, className, ...props }: InputProps): ReactElement {
  const input = useRef<TextInputHandle>(null);
  useImperativeHandle(ref, () => input.current as TextInputHandle, []);
  const [focused, setFocused] = useState(false);
  const scrollIntoView = useScrollIntoView();
  return (
    <TextInput
      ref={input}
      {...useInputProps(label, invalid)}
      onFocus={() => {
        setFocused(true);
        scrollIntoView(input.current);
      }}
      onBlur={() => setFocused(false)}
      // No line height: iOS would push the text off centre.
      className={cn(
        FIELD_BOX,
        'py-2.5 font-dm-medium text-[16px] text-ink',
        isBare && 'border-transparent bg-transparent',
        focused && 'border-accent bg-card',
        invalid && 'border-loss',
        className,
      )}
      {...props}
    />
  );
}

export function ErrorLine({ message, testID }: { message?: string | null; testID?: string }): ReactNode {
  if (!message) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon glyph={CircleAlert} color="loss" size={16} />
      <Alert variant="caption" testID={testID} className="flex-1 text-loss">
        {message}
      </Alert>
    </View>
  );
}

interface FieldProps {
  label: string;
  error?: string | null;
  errorTestID?: string;
  children: ReactNode;
}

export function Field({ label, error, errorTestID, children }: FieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      <ErrorLine message={error} testID={errorTestID} />
    </View>
  );
}
