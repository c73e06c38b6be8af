// Lays a tree of views out with Yoga, the engine that React Native uses.
import Yoga from 'yoga-layout';

import { layOutText, scaleOf } from './text.mjs';

const config = Yoga.Config.create();
config.setErrata(Yoga.ERRATA_ALL);
// Rounding a kept layout to pixels again at each pass would make text grow.
config.setPointScaleFactor(0);
const UNSTYLED = Yoga.Node.create(config);

const constant = (prefix, name) =>
  Yoga[`${prefix}_${(name || 'all').toUpperCase().replaceAll('-', '_').replace('NOWRAP', 'NO_WRAP')}`];
const setter = (name) => `set${name[0].toUpperCase()}${name.slice(1)}`;

const KEYWORDS = {
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  alignContent: 'ALIGN',
  justifyContent: 'JUSTIFY',
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  overflow: 'OVERFLOW',
  display: 'DISPLAY',
  direction: 'DIRECTION',
};

function applyStyle(yoga, name, value) {
  const [, box, edge] =
    /^(margin|padding|border)(|Top|Left|Right|Bottom|Horizontal|Vertical|Start|End)(?:Width)?$/.exec(name) ??
    [];
  if (box) yoga[setter(box)](constant('EDGE', edge), value);
  else if (name in KEYWORDS) yoga[setter(name)](constant(KEYWORDS[name], value));
  else if (name === 'position') yoga.setPositionType(constant('POSITION_TYPE', value));
  else if (/^(top|left|right|bottom|start|end|inset)$/.test(name))
    yoga.setPosition(constant('EDGE', name.replace('inset', '')), value);
  else if (/^(rowG|columnG|g)ap$/.test(name)) yoga.setGap(constant('GUTTER', name.slice(0, -3)), value);
  else if (/^((min|max)?(width|height)|flex(Grow|Shrink|Basis)?|aspectRatio)$/i.test(name))
    yoga[setter(name)](value);
}

export const isTextInput = (node) => node.name.includes('TextInput');

/** Gives a function from the root's children to each view's box, by tag. It restyles only the views that changed. */
export function createLayout({ width, height, fontScale, isRightToLeft }) {
  const mirrors = new Map();

  function mirror(node) {
    const { yoga = Yoga.Node.create(config), node: before } = mirrors.get(node.tag) ?? {};
    if (before === node) return yoga;
    mirrors.set(node.tag, { yoga, node });
    if (before?.props !== node.props) {
      yoga.copyStyle(UNSTYLED);
      for (const [name, value] of Object.entries(node.props)) applyStyle(yoga, name, value);
    }
    if (node.name === 'RCTText' || isTextInput(node)) {
      const lineHeight = (node.props.fontSize ?? 14) * 1.3 * scaleOf(node.props, fontScale);
      yoga.setMeasureFunc((room, mode) =>
        isTextInput(node)
          ? { width: 0, height: lineHeight }
          : layOutText(node, mode === Yoga.MEASURE_MODE_UNDEFINED ? 1e6 : room, fontScale),
      );
      yoga.markDirty();
    } else if (!node.name.startsWith('RNSVG')) {
      while (yoga.getChildCount() > 0) yoga.removeChild(yoga.getChild(0));
      node.children.forEach((child, index) => yoga.insertChild(mirror(child), index));
    }
    return yoga;
  }

  return (children) => {
    const root = { tag: 1, name: 'Root', props: { width, height }, children };
    mirror(root).calculateLayout(width, height, isRightToLeft ? Yoga.DIRECTION_RTL : Yoga.DIRECTION_LTR);
    const boxes = new Map();
    (function place(node, parent) {
      const frame = mirrors.get(node.tag).yoga.getComputedLayout();
      const box = {
        ...frame,
        node,
        parent,
        x: (parent?.x ?? 0) + frame.left,
        y: (parent?.y ?? 0) + frame.top,
      };
      boxes.set(node.tag, box);
      box.children = node.children.filter(({ tag }) => mirrors.has(tag)).map((child) => place(child, box));
      return box;
    })(root);
    for (const [tag, { yoga }] of mirrors) if (!boxes.has(tag) && mirrors.delete(tag)) yoga.free();
    return boxes;
  };
}
