// Turns class names into styles, once for each combination.
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { create } from 'twrnc';

import {
  FIXED,
  FONTS,
  MAX_PAGE_WIDTH,
  RADII,
  SPACING_STEPS,
  TYPE_SCALE,
  type Palette,
} from '@/constants/theme';

export type Style = TextStyle & ViewStyle;

/** Lengths in `rem`, as all type is, grow by `textScale`. */
export type StyleOf = (className: string, textScale: number) => Style;

const rem = (points: number): string => `${points / 16}rem`;

export function createStyles(palette: Palette): StyleOf {
  const tailwind = create({
    theme: {
      colors: { transparent: 'transparent', ...FIXED, ...palette },
      spacing: { px: '1px', ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])) },
      borderRadius: RADII,
      fontSize: Object.fromEntries(
        Object.entries(TYPE_SCALE).map(([name, [size, line]]) => [name, [rem(size), rem(line)]]),
      ),
      fontFamily: Object.fromEntries(Object.entries(FONTS).map(([weight, font]) => [`dm-${weight}`, font])),
      maxWidth: { full: '100%', page: `${MAX_PAGE_WIDTH}px` },
    },
  });

  function resolve(className: string, textScale: number): Style {
    const scaled = twMerge(className).replace(/\[([\d.]+)rem]/g, (_, size) => `[${size * 16 * textScale}px]`);
    const style: Style = { ...tailwind.style(scaled) };
    if (style.fontSize) style.fontSize *= textScale;
    if (style.lineHeight) style.lineHeight *= textScale;
    return StyleSheet.create({ style }).style;
  }

  const known = new Map<string, Style>();
  return (className, textScale) => {
    const key = textScale === 1 ? className : `${textScale} ${className}`;
    let style = known.get(key);
    if (!style) known.set(key, (style = resolve(className, textScale)));
    return style;
  };
}
