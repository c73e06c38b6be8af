import { AccessibilityInfo, Animated, Easing } from 'react-native';

import { HAS_NATIVE_DRIVER } from './platform';

const SLIDE_MS = 160;

/** Eases a position to its place, or puts it there at once for a user who has asked for less motion. */
export function slide(position: Animated.Value, toValue: number, onArrival?: () => void): void {
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
    Animated.timing(position, {
      toValue,
      duration: isReduced ? 0 : SLIDE_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start(({ finished }) => finished && onArrival?.()),
  );
}
