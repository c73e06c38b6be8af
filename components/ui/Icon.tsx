import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FIXED, type ColorName, type Hue } from '@/constants/theme';

import type { Glyph } from './icons';
import { usePalette } from './Display';

export type IconColor = ColorName | keyof typeof FIXED;

interface IconProps {
  glyph: Glyph;
  color?: IconColor;
  size?: number;
  strokeWidth?: number;
}

/** Decoration: the control around it carries the name. */
export function Icon({ glyph: Shape, color = 'ink', size = 20, strokeWidth }: IconProps): ReactElement {
  const colors = { ...FIXED, ...usePalette() };
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

export function IconTile({ glyph, hue, size = 40 }: { glyph: Glyph; hue: Hue; size?: number }): ReactElement {
  const backgroundColor = usePalette()[`${hue}-wash`];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.35, backgroundColor }}
    >
      <Icon glyph={glyph} color={hue} size={Math.round(size * 0.47)} />
    </View>
  );
}
