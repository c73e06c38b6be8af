import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const RISE = {
  animationName: { from: { transform: [{ translateY: 24 }] }, to: { transform: [{ translateY: 0 }] } },
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
} as const;

/** Slides its content up into place, unless the user has asked for less motion. */
export function Rise({ children, style }: { children: ReactNode; style?: ViewStyle }): ReactElement {
  return <Animated.View style={[style, useReducedMotion() ? null : RISE]}>{children}</Animated.View>;
}
