import { useState, type ReactElement } from 'react';

import { EARLIEST_DAY } from '@/domain/day';
import { cn } from '@/utils/cn';

import { pillBox } from './Choice';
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
  return (
    <input
      type={mode}
      aria-label={label}
      data-testid={testID}
      value={typed ?? value}
      min={mode === 'date' ? EARLIEST_DAY : undefined}
      max={latest}
      disabled={disabled}
      onChange={({ target }) => {
        setTyped(target.value);
        if (mode === 'date' || target.value) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      className={cn(
        'text-ink outline-none [color-scheme:light_dark] focus-within:border-accent',
        pill
          ? [pillBox(pill === 'chosen'), 'px-3 font-dm-bold text-sm']
          : [FIELD_BOX, 'w-full font-dm-medium text-base'],
        pill === 'chosen' && 'text-accent-ink',
      )}
    />
  );
}
