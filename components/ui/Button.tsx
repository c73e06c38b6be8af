import type { ReactElement } from 'react';

import { cn } from '@/utils/cn';

import { Icon, type IconColor } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Fill, label colour, icon colour. The last three are for the dark surfaces. */
const LOOKS = {
  primary: ['bg-accent', 'text-on-accent', 'on-accent'],
  secondary: ['bg-field', 'text-ink', 'ink'],
  soft: ['bg-accent-soft rounded-full', 'text-accent-ink', 'accent-ink'],
  tinted: ['bg-accent-soft', 'text-accent-ink', 'accent-ink'],
  danger: ['bg-loss', 'text-on-accent', 'on-accent'],
  link: ['px-2', 'text-accent', 'accent'],
  dangerLink: ['px-2', 'text-loss', 'loss'],
  white: ['bg-white', 'text-navy', 'navy'],
  coral: ['bg-coral', 'text-navy', 'navy'],
  whiteLink: ['px-2', 'text-white', 'white'],
} satisfies Record<string, [string, string, IconColor]>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  glyph?: Glyph;
  small?: boolean;
  busy?: boolean;
  /** For a key, whose label does not grow with the user's text size. */
  keepsSize?: boolean;
}

export function Button({
  label,
  look = 'primary',
  glyph,
  small,
  busy,
  keepsSize,
  className,
  ...props
}: ButtonProps): ReactElement {
  const [fill, text, iconColor] = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      className={cn(
        'max-w-full flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
        !small && 'min-h-13',
        fill,
        busy && 'opacity-70',
        className,
      )}
      {...props}
    >
      {glyph && <Icon glyph={glyph} color={iconColor} size={small ? 18 : 20} />}
      <Text
        variant={small ? 'control' : 'strong'}
        allowFontScaling={!keepsSize}
        className={cn('shrink text-center', keepsSize && 'text-[17px] leading-[22px]', text)}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  glyph: Glyph;
  color?: IconColor;
}

export function IconButton({ label, glyph, color, className, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full',
        props.disabled && 'opacity-30',
        className,
      )}
      {...props}
    >
      <Icon glyph={glyph} color={color} size={22} />
    </Touchable>
  );
}
