import type { ReactElement, ReactNode } from 'react';

import { useTranslate } from '../Translation';
import { IconButton } from '../ui/Button';
import { View } from '../ui/host';
import { ChevronLeft, ChevronRight } from '../ui/icons';

interface PointStepperProps {
  index: number;
  count: number;
  onMove(index: number): void;
  /** What the marked point reads. */
  children: ReactNode;
}

export function PointStepper({ index, count, onMove, children }: PointStepperProps): ReactElement {
  const t = useTranslate();
  return (
    <View className="flex-row items-center">
      <IconButton
        label={t('charts.earlier')}
        glyph={ChevronLeft}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
        className="bg-field"
      />
      <View accessible role="status" className="flex-1 items-center" testID="chart-point">
        {children}
      </View>
      <IconButton
        label={t('charts.later')}
        glyph={ChevronRight}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
        className="bg-field"
      />
    </View>
  );
}
