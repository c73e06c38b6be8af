import type { ReactElement } from 'react';

import { cn } from '@/utils/cn';

import { View } from './host';

/** Draws a percentage. The text beside it says the same, so it is hidden from screen readers. */
export function Bar({ percent, isGain }: { percent: number; isGain?: boolean }): ReactElement {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-line">
      <View
        className={cn('h-2 rounded-full', isGain ? 'bg-green' : 'bg-accent')}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
