import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { useStyle } from './Display';
import { pressedBySpace } from './platform';

export interface TouchableProps extends Omit<PressableProps, 'children'> {
  children?: ReactNode;
  className?: string;
  role?: 'button' | 'radio' | 'switch' | 'tab';
  style?: ViewStyle;
  onPress(): void;
  onLongPress?(): void;
}

const PRESSED: ViewStyle = { opacity: 0.7, transform: [{ scale: 0.98 }] };

/** Everything that can be tapped: at least 44 points each way, with a role, and giving way when pressed. */
export function Touchable({
  role = 'button',
  onPress,
  className = '',
  style,
  ...props
}: TouchableProps): ReactElement {
  const own = useStyle(`min-h-11 min-w-11 ${className}`);
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [own, style, pressed && PRESSED]}
      {...(role !== 'button' && pressedBySpace(onPress))}
      {...props}
    />
  );
}
