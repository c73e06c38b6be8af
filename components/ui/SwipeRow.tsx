import { useMemo, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { cn } from '@/utils/cn';

import { View } from './host';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { useHasShown } from './Later';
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
  /** Names the item. A list reuses rows, and one that is given another item is closed. */
  id: string;
  /** Told whether the row is open, since a mouse drag also ends in a click on it. */
  children(isOpen: boolean): ReactElement;
}

/** Only one row is open at a time. */
const lastOpened: { row?: object; close?(): void } = {};

function SlidingRow({ actions, id, children }: SwipeRowProps): ReactElement {
  const width = actions.length * ACTION_WIDTH;
  // A new item gets a new position, at rest.
  const row = useMemo(() => ({ id, x: new Animated.Value(0) }), [id]);
  const [moved, setMoved] = useState<{ row: typeof row; isOpen: boolean } | null>(null);
  const isMoved = moved?.row === row;
  const isOpen = isMoved && moved.isOpen;

  function settle(open: boolean): void {
    slide(row.x, open ? -width : 0);
    if (open && lastOpened.row !== row) lastOpened.close?.();
    if (open) Object.assign(lastOpened, { row, close: () => settle(false) });
    setMoved((now) => (open ? { row, isOpen: true } : now?.row === row ? null : now));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`swipe-${id}`)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => setMoved({ row, isOpen }))
    .onUpdate(({ translationX }) =>
      row.x.setValue(Math.max(-width, Math.min(0, translationX - (isOpen ? width : 0)))),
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
    <View className="relative overflow-hidden rounded-2xl">
      {isMoved && <View className="absolute inset-y-0 right-0 flex-row">{actions.map(button)}</View>}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: row.x }] }}>{children(isMoved)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

/** Swiping left uncovers actions. They must also be reachable some other way. */
export function SwipeRow(props: SwipeRowProps): ReactElement {
  // The row is drawn first and learns to swipe just after, so launch does not wait for the gesture library.
  return useHasShown() ? <SlidingRow {...props} /> : props.children(false);
}
