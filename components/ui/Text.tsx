import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';

import { cn } from '@/utils/cn';

import { HostText } from './host';

const VARIANTS = {
  display: 'font-dm-bold text-3xl text-ink web:text-[length:min(2rem,45px)] web:leading-tight',
  headline: 'font-dm-bold text-2xl text-ink web:text-[length:min(1.5rem,34px)] web:leading-tight',
  title: 'font-dm-bold text-xl text-ink web:text-[length:min(1.25rem,28px)] web:leading-[1.3]',
  heading: 'font-dm-bold text-lg text-ink web:text-[length:min(1.125rem,25px)] web:leading-[1.3]',
  strong: 'font-dm-bold text-base text-ink',
  item: 'font-dm-medium text-base text-ink',
  body: 'font-dm-regular text-sm text-body',
  control: 'font-dm-bold text-sm text-ink',
  caption: 'font-dm-medium text-xs text-muted',
  label: 'font-dm-bold text-xs uppercase tracking-[0.8px] text-muted',
};

/** Already large, these grow less with the user's text size, as the systems' own titles do. */
const TITLES = ['display', 'headline', 'title', 'heading'];

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Makes it a heading of this level. */
  level?: 1 | 2;
}

/** The only text component, so the typeface is never the system's. */
export function Text({ variant = 'body', level, className, ...props }: TextProps): ReactElement {
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <HostText
      maxFontSizeMultiplier={TITLES.includes(variant) ? 1.4 : 2}
      {...heading}
      className={className ? cn(VARIANTS[variant], className) : VARIANTS[variant]}
      {...props}
    />
  );
}
