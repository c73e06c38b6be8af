import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

export type ListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  /** The header fills most of the first screenful, so few rows are needed at first. */
  tallHeader?: boolean;
};

export function List<Item>({ tallHeader: _tallHeader, ...props }: ListProps<Item>): ReactElement {
  // Holding the position would hide a new top row.
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
