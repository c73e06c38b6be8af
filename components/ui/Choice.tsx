import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-3xl bg-line p-0.5">
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          testID={option.testID}
          onPress={() => onChange(option.value)}
          className={cn(
            'grow items-center justify-center rounded-3xl px-3',
            option.value === value && 'bg-card',
          )}
        >
          <Text variant="control" className={option.value === value ? 'text-accent' : 'text-body'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface SwitchRowProps extends Omit<TouchableProps, 'children'> {
  on: boolean;
  children: ReactElement;
}

/** The whole row is the switch. It shows `on` and never moves by itself. */
export function SwitchRow({ on, children, className, ...props }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      className={cn('flex-row items-center gap-3', className)}
      {...props}
    >
      <View className="flex-1">{children}</View>
      <View
        className={cn(
          'h-8 w-13 justify-center rounded-full px-1',
          on ? 'items-end bg-accent' : 'items-start bg-outline',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
