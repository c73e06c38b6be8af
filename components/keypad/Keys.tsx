import { memo, type ReactElement, type ReactNode } from 'react';

import type { Key } from '@/domain/typing';
import { cn } from '@/utils/cn';

import { useFormat } from '../Format';
import type { Pad } from './pad';
import { View } from '../ui/host';
import { Icon } from '../ui/Icon';
import { Delete } from '../ui/icons';
import { NO_TAB_STOP } from '../ui/platform';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useWords } from '../Words';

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
export const Keys = memo(function Keys({ pad, height }: { pad: Pad; height: number }): ReactElement {
  const t = useWords();
  const { decimal } = useFormat().locale.marks;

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
        onPress={() => pad.press(key)}
        onLongPress={key === 'backspace' ? () => pad.press('clear') : undefined}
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
