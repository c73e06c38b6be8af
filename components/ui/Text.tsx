import { useEffect, useRef, type ReactElement, type Ref } from 'react';
import { AccessibilityInfo, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useStyle } from './Display';
import { focusScreenReader } from './platform';

const VARIANTS = {
  display: 'font-dm-bold text-3xl text-ink',
  headline: 'font-dm-bold text-2xl text-ink',
  title: 'font-dm-bold text-xl text-ink',
  heading: 'font-dm-bold text-lg text-ink',
  strong: 'font-dm-bold text-base text-ink',
  item: 'font-dm-medium text-base text-ink',
  body: 'font-dm-regular text-sm text-body',
  control: 'font-dm-bold text-sm text-ink',
  caption: 'font-dm-medium text-xs text-muted',
  label: 'font-dm-bold text-xs uppercase tracking-[0.8px] text-muted',
};

/** Already large, these grow less with the user's text size, as the systems' own titles do. */
const MOST_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: 1.4,
  headline: 1.4,
  title: 1.4,
  heading: 1.4,
};

export interface TextProps extends NativeTextProps {
  className?: string;
  ref?: Ref<NativeText>;
  variant?: keyof typeof VARIANTS;
  /** Makes it a heading of this level. */
  level?: 1 | 2;
}

/** The only text component, so the typeface is never the system's. Its style already has the user's text size. */
export function Text({
  variant = 'body',
  level,
  className = '',
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactElement {
  const own = useStyle(
    `${VARIANTS[variant]} ${className}`,
    allowFontScaling ? (maxFontSizeMultiplier ?? MOST_SCALES[variant]) : 1,
  );
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return <NativeText {...heading} {...props} allowFontScaling={false} style={style ? [own, style] : own} />;
}

/** Has a phone's screen reader say this as it appears or changes. Only a browser does that for `role="alert"`. */
export function useScreenReaderAnnouncement(text?: string | null | false): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** A message that must not go unnoticed. */
export function Alert(props: TextProps & { children: string }): ReactElement {
  useScreenReaderAnnouncement(props.children);
  return <Text role="alert" {...props} />;
}

/** The title of what has just covered the screen. A screen reader moves to it, once it is there to move to. */
export function FocusedTitle(props: TextProps & { children: string }): ReactElement {
  const text = useRef<NativeText>(null);
  return (
    <Text
      key={props.children}
      ref={text}
      accessible
      level={1}
      onLayout={() => text.current && focusScreenReader(text.current)}
      {...props}
    />
  );
}
