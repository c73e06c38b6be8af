import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { View, type ViewHandle } from './host';
import { beneathCover, saveFocus, interceptBack, focusKeyboard } from './platform';
import { useTapGuard } from './Shield';

/** When the component goes, the focus returns to what opened it. */
export function useFocusReturn(): void {
  const [putBack] = useState(saveFocus);
  useLayoutEffect(() => putBack, [putBack]);
}

interface CoverProps {
  label: string;
  /** Android's Back, Escape and a screen reader's escape gesture. */
  onBack(): void;
  children: ReactNode;
}

/** Fills the screen, takes the focus and Back, and keeps a reminder from opening anything beneath. */
export function Cover({ label, onBack, children }: CoverProps): ReactElement {
  const guard = useTapGuard();
  const view = useRef<ViewHandle>(null);
  const back = useRef(onBack);
  useLayoutEffect(() => void (back.current = onBack));
  useLayoutEffect(() => guard.hold(), [guard]);
  useLayoutEffect(() => interceptBack(() => back.current()), []);
  useLayoutEffect(() => void (view.current && focusKeyboard(view.current)), [label]);
  useFocusReturn();
  return (
    <View
      ref={view}
      role="dialog"
      aria-modal
      aria-label={label}
      collapsable={false}
      onAccessibilityEscape={onBack}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** What a `Cover` may lie over. While it does, no key or screen reader reaches it. */
export function Coverable({
  isCovered,
  children,
}: {
  isCovered: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      collapsable={false}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      {...(isCovered && beneathCover)}
    >
      {children}
    </View>
  );
}

type Layers = StoreApi<ReadonlyMap<string, ReactNode>>;
const createLayers = (): Layers => createStore(() => new Map());
const LayersContext = createContext(createLayers());

/** Draws its children over the whole app, where they have the app's contexts but not their screen's. */
export function Layer({ children }: { children: ReactNode }): null {
  const layers = use(LayersContext);
  const id = useId();
  useLayoutEffect(
    () => layers.setState((all) => new Map(all).set(id, children), true),
    [layers, id, children],
  );
  useLayoutEffect(
    () => () => layers.setState((all) => new Map([...all].filter(([each]) => each !== id)), true),
    [layers, id],
  );
  return null;
}

/** Not a `Modal`: iOS drops one that is presented while another, or the file picker, is still closing. */
export function LayersProvider({ children }: { children: ReactNode }): ReactElement {
  const [layers] = useState(createLayers);
  const open = [...useStore(layers)];
  return (
    <LayersContext value={layers}>
      <Coverable isCovered={open.length > 0}>{children}</Coverable>
      {open.map(([id, layer], index) => (
        <Coverable key={id} isCovered={index < open.length - 1}>
          {layer}
        </Coverable>
      ))}
    </LayersContext>
  );
}
