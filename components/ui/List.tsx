import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';

import { renderSlot } from './renderSlot';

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

const HEADER = 'list-header';
/** A list this short is drawn whole, so that no fling outruns it. A longer one keeps little ready until it is scrolled. */
const MOST_DRAWN_WHOLE = 20;
const DRAW_DISTANCES = { whole: 2000, atRest: 50, scrolling: 250 };
/** FlashList draws this many rows between two layouts of its first frame. */
const FIRST_FRAME = { initialDrawBatchSize: 16 };

/** The header is the first item: FlashList would draw a screenful of rows below a header of any height. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const {
    ref,
    data,
    renderItem,
    keyExtractor,
    getItemType,
    initialScrollIndex,
    ListHeaderComponent: header,
    ListEmptyComponent,
    ListFooterComponent,
    headerEstimate: _,
    ...rest
  } = props;
  const list = useRef<FlashListRef<Item>>(null);
  const [hasScrolled, setScrolled] = useState(false);
  const firstRow = header ? 1 : 0;
  const items = useMemo(() => (firstRow ? [HEADER as Item, ...data] : data), [firstRow, data]);
  useImperativeHandle(ref, () => ({
    scrollToOffset: (place) => list.current?.scrollToOffset(place),
    scrollToIndex: async (place) => list.current?.scrollToIndex({ ...place, index: place.index + firstRow }),
  }));
  const render = useCallback(
    (info: ListRenderItemInfo<Item>) =>
      info.index < firstRow
        ? renderSlot(header)
        : (renderItem?.({ ...info, index: info.index - firstRow }) ?? null),
    [firstRow, header, renderItem],
  );
  const reach = hasScrolled ? 'scrolling' : 'atRest';
  return (
    <FlashList
      {...rest}
      ref={list}
      data={items}
      renderItem={render}
      keyExtractor={
        keyExtractor && ((item, index) => (index < firstRow ? HEADER : keyExtractor(item, index - firstRow)))
      }
      getItemType={(item, index) => (index < firstRow ? HEADER : getItemType?.(item, index - firstRow))}
      initialScrollIndex={initialScrollIndex ? initialScrollIndex + firstRow : undefined}
      ListFooterComponent={data.length === 0 && ListEmptyComponent ? ListEmptyComponent : ListFooterComponent}
      drawDistance={DRAW_DISTANCES[data.length <= MOST_DRAWN_WHOLE ? 'whole' : reach]}
      onScroll={hasScrolled ? undefined : ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      overrideProps={FIRST_FRAME}
      keyboardShouldPersistTaps="handled"
      // Holding the position would hide a new top row.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
