import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

export function List<Item>(props: ListProps<Item>): ReactElement {
  // Holding the position would hide a new top row.
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
