import { useState, type ChangeEvent, type ReactElement } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';

import { EARLIEST_DAY } from '@/domain/day';
import { cn } from '@/utils/cn';

import { pillBox } from './Choice';
import { useStyle } from './Display';
import { FIELD_BOX } from './Field';
import type { MomentFieldProps } from './moment';

/** The browser's own date or time input, since the picker library draws nothing here. */
export function MomentField({
  mode,
  value,
  label,
  latest,
  disabled,
  pill,
  testID,
  onChange,
}: MomentFieldProps): ReactElement {
  // Held while typing, so that a value still being saved does not reset the digits.
  const [typed, setTyped] = useState<string | null>(null);
  const style = useStyle(
    cn(
      'text-ink',
      pill
        ? [pillBox(pill === 'chosen'), 'px-3 font-dm-bold text-sm']
        : [FIELD_BOX, 'w-full font-dm-medium text-base'],
      pill === 'chosen' && 'text-accent-ink',
    ),
  );
  return createElement('input', {
    type: mode,
    'aria-label': label,
    testID,
    value: typed ?? value,
    min: mode === 'date' ? EARLIEST_DAY : undefined,
    max: latest,
    disabled,
    onChange({ target }: ChangeEvent<HTMLInputElement>) {
      setTyped(target.value);
      if (mode === 'date' || target.value) onChange(target.value);
    },
    onBlur: () => setTyped(null),
    style: [style, { boxSizing: 'border-box', borderStyle: 'solid' }],
  });
}
