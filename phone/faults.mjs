import { isTextInput } from './layout.mjs';
import { layOutText, textOf, widthOf } from './text.mjs';

/** Less than this is lost when a phone rounds to pixels. */
const TOLERANCE = 1;

/** These show the start of the user's own text, which is in full a tap away. */
const SHORTENED_ON_PURPOSE = ['history-note', 'keypad-account'];

const insetOf = (props, side, axis) =>
  (props[`padding${side}`] ?? props[`padding${axis}`] ?? props.padding ?? 0) + (props.borderWidth ?? 0);
const innerWidth = ({ node: { props }, width }) =>
  width - insetOf(props, 'Left', 'Horizontal') - insetOf(props, 'Right', 'Horizontal');

/** How far it sticks out of any view around it. A scrolling one holds more than it shows. */
function overhang(box, outer, scrolls = false) {
  if (!outer) return 0;
  const isScroller = scrolls || outer.node.name === 'RCTScrollView';
  const beyond = [
    outer.x - box.x,
    box.x + box.width - outer.x - outer.width,
    isScroller ? 0 : box.y + box.height - outer.y - outer.height,
  ];
  return Math.max(...beyond, overhang(box, outer.parent, isScroller));
}

function textFault(box, fontScale) {
  const { numberOfLines, testID } = box.node.props;
  const { brokenWord, lineCount, height } = layOutText(box.node, innerWidth(box) + TOLERANCE, fontScale);
  const hidden = Math.max(height - box.height, overhang(box, box.parent));
  if (hidden > 2 * TOLERANCE) return `is clipped by ${Math.round(hidden)} points`;
  if (SHORTENED_ON_PURPOSE.includes(testID)) return undefined;
  return lineCount > numberOfLines ? 'is cut short' : brokenWord && `breaks "${brokenWord}" in two`;
}

/** Text on the screen that is clipped or broken. A field that is being typed in may scroll. */
export const layoutFaults = ({ screen, fontScale }) =>
  screen.shownBoxes().flatMap((box) => {
    const { name, props, tag } = box.node;
    if (isTextInput(box.node) && props.showSoftInputOnFocus === false && tag !== screen.focused()?.tag)
      return widthOf(props.text ?? '', props, fontScale) > innerWidth(box) + TOLERANCE
        ? `"${props.text}" does not fit its field`
        : [];
    const fault = name === 'RCTText' && textFault(box, fontScale);
    return fault ? `"${textOf(box.node)}" ${fault}` : [];
  });
