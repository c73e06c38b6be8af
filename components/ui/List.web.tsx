import {
  measureElement,
  observeElementOffset,
  observeElementRect,
  useVirtualizer,
} from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useDeferredValue,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { View } from './host';
import type { ListProps } from './List';
import { renderSlot } from './renderSlot';

const ROW_ESTIMATE = 74;
/** Rows kept beyond each edge. As in FlashList, they follow the first frame. */
const SPARE_ROWS = 24;

const Row = memo(function Row(props: {
  item: unknown;
  index: number;
  render: ListProps<never>['renderItem'];
  extraData: unknown;
}): ReactNode {
  return props.render?.({ item: props.item as never, index: props.index, target: 'Cell' });
});

/**
 * FlashList reuses rows in any order, and in a browser the Tab key and screen readers follow that order rather
 * than the one on screen. FlatList cannot reach a far row whose neighbours it has not measured. This does both.
 */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { ref, data, renderItem, keyExtractor, extraData, initialScrollIndex, headerEstimate = 0 } = props;
  const scroll = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(headerEstimate);
  // eslint-disable-next-line react-hooks/incompatible-library -- nothing that it returns is memoized
  const list = useVirtualizer({
    count: data.length,
    getItemKey: useCallback(
      (index: number) => keyExtractor?.(data[index] as Item, index) ?? index,
      [data, keyExtractor],
    ),
    getScrollElement: () => scroll.current,
    estimateSize: () => ROW_ESTIMATE,
    initialRect: { width: innerWidth, height: innerHeight },
    initialOffset: initialScrollIndex ? headerEstimate + initialScrollIndex * ROW_ESTIMATE : 0,
    overscan: useDeferredValue(SPARE_ROWS, 0),
    scrollMargin: headerHeight,
    // A screen beneath another is not displayed, and everything in it measures zero.
    observeElementRect: (instance, report) =>
      observeElementRect(instance, (rect) => rect.height > 0 && report(rect)),
    observeElementOffset: (instance, report) =>
      observeElementOffset(instance, (offset, isScrolling) =>
        report(instance.scrollElement?.offsetHeight ? offset : (instance.scrollOffset ?? 0), isScrolling),
      ),
    measureElement: (element, entry, instance) =>
      (entry && measureElement(element, entry, instance)) ||
      (instance.measurementsCache[instance.indexFromElement(element)]?.size ?? ROW_ESTIMATE),
  });

  useImperativeHandle(
    ref,
    () => ({
      scrollToOffset: ({ offset }) => list.scrollToOffset(offset),
      scrollToIndex: async ({ index }) => list.scrollToIndex(index, { align: 'center' }),
    }),
    [list],
  );

  const rows = list.getVirtualItems();
  const paddingTop = (rows[0]?.start ?? headerHeight) - headerHeight;
  const paddingBottom = list.getTotalSize() + headerHeight - (rows.at(-1)?.end ?? headerHeight);
  return (
    <div ref={scroll} style={{ flex: 1, minHeight: 0, overflow: 'hidden auto' }}>
      <View style={props.contentContainerStyle}>
        <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setHeaderHeight(layout.height)}>
          {renderSlot(props.ListHeaderComponent)}
        </View>
        <div style={{ paddingTop, paddingBottom, overflowAnchor: 'none' }}>
          {rows.map(({ key, index }) => (
            <div
              key={key}
              ref={list.measureElement}
              data-index={index}
              style={{ display: 'flex', flexDirection: 'column' }}
            >
              <Row item={data[index]} index={index} render={renderItem} extraData={extraData} />
            </div>
          ))}
        </div>
        {data.length === 0 && renderSlot(props.ListEmptyComponent)}
        {renderSlot(props.ListFooterComponent)}
      </View>
    </div>
  );
}
