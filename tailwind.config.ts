import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { DARK, FIXED, FONTS, LIGHT, MAX_PAGE_WIDTH, TYPE_SCALE, type Palette } from './constants/theme';

const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]));

// Type is in rem and spacing in px, so a browser's text size scales text alone, as a phone's does.
const rem = (points: number): string => `${points / 16}rem`;
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16, 18, 20, 28];

/** The reset, and whatever puts variables on every element, which doubles a browser's work on styles. */
const UNUSED = [
  'preflight',
  'borderSpacing',
  'transform',
  'touchAction',
  'scrollSnapType',
  'gradientColorStops',
  'fontVariantNumeric',
  'ringWidth',
  'boxShadow',
  'filter',
  'backdropFilter',
  'contain',
];

export default {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  // Colours follow the system through the variables below. In a browser, NativeWind's development runtime
  // throws under 'media'.
  darkMode: ['ios', 'android', 'native'].includes(process.env.NATIVEWIND_OS ?? '') ? 'media' : 'class',
  corePlugins: Object.fromEntries(UNUSED.map((name) => [name, false])),
  theme: {
    colors: {
      transparent: 'transparent',
      ...FIXED,
      ...Object.fromEntries(Object.keys(LIGHT).map((name) => [name, `var(--color-${name})`])),
    },
    spacing: { px: '1px', ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
    borderRadius: { md: '6px', lg: '8px', xl: '12px', '2xl': '16px', '3xl': '24px', full: '999px' },
    fontSize: Object.fromEntries(
      Object.entries(TYPE_SCALE).map(([name, [size, line]]) => [name, [rem(size), rem(line)]]),
    ),
    extend: {
      maxWidth: { page: `${MAX_PAGE_WIDTH}px` },
      fontFamily: Object.fromEntries(Object.entries(FONTS).map(([weight, font]) => [`dm-${weight}`, [font]])),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(LIGHT),
        '@media (prefers-color-scheme: dark)': { ':root': variables(DARK) },
      }),
    ),
  ],
} satisfies Config;
