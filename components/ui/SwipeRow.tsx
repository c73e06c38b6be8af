import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { cn } from '@/utils/cn';

import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowAction {
  label: string;
  glyph: Glyph;
  destructive?: boolean;
  onPress(): void;
}

const ACTION_WIDTH = 76;

interface SwipeRowProps {
  actions: readonly RowAction[];
  /** A list reuses rows, so an open one closes when this changes. */
  resetKey: string;
  /** Told whether the row is open, since a mouse drag also ends in a click on it. */
  children(isOpen: boolean): ReactElement;
}

function SwipeableRow({ actions, resetKey, children }: SwipeRowProps): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const [openFor, setOpenFor] = useState<string | null>(null);
  const isOpen = openFor === resetKey;
  useEffect(() => {
    if (openFor !== null && !isOpen) row.current?.close();
  }, [openFor, isOpen]);

  const button = ({ label, glyph, destructive, onPress }: RowAction): ReactElement => (
    <Touchable
      key={label}
      onPress={() => {
        row.current?.close();
        onPress();
      }}
      className={cn('flex-1 items-center justify-center gap-1', destructive ? 'bg-loss' : 'bg-slate')}
    >
      <Icon glyph={glyph} color="on-accent" />
      <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-on-accent">
        {label}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={row}
      friction={1.5}
      rightThreshold={36}
      overshootRight={false}
      containerStyle={{ borderRadius: 16 }}
      onSwipeableOpenStartDrag={() => setOpenFor(resetKey)}
      onSwipeableClose={() => setOpenFor(null)}
      renderRightActions={() => (
        <View className="flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
          {isOpen && actions.map(button)}
        </View>
      )}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

/** Swiping left uncovers actions. They must also be reachable some other way. */
export function SwipeRow(props: SwipeRowProps): ReactElement {
  // The row is drawn first and learns to swipe just after, so launch does not wait for the animation library.
  return useDeferredValue(true, false) ? <SwipeableRow {...props} /> : props.children(false);
}
