import type { ReactElement } from 'react';

import { cn } from '@/utils/cn';

import { View } from './host';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** What a screen reader says, where the label is short for something. */
  name?: string;
  testID?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface RadiosProps<Value> extends ChoiceProps<Value> {
  className?: string;
  /** One option's box and what is in it. */
  look(option: Option<Value>, isChosen: boolean): Pick<TouchableProps, 'className' | 'style' | 'children'>;
}

/** One choice among a few, in any look. */
export function Radios<Value>({
  label,
  options,
  value,
  onChange,
  className,
  look,
}: RadiosProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={cn('max-w-full flex-row flex-wrap', className)}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.name}
          testID={option.testID}
          onPress={() => onChange(option.value)}
          {...look(option, option.value === value)}
        />
      ))}
    </View>
  );
}

export function Segmented<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <Radios
      {...props}
      className="rounded-3xl bg-line p-0.5"
      look={({ label }, isChosen) => ({
        className: cn('grow items-center justify-center rounded-3xl px-2', isChosen && 'bg-card'),
        children: (
          <Text variant="control" className={isChosen ? 'text-accent' : 'text-body'}>
            {label}
          </Text>
        ),
      })}
    />
  );
}

export const pillBox = (isChosen: boolean): string =>
  cn(
    'min-h-11 max-w-full rounded-3xl border border-transparent px-4',
    isChosen ? 'bg-accent-soft' : 'bg-field',
  );

export function Pills<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <Radios
      {...props}
      className="gap-2"
      look={({ label }, isChosen) => ({
        className: cn(pillBox(isChosen), 'justify-center px-3.5'),
        children: (
          <Text variant="control" className={cn(isChosen && 'text-accent-ink')}>
            {label}
          </Text>
        ),
      })}
    />
  );
}

interface SwitchRowProps extends Omit<TouchableProps, 'children'> {
  on: boolean;
  children: ReactElement;
}

export function SwitchLabel({ title, hint }: { title: string; hint: string }): ReactElement {
  return (
    <>
      <Text variant="item">{title}</Text>
      <Text variant="caption" className="text-body">
        {hint}
      </Text>
    </>
  );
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
