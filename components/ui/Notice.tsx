import type { ReactElement, ReactNode } from 'react';

import { cn } from '@/utils/cn';

import { View } from './host';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { useShield } from './Shield';
import { Text, useScreenReaderAnnouncement } from './Text';

const FILLS = {
  accent: 'bg-accent-wash',
  gain: 'bg-gain-wash',
  loss: 'bg-loss-wash',
  caution: 'bg-caution-wash',
  muted: 'bg-field',
};

interface NoticeProps {
  glyph: Glyph;
  tone?: keyof typeof FILLS;
  title?: string;
  body: string;
  testID?: string;
  /** Small buttons. */
  children?: ReactNode;
}

export function Notice({ glyph, tone = 'accent', title, body, testID, children }: NoticeProps): ReactElement {
  // When a button dismisses it, what was below moves up.
  useShield(null, children ? 'finger' : null);
  useScreenReaderAnnouncement(tone === 'loss' && [title, body].filter(Boolean).join('. '));
  return (
    <View testID={testID} className={cn('gap-3 rounded-2xl p-4', FILLS[tone])}>
      <View className="flex-row items-center gap-3">
        <Icon glyph={glyph} color={tone} size={22} />
        <View className="flex-1" role={tone === 'loss' ? 'alert' : undefined}>
          {title && <Text variant="strong">{title}</Text>}
          <Text>{body}</Text>
        </View>
      </View>
      {children && <View className="flex-row flex-wrap gap-2">{children}</View>}
    </View>
  );
}
