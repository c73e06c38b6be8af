import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';

import { cn } from '@/utils/cn';

import { View } from './host';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { slide } from './motion';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowAction {
  label: string;
  glyph: Glyph;
  destructive?: boolean;
  onPress(): void;
}

const ACTION_WIDTH = 76;
/** A drag this long opens or closes the row. */
const LATCH = 36;
/** A finger may stray this far before the gesture counts as a swipe or as a scroll. */
const SLOP = 12;

interface SwipeRowProps {
  actions: readonly RowAction[];
  id: string;
  /** Told whether the row is open, since a mouse drag also ends in a click on it. */
  children(isOpen: boolean): ReactElement;
}

/** Only one row is open at a time. It goes by its item, so a row that a list reuses for another is closed. */
const swiped = createStore<{ id: string | null; isOpen: boolean }>(() => ({ id: null, isOpen: false }));

/** Swiping left uncovers actions. They must also be reachable some other way. */
export function SwipeRow({ actions, id, children }: SwipeRowProps): ReactElement {
  const width = actions.length * ACTION_WIDTH;
  // One value for the life of the view: once the native driver has moved it, iOS ignores any other.
  const [x] = useState(() => new Animated.Value(0));
  const isMoved = useStore(swiped, (state) => state.id === id);
  const isOpen = useStore(swiped, (state) => state.id === id && state.isOpen);
  useLayoutEffect(() => {
    if (!isMoved) return;
    return () => {
      x.setValue(0);
      if (swiped.getState().id === id) swiped.setState({ id: null });
    };
  }, [isMoved, id, x]);

  function settle(open: boolean): void {
    swiped.setState({ id, isOpen: open });
    slide(x, open ? -width : 0, () => !open && swiped.getState().id === id && swiped.setState({ id: null }));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`swipe-${id}`)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => swiped.setState({ id, isOpen }))
    .onUpdate(({ translationX }) =>
      x.setValue(Math.max(-width, Math.min(0, translationX - (isOpen ? width : 0)))),
    )
    .onEnd(({ translationX }) => settle(translationX < (isOpen ? LATCH : -LATCH)));

  const button = ({ label, glyph, destructive, onPress }: RowAction): ReactElement => (
    <Touchable
      key={label}
      onPress={() => {
        settle(false);
        onPress();
      }}
      className={cn('items-center justify-center gap-1', destructive ? 'bg-loss' : 'bg-slate')}
      style={{ width: ACTION_WIDTH }}
    >
      <Icon glyph={glyph} color="on-accent" />
      <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-on-accent">
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View className="overflow-hidden rounded-2xl">
      {isMoved && <View className="absolute inset-y-0 right-0 flex-row">{actions.map(button)}</View>}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: x }] }}>{children(isMoved)}</Animated.View>
      </GestureDetector>
    </View>
  );
}
