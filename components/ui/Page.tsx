import { createContext, use, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/constants/theme';
import { cn } from '@/utils/cn';

import { useRegisterBottomBar, useSnackbarRoom } from './bottomBars';
import { IconButton } from './Button';
import { usePageWidth, useWindowWidth } from './Display';
import { ArrowLeft } from './icons';
import { List, type ListProps } from './List';
import { Text } from './Text';
import { useTranslate } from '../Translation';
import { View } from './host';

const ClearanceContext = createContext<number | null>(null);

/** The floating tab bar's distance from the bottom of the screen. */
export const useTabBarBottom = (): number => Math.max(useSafeAreaInsets().bottom, 16);
export const TAB_BAR_HEIGHT = 72;

/** A tab's screen. Its content scrolls under the tab bar. */
export function TabPage({ children }: { children: ReactNode }): ReactElement {
  const clearance = useTabBarBottom() + TAB_BAR_HEIGHT;
  useRegisterBottomBar(clearance);
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <ClearanceContext value={clearance}>{children}</ClearanceContext>
    </View>
  );
}

export function TabTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="display" level={1} className="pb-1 pt-4">
      {children}
    </Text>
  );
}

const KeypadOpenContext = createContext<(isOpen: boolean) => void>(() => undefined);

/** Android draws edge to edge and no longer resizes for the keyboard, so both systems pad. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const [isKeypadOpen, setKeypadOpen] = useState(false);
  return (
    <KeyboardAvoidingView behavior="padding" enabled={!isKeypadOpen} style={{ flex: 1 }}>
      <KeypadOpenContext value={setKeypadOpen}>{children}</KeypadOpenContext>
    </KeyboardAvoidingView>
  );
}

/** The keypad opens at the foot of the screen, where a keyboard that is still leaving uncovers it. */
export function useSuspendKeyboardAvoidance(isOpen: boolean): void {
  const setKeypadOpen = use(KeypadOpenContext);
  useLayoutEffect(() => {
    setKeypadOpen(isOpen);
    return () => setKeypadOpen(false);
  }, [isOpen, setKeypadOpen]);
}

/** Holds a screen's main action above the keyboard and the home bar. */
export function Footer({ children, tight }: { children: ReactNode; tight?: boolean }): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, tight ? 6 : 12);
  const [height, setHeight] = useState(0);
  useRegisterBottomBar(height);
  return (
    <View
      className="rounded-t-3xl border-t border-edge bg-card"
      style={{ ...SHADOWS.docked, paddingBottom }}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      <View className={cn('w-full max-w-page self-center', tight ? 'gap-1.5 px-3 pt-2' : 'gap-2 px-4 pt-3')}>
        {children}
      </View>
    </View>
  );
}

interface PageProps {
  title: string;
  onBack(): void;
  children: ReactNode;
}

/** A pushed screen. */
export function Page({ title, onBack, children }: PageProps): ReactElement {
  const t = useTranslate();
  return (
    <AboveKeyboard>
      <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
        <View className="w-full max-w-page flex-row items-center self-center py-2 pl-1.5 pr-13">
          <IconButton label={t('back')} glyph={ArrowLeft} onPress={onBack} testID="back" />
          <Text variant="title" level={1} className="flex-1 text-center">
            {title}
          </Text>
        </View>
        {children}
      </View>
    </AboveKeyboard>
  );
}

function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const side = (useWindowWidth() - usePageWidth()) / 2;
  return {
    paddingLeft: side,
    paddingRight: side,
    paddingBottom: (use(ClearanceContext) ?? bottom) + useSnackbarRoom(),
  };
}

interface PageScrollProps {
  children: ReactNode;
  centered?: boolean;
  /** For a page without controls, which a keyboard could not otherwise scroll. */
  readOnly?: boolean;
}

export function PageScroll({ children, centered, readOnly }: PageScrollProps): ReactElement {
  return (
    <ScrollView
      tabIndex={readOnly ? 0 : undefined}
      contentContainerStyle={[
        useContentPadding(),
        { gap: 12, paddingTop: 4 },
        centered && { flexGrow: 1, justifyContent: 'center' },
      ]}
    >
      {children}
    </ScrollView>
  );
}

/** Draws only the rows in view, so its cost does not grow with the data. */
export function PageList<Item>(props: ListProps<Item>): ReactElement {
  return <List contentContainerStyle={useContentPadding()} {...props} />;
}
