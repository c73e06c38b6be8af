import { memo, type ReactElement, type ReactNode } from 'react';

import type { Key } from '@/domain/typing';
import { cn } from '@/utils/cn';

import { useFormat } from '../Format';
import type { Keypad } from './useKeypad';
import { useTranslate } from '../Translation';
import { View } from '../ui/host';
import { Icon } from '../ui/Icon';
import { Delete } from '../ui/icons';
import { NO_TAB_STOP } from '../ui/platform';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROWS: readonly (readonly Key[])[] = [
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  ['decimal', '0', 'backspace', '+'],
];

const OPERATORS: Partial<Record<Key, 'plus' | 'minus' | 'times' | 'divide'>> = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divide',
};

/** Digits and operators in a calculator's order. As on the systems' keyboards, the keys keep their size. */
export const Keys = memo(function Keys({ keypad, height }: { keypad: Keypad; height: number }): ReactElement {
  const t = useTranslate();
  const { decimal } = useFormat().locale.separators;

  function face(key: Key): ReactNode {
    if (key === 'backspace') return <Icon glyph={Delete} size={24} />;
    return (
      <Text
        variant="item"
        allowFontScaling={false}
        className={cn('text-[22px] leading-[28px]', key in OPERATORS && 'text-accent-ink')}
      >
        {key === 'decimal' ? decimal : key}
      </Text>
    );
  }

  function button(key: Key): ReactElement {
    const name = key === 'decimal' || key === 'backspace' ? key : OPERATORS[key];
    return (
      <Touchable
        key={key}
        aria-label={name ? t(`keypad.${name}`) : key}
        {...NO_TAB_STOP}
        onPress={() => keypad.press(key)}
        onLongPress={key === 'backspace' ? () => keypad.press('clear') : undefined}
        className={cn(
          'flex-1 items-center justify-center rounded-xl',
          key in OPERATORS ? 'bg-accent-wash' : 'bg-field',
        )}
        style={{ height }}
        testID={`key-${name ?? key}`}
      >
        {face(key)}
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t('keypad.label')} className="gap-1.5">
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-1.5">
          {row.map(button)}
        </View>
      ))}
    </View>
  );
});
