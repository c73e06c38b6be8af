import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { cn } from '@/utils/cn';

import { pressOnSpace } from './platform';

export interface TouchableProps extends PressableProps {
  role?: 'button' | 'radio' | 'switch' | 'tab';
  onPress(): void;
}

/** Everything that can be tapped: at least 44 points each way, with a role, and dimmed while pressed. */
export function Touchable({ role = 'button', onPress, className, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(role !== 'button' && pressOnSpace(onPress))}
      className={cn('min-h-11 min-w-11 active:opacity-70', className)}
      {...props}
    />
  );
}
