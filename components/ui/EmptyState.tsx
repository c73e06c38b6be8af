import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Hue } from '@/constants/theme';

import { Button } from './Button';
import { usePalette } from './Display';
import { IconTile } from './Icon';
import { TriangleAlert, type Glyph } from './icons';
import { Notice } from './Notice';
import { FocusedTitle, Text } from './Text';
import { useTranslate } from '../Translation';
import { View } from './host';

interface EmptyStateProps {
  glyph: Glyph;
  hue?: Hue;
  title: string;
  body: string;
  /** 1 when it is all that the screen holds. */
  level?: 1 | 2;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  glyph,
  hue = 'accent',
  title,
  body,
  level = 2,
  children,
}: EmptyStateProps): ReactElement {
  const Title = level === 1 ? FocusedTitle : Text;
  return (
    <View className="w-full max-w-[420px] items-center gap-3 self-center px-2 py-6">
      <IconTile glyph={glyph} hue={hue} size={64} />
      <Title variant="heading" level={level} className="text-center">
        {title}
      </Title>
      <Text className="text-center">{body}</Text>
      <View className="mt-1 gap-2 self-stretch">{children}</View>
    </View>
  );
}

/** Stands where loaded content will be: a spinner, or the failure with a retry. */
export function Pending({ error, retry }: { error?: unknown; retry(): void }): ReactElement {
  const t = useTranslate();
  const { accent } = usePalette();
  if (!error)
    return <ActivityIndicator aria-label={t('loading')} color={accent} style={{ paddingVertical: 24 }} />;
  return (
    <Notice glyph={TriangleAlert} tone="loss" body={t('loadFailed')}>
      <Button small label={t('retry')} onPress={retry} />
    </Notice>
  );
}
