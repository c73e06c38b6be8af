import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Keypad } from '@/components/keypad/useKeypad';
import { useScrollDepth } from '@/components/ui/FormScroll';
import { View } from '@/components/ui/host';
import { accountOfField } from '@/domain/draft';
import type { SheetRow } from '@/domain/sheetRows';

const SHORTEST_ROW = 65;
/** Two tall screens, in points. */
const DRAWN_BELOW_TOP = 1800;
const ROWS_AHEAD_OF_FIELD = 8;

interface BalanceRowsProps {
  rows: readonly SheetRow[];
  keypad: Keypad;
  addedId?: string;
  renderRow(row: SheetRow, index: number): ReactNode[];
}

/**
 * Draws rows as the scrolling or the field in use nears them. It is no recycling list: a row must stay, or its
 * field would lose the focus.
 */
export function BalanceRows({ rows, keypad, addedId, renderRow }: BalanceRowsProps): ReactElement {
  const [count, setCount] = useState(Math.ceil(DRAWN_BELOW_TOP / SHORTEST_ROW));
  const atLeast = (wanted: number): number => Math.max(count, Math.min(wanted, rows.length));
  const countFor = (id?: string): number =>
    atLeast(rows.findIndex(({ accountId }) => accountId === id) + 1 + ROWS_AHEAD_OF_FIELD);
  const needed = Math.max(
    useScrollDepth((depth) => atLeast(Math.ceil((depth + DRAWN_BELOW_TOP) / SHORTEST_ROW))),
    useStore(keypad.state, ({ inUse }) => countFor(accountOfField(inUse?.id ?? ''))),
    countFor(addedId),
  );
  if (needed > count) setCount(needed);
  return (
    <View className="-mt-3" style={{ paddingBottom: Math.max(0, rows.length - needed) * SHORTEST_ROW }}>
      {rows.slice(0, needed).flatMap(renderRow)}
    </View>
  );
}
