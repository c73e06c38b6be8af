import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';

import { cn } from '@/utils/cn';

import { widthInEms } from '../Amount';
import { FIELD_INSET } from './AmountField';
import { usePageWidth, useTextScale } from '../ui/Display';
import { View } from '../ui/host';

const NARROWEST_FIELD_EMS = 7;
const NARROWEST_NAME = 110;

export interface RowLayout {
  fieldWidth: number;
  /** The field leaves too little room for the name beside it. */
  isStacked: boolean;
}

/** Makes room for the amount as it reads at rest. Nothing moves while the row is in use. */
export function useRowLayout(resting: string, isInUse: boolean, narrowestName = NARROWEST_NAME): RowLayout {
  const [scale, pageWidth] = [useTextScale(), usePageWidth()];
  const [fitted, setFitted] = useState(resting);
  if (!isInUse && fitted !== resting) setFitted(resting);
  const width = Math.max(NARROWEST_FIELD_EMS, widthInEms(fitted) * 0.92) * 16 * scale + FIELD_INSET;
  const isStacked = pageWidth - width < narrowestName * scale;
  return { isStacked, fieldWidth: isStacked ? pageWidth : width };
}

interface AmountRowProps {
  isStacked: boolean;
  name: ReactNode;
  field: ReactNode;
  caption?: ReactNode;
  /** Stands beneath, across the whole row. */
  children?: ReactNode;
  testID: string;
}

/** The field is beside the name or, when stacked, above the caption. Never below it, where a longer caption would move it. */
export function AmountRow({
  isStacked,
  name,
  field,
  caption,
  children,
  testID,
}: AmountRowProps): ReactElement {
  return (
    <View className="gap-1 border-t border-line py-2" testID={testID}>
      <View className={isStacked ? 'gap-1' : 'flex-row items-start justify-between gap-3'}>
        <View className={cn(!isStacked && 'min-h-12 flex-1 justify-center')}>
          {name}
          {!isStacked && caption}
        </View>
        {field}
        {isStacked && caption}
      </View>
      {children}
    </View>
  );
}
