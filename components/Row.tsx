import type { ReactElement, ReactNode } from 'react';

import { cn } from '@/utils/cn';

import { Spread } from './ui/Card';
import { View } from './ui/host';
import { Text } from './ui/Text';

export const ROW_CARD = 'min-h-16 flex-row items-center gap-3 rounded-2xl bg-card px-4 py-3';

interface RowBodyProps {
  title: string;
  subtitle?: ReactNode;
  /** The amount and, under it, its change. They drop below the title when both do not fit. */
  children: ReactNode;
}

export function RowBody({ title, subtitle, children }: RowBodyProps): ReactElement {
  return (
    <Spread className="flex-1">
      <View className="max-w-full grow basis-[6rem]">
        <Text variant="strong">{title}</Text>
        {typeof subtitle === 'string' ? <Text variant="caption">{subtitle}</Text> : subtitle}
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
