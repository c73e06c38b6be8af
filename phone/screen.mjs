// The native side of React Native's renderer: its tree of views, their layout, focus, scrolling and events.
import { createLayout } from './layout.mjs';

const withoutNulls = (props) =>
  Object.fromEntries(Object.entries(props).filter(([, value]) => value != null));
const DISCRETE_EVENT = /Touch|Focus|Blur|Change/;

export function createScreen(device) {
  const layOut = createLayout(device);
  const [offsets, reportedLayouts] = [new Map(), new Map()];
  let [roots, boxes, mounted] = [[], null, new Map()];
  let [dispatch, priority, focused] = [null, 0, null];

  const currentBoxes = () => (boxes ??= device.untimed(() => layOut(roots)));
  const boxOf = (node) => currentBoxes().get(node?.tag);
  const scrolledBy = (box) => (box ? (offsets.get(box.node.tag) ?? 0) + scrolledBy(box.parent) : 0);
  const topOf = (box) => box.y - scrolledBy(box.parent);

  function emit(node, type, payload) {
    priority = Number(DISCRETE_EVENT.test(type));
    dispatch(node.handle, type, { target: node.tag, timeStamp: device.clock.now, ...payload });
    priority = 0;
  }

  function focus(node) {
    const before = focused;
    if (before?.tag === node?.tag || (node && !boxOf(node))) return;
    focused = node;
    if (before) emit(before, 'topBlur');
    if (node) emit(node, 'topFocus');
  }

  function scrollTo(node, wanted) {
    const box = boxOf(node);
    if (!box) return;
    const size = ({ width, height }) => ({ width, height });
    const content = box.children.at(-1);
    const y = Math.max(0, Math.min(wanted, content.height - box.height));
    if (y === (offsets.get(node.tag) ?? 0)) return;
    offsets.set(node.tag, y);
    emit(node, 'topScroll', {
      contentOffset: { x: 0, y },
      contentSize: size(content),
      layoutMeasurement: size(box),
    });
  }

  /** Views reach the display some time after React has committed them. */
  function mount() {
    const before = mounted;
    mounted = currentBoxes();
    if (mounted === before) return;
    const news = device.untimed(() =>
      [...mounted.values()].filter(({ node, left, top, width, height }) => {
        const frame = node.props.onLayout && [left, top, width, height].join();
        return frame && reportedLayouts.get(node.tag) !== frame && reportedLayouts.set(node.tag, frame);
      }),
    );
    for (const { node, left: x, top: y, width, height } of news)
      emit(node, 'topLayout', { layout: { x, y, width, height } });
    const wantsFocus = ({ node }) => node.props.autoFocus && !before.has(node.tag);
    for (const { node } of device.untimed(() => [...mounted.values()].filter(wantsFocus))) focus(node);
  }

  const measuring = {
    measure(node, report) {
      const box = boxOf(node);
      if (box) report(box.left, box.top, box.width, box.height, box.x, topOf(box));
    },
    measureLayout(node, ancestor, fail, report) {
      const [box, origin] = [boxOf(node), boxOf(ancestor)];
      return box && origin ? report(box.x - origin.x, box.y - origin.y, box.width, box.height) : fail();
    },
  };

  const commands = {
    focus,
    blur: (node) => focused?.tag === node.tag && focus(null),
    scrollTo: (node, _x, y) => scrollTo(node, y),
    setTextAndSelection() {},
  };

  const withProps = (node, props) =>
    device.untimed(() => ({ ...node, words: null, props: withoutNulls({ ...node.props, ...props }) }));
  const manager = {
    ...measuring,
    createNode(tag, name, _root, props, handle) {
      device.counts.views += 1;
      return withProps({ tag, name, handle, children: [] }, props);
    },
    cloneNodeWithNewChildren: (node, children = []) => ({ ...node, words: null, children }),
    cloneNodeWithNewProps: withProps,
    cloneNodeWithNewChildrenAndProps: (node, props) => ({ ...withProps(node, props), children: [] }),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_root, children) {
      [roots, boxes] = [children, null];
      device.later(mount);
    },
    registerEventHandler: (handler) => (dispatch = handler),
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => priority,
    findShadowNodeByTag_DEPRECATED: (tag) => boxOf({ tag })?.node,
    setIsJSResponder() {},
    sendAccessibilityEvent(node) {
      if (!mounted.has(node.tag) || !node.props.accessible)
        device.errors.push('Screen-reader focus went to a view that cannot take it');
      device.screenReaderFocus = node;
    },
    dispatchCommand: (node, name, args) =>
      device.later(() => device.strict('A view', commands)[name](node, ...args)),
  };

  const dom = {
    ...measuring,
    linkRootNode: () => ({ tag: 1 }),
    isConnected: (node) => boxOf(node) !== undefined,
    getParentNode: (node) => boxOf(node)?.parent?.node.handle,
  };

  const isShown = (box) =>
    box.node.props.display !== 'none' &&
    box.node.props.activityState !== 0 &&
    (box.parent?.node.name !== 'RNSScreenStack' || box.parent.children.at(-1) === box);
  const shownIn = (box) => (isShown(box) ? [box, ...box.children.flatMap(shownIn)] : []);

  /** The view that a touch at this point goes to. */
  function viewAt(x, y, box = currentBoxes().get(1)) {
    const { pointerEvents, overflow = 'visible' } = box.node.props;
    const isInside = x >= box.x && x < box.x + box.width && y >= topOf(box) && y < topOf(box) + box.height;
    if (!isShown(box) || pointerEvents === 'none' || (!isInside && overflow !== 'visible')) return undefined;
    const inner =
      pointerEvents === 'box-only'
        ? undefined
        : box.children.reduceRight((hit, child) => hit ?? viewAt(x, y, child), undefined);
    return inner ?? (isInside && pointerEvents !== 'box-none' ? box : undefined);
  }

  return {
    manager,
    dom,
    emit,
    focus,
    boxOf,
    topOf,
    viewAt,
    scrollTo,
    focused: () => focused,
    offsetOf: (node) => offsets.get(node.tag) ?? 0,
    shownBoxes: () => shownIn(currentBoxes().get(1)),
  };
}
