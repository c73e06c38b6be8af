import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';

import { usePalette } from './Display';
import { View } from './host';

/** Draws a percentage. The text beside it says the same, so it is hidden from screen readers. */
export function Bar({ percent, color = 'accent' }: { percent: number; color?: ColorName }): ReactElement {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-line">
      <View
        className="h-2 rounded-full"
        style={{ width: `${percent}%`, backgroundColor: usePalette()[color] }}
      />
    </View>
  );
}
