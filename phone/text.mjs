// Breaks text into lines with the app's own fonts, as a phone's text engine does.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const opentype = require('opentype.js');

const fonts = new Map();

function advanceInEms(character, family) {
  if (!fonts.has(family)) {
    const file = require.resolve(`@expo-google-fonts/dm-sans/${family.split('_')[1]}/${family}.ttf`);
    fonts.set(family, opentype.parse(new Uint8Array(readFileSync(file)).buffer));
  }
  const font = fonts.get(family);
  return font.charToGlyph(character).advanceWidth / font.unitsPerEm;
}

export const textOf = (node) =>
  node.name === 'RCTRawText'
    ? node.props.text
    : node.children.map(textOf).join(/Text$/.test(node.name) ? '' : ' ');

export const scaleOf = (props, fontScale) =>
  props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);

export function widthOf(text, props, fontScale) {
  const { fontFamily = 'DMSans_400Regular', fontSize = 14, letterSpacing = 0 } = props;
  const size = fontSize * scaleOf(props, fontScale);
  return [...text].reduce(
    (width, character) => width + advanceInEms(character, fontFamily) * size + letterSpacing,
    0,
  );
}

/** A line may break after a space or a hyphen. A space at its end takes no room. */
function wordsOf(node, fontScale) {
  const words = [{ text: '', width: 0, space: 0 }];
  (function read({ name, props, children }, style) {
    if (name !== 'RCTRawText') return children.forEach((child) => read(child, { ...style, ...props }));
    for (const character of style.textTransform === 'uppercase' ? props.text.toUpperCase() : props.text) {
      const word = words.at(-1);
      word.text += character;
      word[/[ \n]/.test(character) ? 'space' : 'width'] += widthOf(character, style, fontScale);
      if (/[ \n]$|.-$/.test(word.text)) words.push({ text: '', width: 0, space: 0 });
    }
  })(node, {});
  return words;
}

export function layOutText(node, room, fontScale) {
  const words = (node.words ??= wordsOf(node, fontScale));
  const lines = [{ text: '', width: 0, space: 0 }];
  for (const { text, width, space } of words) {
    const last = lines.at(-1);
    const fits = !last.text || (!last.text.endsWith('\n') && last.width + last.space + width <= room);
    if (fits) Object.assign(last, { text: last.text + text, width: last.width + last.space + width, space });
    else lines.push({ text, width, space });
  }
  const { fontSize = 14, lineHeight = fontSize * 1.3, numberOfLines } = node.props;
  const lineCount = lines.reduce(
    (count, { width }) => count + Math.max(1, Math.ceil(width / Math.max(room, 1))),
    0,
  );
  return {
    lineCount,
    brokenWord: words.find(({ width }) => width > room)?.text.trim(),
    width: Math.min(room, Math.ceil(Math.max(...lines.map(({ width }) => width)))),
    height: Math.min(lineCount, numberOfLines || Infinity) * lineHeight * scaleOf(node.props, fontScale),
  };
}
