import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/**
 * FlashList reuses rows in any order, and in a browser the Tab key and screen readers follow that order rather
 * than the one on screen. FlatList keeps the two the same.
 */
export function List<Item>({
  ref,
  tallHeader,
  ...props
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>>; tallHeader?: boolean }): ReactElement {
  const list = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => list.current as FlatList<Item>, []);
  return (
    <FlatList
      ref={list}
      initialNumToRender={tallHeader ? 3 : 8}
      maxToRenderPerBatch={6}
      windowSize={5}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      {...props}
    />
  );
}
