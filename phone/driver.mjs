// What a person does on the phone. It has the steps that the tour takes in a browser too.
import { Database } from './device.mjs';
import { PICKED_FILE } from './expoModules.mjs';
import { isTextInput } from './layout.mjs';
import { textOf } from './text.mjs';

/** Longer than the app shields a screen from a second tap. */
const PAUSE_MS = 450;
const LONGEST_JOB_MS = 30_000;

const isScroller = ({ node }) => node.name === 'RCTScrollView';
const ancestorsOf = (box) => (box ? [box, ...ancestorsOf(box.parent)] : []);

export function drive(device) {
  const shown = () => device.untimed(() => device.screen.shownBoxes());

  /** A string is a test id. `{ label }` and `{ text }` go by what is read out and what is shown. */
  const all = (target) =>
    shown().filter(({ node }) => {
      if (typeof target === 'string') return node.props.testID === target;
      return target.label
        ? node.props.accessibilityLabel === target.label
        : node.name === 'RCTText' && textOf(node).includes(target.text);
    });

  /** Scrolls the topmost list from its top to its end, until `look` finds something. */
  async function scrollThrough(look) {
    const { node, height } = shown().findLast(isScroller) ?? {};
    if (!node) return look();
    const before = device.screen.offsetOf(node);
    for (let offset = 0; ; offset += height * 0.8) {
      device.screen.scrollTo(node, offset);
      await device.wait(50);
      const found = look();
      if (found) return found;
      if (device.screen.offsetOf(node) < offset) break;
    }
    device.screen.scrollTo(node, before);
    await device.wait(50);
  }

  async function find(target, index = 0) {
    for (let waited = 0; waited < LONGEST_JOB_MS; waited += 5000) {
      const box = all(target).at(index) ?? (await scrollThrough(() => all(target).at(index)));
      if (box) return box;
      await device.wait(5000);
    }
    throw new Error(`There is no ${JSON.stringify(target)} in: ${describeScreen()}`);
  }

  const centreOf = (box) => [box.x + box.width / 2, device.screen.topOf(box) + box.height / 2];

  /** The view that a touch on the middle of this one goes to, unless something else lies over it. */
  function hitOn({ node }) {
    const box = device.screen.boxOf(node);
    const hit = device.untimed(() => device.screen.viewAt(...centreOf(box)));
    return hit &&
      (ancestorsOf(hit).includes(box) || (hit === box.parent && hit.node.props.pointerEvents === 'box-only'))
      ? hit
      : undefined;
  }

  async function touch(target, index) {
    const box = await find(target, index);
    const scroller = ancestorsOf(box).find(isScroller);
    if (!hitOn(box) && scroller) {
      device.screen.scrollTo(scroller.node, box.y + box.height / 2 - scroller.y - scroller.height / 2);
      await device.wait(PAUSE_MS);
    }
    // A message may lie over it for a while.
    if (!hitOn(box)) await device.wait(10_000);
    const hit = hitOn(box);
    if (!hit) throw new Error(`${JSON.stringify(target)} cannot be reached in: ${describeScreen()}`);
    const [pageX, pageY] = centreOf(device.screen.boxOf(box.node));
    const finger = { identifier: 0, target: hit.node.tag, pageX, pageY, timestamp: device.clock.now };
    device.screen.emit(hit.node, 'topTouchStart', { ...finger, touches: [finger], changedTouches: [finger] });
    await device.wait(60);
    return {
      node: hit.node,
      lift: (type = 'topTouchEnd') =>
        device.screen.emit(hit.node, type, { ...finger, touches: [], changedTouches: [finger] }),
    };
  }

  async function tap(target, index) {
    const { node, lift } = await touch(target, index);
    if (isTextInput(node)) device.screen.focus(node);
    lift();
    await device.wait(PAUSE_MS);
  }

  /** As a paste or a hardware keyboard does, in the field that has the focus. */
  async function type(text) {
    const { node } = device.screen.boxOf(device.screen.focused());
    device.screen.emit(node, 'topChange', { text, eventCount: (node.props.mostRecentEventCount ?? 0) + 1 });
    await device.wait(50);
  }

  const textIn = ({ node }) =>
    isTextInput(node) ? node.props.text : textOf(node).replace(/\s+/g, ' ').trim();

  const describeScreen = () => [textIn(shown()[0]).slice(-400), ...device.errors].join('\n');

  return {
    all,
    touch,
    tap,
    type,
    scrollThrough,
    waitFor: find,
    read: async (target, index) => textIn(await find(target, index)),
    restart: device.launch,

    async fill(target, text, index) {
      await tap(target, index);
      await type(text);
    },

    async pickDate(day) {
      device.pickedDay = day;
      await tap('snapshot-date');
      if (device.platform === 'android') return;
      device.screen.emit((await find('moment-picker')).node, 'topChange', {
        timestamp: Date.parse(`${day}T12:00Z`),
        utcOffset: 0,
      });
      await tap('snapshot-date');
    },

    async choose(target, text) {
      device.files.set(PICKED_FILE, text);
      await tap(target);
      await device.wait(PAUSE_MS);
    },

    grantLifetime: async () => void (device.ownsLifetime = true),

    async damageDatabase() {
      device.database = new Database(Buffer.alloc(4096, 'no longer a database'));
      await device.launch();
    },
  };
}
