import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK, GUTTER, LIGHT, MAX_PAGE_WIDTH, type Palette } from '@/constants/theme';

import { textScaleOf } from './platform';
import { createStyles, type Style, type StyleOf } from './styles';

/** Text grows with the user's setting up to this. */
const LARGEST_TEXT_SCALE = 2;
const SHORTEST_TALL_SCREEN = 700;

interface Display {
  palette: Palette;
  styleOf: StyleOf;
  windowWidth: number;
  textScale: number;
  isShort: boolean;
}

const DisplayContext = createContext<Display>({
  palette: LIGHT,
  styleOf: () => ({}),
  windowWidth: 0,
  textScale: 1,
  isShort: false,
});

/** Listens to the system once, in place of every icon and amount listening for itself. */
export function DisplayProvider({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  const { width: windowWidth, height, fontScale } = useWindowDimensions();
  const isShort = height < SHORTEST_TALL_SCREEN;
  const styleOf = useMemo(() => createStyles(palette), [palette]);
  const display = useMemo(
    () => ({
      palette,
      styleOf,
      windowWidth,
      isShort,
      textScale: Math.min(textScaleOf(fontScale), LARGEST_TEXT_SCALE),
    }),
    [palette, styleOf, windowWidth, isShort, fontScale],
  );
  return <DisplayContext value={display}>{children}</DisplayContext>;
}

/** The style that class names stand for. Its text grows with the user's setting, up to `mostScale`. */
export function useStyle(className = '', mostScale = LARGEST_TEXT_SCALE): Style {
  const { styleOf, textScale } = use(DisplayContext);
  return styleOf(className, textScale < mostScale ? textScale : mostScale);
}

/** For colours that cannot be class names: icons, SVG, and hues chosen at run time. */
export const usePalette = (): Palette => use(DisplayContext).palette;

/** How much larger than usual the user wants text. */
export const useTextScale = (): number => use(DisplayContext).textScale;

export const useIsShortScreen = (): boolean => use(DisplayContext).isShort;

export const useWindowWidth = (): number => use(DisplayContext).windowWidth;

/** The width of a card on the page, known without waiting for layout. */
export const usePageWidth = (): number => Math.min(useWindowWidth(), MAX_PAGE_WIDTH) - 2 * GUTTER;

/** Whether text has grown so large for this screen that things side by side must stack. */
export const useShouldStack = (): boolean => usePageWidth() / useTextScale() < 280;
