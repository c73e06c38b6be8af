import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { cn } from '@/utils/cn';

export interface TouchableProps extends Omit<PressableProps, 'children'> {
  children?: ReactNode;
  role?: 'button' | 'radio' | 'switch' | 'tab';
  style?: ViewStyle;
  onPress(): void;
  onLongPress?(): void;
}

const PRESSED: ViewStyle = { transform: [{ scale: 0.98 }] };

/** Everything that can be tapped: at least 44 points each way, with a role, and giving way when pressed. */
export function Touchable({
  role = 'button',
  onPress,
  className,
  style,
  ...props
}: TouchableProps): ReactElement {
  const [isPressed, setPressed] = useState(false);
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={cn('min-h-11 min-w-11 active:opacity-70', className)}
      style={isPressed ? { ...style, ...PRESSED } : style}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...props}
    />
  );
}
