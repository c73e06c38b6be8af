import { createContext, use, useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type TextInput } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useSnackbarRoom } from './bottomBars';
import { View, type ViewHandle } from './host';
import { hasFocus } from './platform';

/** Room kept around the focused field, for its label above and its error or the next row below. */
const MARGIN = 72;
/** From there, no field counts as in view already. */
const UNKNOWN_TOP = Infinity;

type Field = TextInput | ViewHandle;
type ScrollIntoView = (field: Field | null) => void;
const ScrollIntoViewContext = createContext<ScrollIntoView>(() => undefined);

export const useScrollIntoView = (): ScrollIntoView => use(ScrollIntoViewContext);

const DepthContext = createContext(createStore(() => 0));

/** Follows the furthest that the form has been scrolled, in points. */
export const useScrollDepth = <Value,>(valueAt: (depth: number) => Value): Value =>
  useStore(use(DepthContext), valueAt);

/** Scrolls a form, and keeps its focused field in view as focus moves and as the keyboard opens. */
export function FormScroll({ children }: { children: ReactNode }): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<ViewHandle>(null);
  const focused = useRef<Field | null>(null);
  const window = useRef({ top: 0, height: 0 });

  const [depth] = useState(() => createStore(() => 0));

  const scrollIntoView = useCallback<ScrollIntoView>((field) => {
    focused.current = field;
    if (!content.current || window.current.height === 0) return;
    field?.measureLayout(content.current, (_x, top, _width, fieldHeight) => {
      const { top: shownTop, height } = window.current;
      const margin = Math.min(MARGIN, (height - fieldHeight) / 2);
      const y = Math.min(Math.max(shownTop, top + fieldHeight + margin - height), top - margin);
      if (y !== shownTop) scroll.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        // In a browser, a screen beneath another measures zero, and its last scroll may be reported only then.
        window.current.top = layoutMeasurement.height === 0 ? UNKNOWN_TOP : contentOffset.y;
        depth.setState((before) => Math.max(before, contentOffset.y));
      }}
      onLayout={(event) => {
        window.current.height = event.nativeEvent.layout.height || window.current.height;
        const field = focused.current;
        if (field && 'isFocused' in field && hasFocus(field)) scrollIntoView(field);
      }}
    >
      <View
        ref={content}
        collapsable={false}
        className="w-full max-w-page gap-4 self-center px-4 pt-1"
        style={{ paddingBottom: useSnackbarRoom() }}
      >
        <DepthContext value={depth}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </DepthContext>
      </View>
    </ScrollView>
  );
}
