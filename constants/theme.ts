/** Design tokens. Each colour is also a Tailwind colour of the same name (`bg-page`, `text-ink`). */
export const LIGHT = {
  page: '#FAFAF8',
  card: '#FFFFFF',
  field: '#F4F4F2',
  line: '#EAEAE7',
  /** Outlines what floats, where a shadow does not show. */
  edge: '#FFFFFF',
  outline: '#8C8C89',
  backdrop: '#A3A3A0',
  ink: '#1A1A2E',
  body: '#52524F',
  muted: '#6B6B68',
  accent: '#B04E35',
  'on-accent': '#FFFFFF',
  'accent-ink': '#8C3D29',
  'accent-soft': '#FCD8CE',
  'accent-wash': '#FDECE7',
  gain: '#2E704B',
  'gain-wash': '#EBF7F0',
  loss: '#B53737',
  'loss-wash': '#FDF1F1',
  caution: '#7D5117',
  'caution-wash': '#FCEFCC',
  green: '#377A55',
  'green-wash': '#D6F0E0',
  violet: '#5B4BB7',
  'violet-wash': '#EDE7F6',
  brick: '#B04E35',
  'brick-wash': '#FDDCCC',
  blue: '#1F6F9F',
  'blue-wash': '#DCEEF8',
  amber: '#A66E24',
  'amber-wash': '#FCEFCC',
  slate: '#5D6475',
  'slate-wash': '#E8EAEF',
  rose: '#B03566',
  'rose-wash': '#FCE4EC',
  teal: '#17757A',
  'teal-wash': '#D8F0F0',
};

export type ColorName = keyof typeof LIGHT;
export type Palette = Record<ColorName, string>;

export const DARK: Palette = {
  page: '#0F0F14',
  card: '#1C1C26',
  field: '#272735',
  line: '#2E2E40',
  edge: '#3C3C52',
  outline: '#7B7B9A',
  backdrop: '#000000',
  ink: '#FFFFFF',
  body: '#C2C2D6',
  muted: '#A5A5BE',
  accent: '#E8917A',
  'on-accent': '#1A1A2E',
  'accent-ink': '#F8B19C',
  'accent-soft': '#45292A',
  'accent-wash': '#2E2027',
  gain: '#83CAA1',
  'gain-wash': '#1D3029',
  loss: '#FF7B7B',
  'loss-wash': '#372025',
  caution: '#F4C666',
  'caution-wash': '#383021',
  green: '#83CAA1',
  'green-wash': '#253A35',
  violet: '#ADA1F5',
  'violet-wash': '#302E4B',
  brick: '#F38A6B',
  'brick-wash': '#412E31',
  blue: '#72BDEA',
  'blue-wash': '#253547',
  amber: '#F4C666',
  'amber-wash': '#3F382F',
  slate: '#AEB5C6',
  'slate-wash': '#333541',
  rose: '#F293B8',
  'rose-wash': '#402D3D',
  teal: '#6FCDD1',
  'teal-wash': '#253A42',
};

/** A colour that has a pastel twin for icon tiles. */
export type Hue = { [Name in ColorName]: Name extends `${infer Base}-wash` ? Base : never }[ColorName];

/** Colours of the surfaces that look the same in both schemes: hero, snackbar, paywall. */
export const FIXED = {
  white: '#FFFFFF',
  black: '#000000',
  navy: '#1A1A2E',
  'navy-light': '#2A2A42',
  mist: '#C2C2D6',
  coral: '#E8917A',
  gold: '#F59E0B',
  mint: '#83CAA1',
};

export const HERO_GRADIENT = ['#A94A32', '#692C1D'] as const;

/** Each step is 4 points. */
export const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16, 18, 20, 28,
];

export const RADII = {
  none: '0px',
  md: '6px',
  lg: '8px',
  xl: '12px',
  '2xl': '16px',
  '3xl': '24px',
  full: '999px',
};

/** Size and line height in points. */
export const TYPE_SCALE = {
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 22],
  lg: [18, 24],
  xl: [20, 26],
  '2xl': [24, 30],
  '3xl': [32, 40],
} as const;

export const FONTS = { regular: 'DMSans_400Regular', medium: 'DMSans_500Medium', bold: 'DMSans_700Bold' };

export const SHADOWS = {
  resting: { boxShadow: '0 2px 8px rgba(26, 26, 46, 0.04)' },
  floating: { boxShadow: '0 4px 14px rgba(26, 26, 46, 0.16)' },
  docked: { boxShadow: '0 -4px 16px rgba(26, 26, 46, 0.08)' },
  glow: { boxShadow: '0 6px 18px rgba(232, 145, 122, 0.45)' },
};

/** On a tablet the page is a centred column of this width. */
export const MAX_PAGE_WIDTH = 640;
export const GUTTER = 16;
