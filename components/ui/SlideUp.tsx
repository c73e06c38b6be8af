import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, type ViewStyle } from 'react-native';

import { slide } from './motion';

/** Slides its content up into place, unless the user has asked for less motion. */
export function SlideUp({ children, style }: { children: ReactNode; style?: ViewStyle }): ReactElement {
  const [translateY] = useState(() => new Animated.Value(24));
  useEffect(() => slide(translateY, 0), [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
