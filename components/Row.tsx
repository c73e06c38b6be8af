import type { ReactElement, ReactNode } from 'react';

import { cn } from '@/utils/cn';

import { AmountSentence, widthInEms } from './Amount';
import { Spread } from './ui/Card';
import { useTextScale } from './ui/Display';
import { View } from './ui/host';
import { Text } from './ui/Text';

export const ROW_CARD = 'min-h-16 flex-row items-center gap-3 rounded-2xl bg-card px-4 py-3';

const NARROWEST_TITLE = 96;

interface RowBodyProps {
  title: string;
  subtitle?: ReactNode;
  /** The amount and, under it, its change. They drop below the title when both do not fit. */
  children: ReactNode;
}

export function RowBody({ title, subtitle, children }: RowBodyProps): ReactElement {
  const longestWord = (text: ReactNode): number =>
    typeof text === 'string' ? Math.max(...text.split(' ').map(widthInEms)) : 0;
  const flexBasis =
    Math.max(NARROWEST_TITLE, longestWord(title) * 14, longestWord(subtitle) * 12) * useTextScale();
  return (
    <Spread className="flex-1">
      <View className="max-w-full grow" style={{ flexBasis }}>
        <Text variant="strong">{title}</Text>
        {typeof subtitle === 'string' ? (
          <AmountSentence variant="caption">{subtitle}</AmountSentence>
        ) : (
          subtitle
        )}
      </View>
      <View className="ml-auto max-w-full items-end">{children}</View>
    </Spread>
  );
}

interface FigureLineProps {
  label: string;
  /** Rules it off, as the sum of the lines above. */
  strong?: boolean;
  testID?: string;
  children: ReactNode;
}

/** A label and its figure inside a card. */
export function FigureLine({ label, strong, testID, children }: FigureLineProps): ReactElement {
  return (
    <Spread accessible testID={testID} className={cn('py-1', strong && 'mt-1 border-t border-line pt-2')}>
      <Text variant={strong ? 'control' : 'body'} className="shrink">
        {label}
      </Text>
      <View className="ml-auto max-w-full items-end">{children}</View>
    </Spread>
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" level={2} className="pb-2 pt-3 text-sm">
      {children}
    </Text>
  );
}
