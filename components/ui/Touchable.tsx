import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { cn } from '@/utils/cn';

import { pressOnSpace } from './platform';

export interface TouchableProps extends PressableProps {
  role?: 'button' | 'radio' | 'switch' | 'tab';
  style?: ViewStyle;
  onPress(): void;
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
      {...(role !== 'button' && pressOnSpace(onPress))}
      className={cn('min-h-11 min-w-11 active:opacity-70', className)}
      style={isPressed ? { ...style, ...PRESSED } : style}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...props}
    />
  );
}
