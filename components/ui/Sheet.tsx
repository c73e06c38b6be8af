import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PAGE_WIDTH } from '@/constants/theme';
import { cn } from '@/utils/cn';

import { IconButton } from './Button';
import { View } from './host';
import { X } from './icons';
import { Cover, Layer } from './Layers';
import { List, type ListProps } from './List';
import { useShield } from './Shield';
import { SlideUp } from './SlideUp';
import { FocusedTitle } from './Text';
import { useTranslate } from '../Translation';

export function SheetHandle(): ReactElement {
  return <View className="mt-2 h-1 w-9 self-center rounded-full bg-line" />;
}

export function SheetHeader({ title, onClose }: { title: string; onClose(): void }): ReactElement {
  const t = useTranslate();
  return (
    <View className="w-full max-w-page flex-row items-center gap-3 self-center px-4 py-2">
      <FocusedTitle variant="title" className="flex-1">
        {title}
      </FocusedTitle>
      <IconButton label={t('close')} glyph={X} onPress={onClose} className="bg-field" testID="sheet-close" />
    </View>
  );
}

interface SheetProps {
  label: string;
  /** Takes most of the screen, for a list. */
  tall?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Rises over the whole app. The scrim, Android's back button and Escape close it. */
export function Sheet({ label, tall, onClose, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useShield('whole', 'whole', label);
  return (
    <Layer>
      <Cover label={label} onBack={onClose}>
        <View className="flex-1 items-center justify-end bg-black/45" style={{ paddingTop: top + 24 }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <SlideUp
            style={{
              width: '100%',
              maxWidth: MAX_PAGE_WIDTH,
              flexShrink: 1,
              height: tall ? '75%' : undefined,
            }}
          >
            <View
              className={cn('shrink rounded-t-3xl bg-card', tall && 'flex-1')}
              style={{ paddingBottom: tall ? 0 : bottom + 16 }}
            >
              <SheetHandle />
              {children}
            </View>
          </SlideUp>
        </View>
      </Cover>
    </Layer>
  );
}

/** Fills a tall sheet. */
export function SheetList<Item>(props: ListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <List
      contentContainerStyle={{ paddingLeft: 16, paddingRight: 16, paddingBottom: bottom + 16 }}
      {...props}
    />
  );
}
