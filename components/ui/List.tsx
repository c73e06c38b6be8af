import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

export type ListRef = Pick<FlashListRef<unknown>, 'scrollToOffset' | 'scrollToIndex'>;

/** As much of FlashList as the browser's twin also offers. */
export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'extraData'
  | 'initialScrollIndex'
  | 'contentContainerStyle'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
> {
  data: readonly Item[];
  ref?: Ref<ListRef>;
  /** About how tall the header is, so that the first frame holds no more rows than show. */
  headerEstimate?: number;
}

export function List<Item>({ ref, headerEstimate: _, ...props }: ListProps<Item>): ReactElement {
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      keyboardShouldPersistTaps="handled"
      // Holding the position would hide a new top row.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
