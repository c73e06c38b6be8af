import { memo, type ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { FIXED, type ColorName, type Hue } from '@/constants/theme';

import { usePalette } from './Display';
import { View } from './host';
import { iconPath } from './iconPath';
import type { Glyph } from './icons';

export type IconColor = ColorName | keyof typeof FIXED;

interface IconProps {
  glyph: Glyph;
  color?: IconColor;
  size?: number;
  strokeWidth?: number;
}

/** Decoration: the control around it carries the name. */
export const Icon = memo(function Icon({
  glyph,
  color = 'ink',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color in palette ? palette[color as ColorName] : FIXED[color as keyof typeof FIXED]}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={iconPath(glyph)} />
    </Svg>
  );
});

export function IconTile({
  glyph,
  hue,
  size = 40,
  className = '',
}: {
  glyph: Glyph;
  hue: Hue;
  size?: number;
  className?: string;
}): ReactElement {
  const backgroundColor = usePalette()[`${hue}-wash`];
  return (
    <View
      className={`items-center justify-center ${className}`}
      style={{ width: size, height: size, borderRadius: size * 0.35, backgroundColor }}
    >
      <Icon glyph={glyph} color={hue} size={Math.round(size * 0.47)} />
    </View>
  );
}
