import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { parseAmount } from '@/domain/amountText';
import { cn } from '@/utils/cn';

import { widthInEms } from '../Amount';
import { useFormat } from '../Format';
import type { Keypad } from './useKeypad';
import { useTranslate } from '../Translation';
import { useTextScale } from '../ui/Display';
import { Alert, Text, type TextProps } from '../ui/Text';

/** Above the keys, text grows only this much, so that the field in use keeps some room on a small screen. */
const LARGEST_SCALE = 1.2;

export function KeypadCaption(props: TextProps): ReactElement {
  const fontSize = 12 * Math.min(useTextScale(), LARGEST_SCALE);
  return (
    <Text
      variant="caption"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize + 4 }}
      {...props}
    />
  );
}

interface KeypadResultProps {
  keypad: Keypad;
  room: number;
  /** What an empty field means, where that is no error. */
  whenEmpty?: string;
}

/** How the field in use reads, or why it does not. */
export function KeypadResult({ keypad, room, whenEmpty }: KeypadResultProps): ReactNode {
  const t = useTranslate();
  const format = useFormat().revealed();
  const inUse = useStore(keypad.state, (state) => state.inUse);
  if (!inUse) return null;
  const { error } = parseAmount(inUse.typing.text, inUse.rules);
  const problem = error && ((error === 'empty' && whenEmpty) || t(`keypad.problems.${error}`));
  const text = problem ?? `= ${format.field({ text: inUse.typing.text, rules: inUse.rules })}`;
  const fontSize = Math.min(problem ? 16 : 20, room / (widthInEms(text) * (problem ? 0.8 : 0.92)));
  return (
    <Alert
      variant="strong"
      role="status"
      allowFontScaling={false}
      className={cn(error && (error === 'empty' ? 'text-muted' : 'text-loss'))}
      style={{ fontSize, lineHeight: 26 }}
      testID="keypad-reading"
    >
      {text}
    </Alert>
  );
}
