import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PAGE_WIDTH } from '@/constants/theme';

import { reportSnackbarHeight, useBottomBarHeight } from './bottomBars';
import { View } from './host';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTranslate } from '../Translation';

export interface Message {
  text: string;
  onUndo?(): void;
}

const SHOWN_MS = 4000;
const SHOWN_WITH_UNDO_MS = 8000;

/** Null takes the current message away. */
type Notify = (message: Message | null) => void;
const NotifyContext = createContext<Notify>(() => undefined);

export const useNotify = (): Notify => use(NotifyContext);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const t = useTranslate();
  const [message, setMessage] = useState<Message | null>(null);
  const bottom = Math.max(useSafeAreaInsets().bottom, useBottomBarHeight(message !== null)) + 8;

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    // A newer message may be set just before this fires.
    const expire = (): void => setMessage((current) => (current === message ? null : current));
    const timer = setTimeout(expire, message.onUndo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <NotifyContext value={setMessage}>
      {children}
      <View
        role="status"
        pointerEvents="box-none"
        className="absolute inset-x-4 items-center"
        style={{ bottom }}
      >
        {message && (
          <View
            pointerEvents={message.onUndo ? 'auto' : 'none'}
            className="min-h-12 w-full flex-row items-center gap-2 rounded-xl bg-navy-light pl-4 pr-2"
            style={{ maxWidth: MAX_PAGE_WIDTH }}
            onLayout={({ nativeEvent }) => reportSnackbarHeight(nativeEvent.layout.height)}
            testID="snackbar"
          >
            <Text className="flex-1 py-3 font-dm-medium text-white">{message.text}</Text>
            {message.onUndo && (
              <Touchable
                onPress={() => {
                  setMessage(null);
                  message.onUndo?.();
                }}
                className="justify-center px-2"
                testID="undo"
              >
                <Text variant="control" className="text-coral">
                  {t('undo')}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </NotifyContext>
  );
}
