import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const NAME_LIMIT = 40;
export const NOTE_LIMIT = 200;

/** Half an emoji, or the mark that stands where one was. Neither survives being stored or written to a file. */
const BROKEN = /[\ud800-\udfff\ufffd]/gu;

/** One line, without control characters or stray spaces. */
export const cleanName = (text: string): string =>
  text
    .replace(BROKEN, '')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim();

/** For a name that was stored before such text was cleaned on entry, and may hold nothing else. */
export const repairedName = (text: string): string => cleanName(text) || (text.trim() && '?');

export const cleanNote = (text: string): string =>
  text
    .replace(BROKEN, '')
    .replace(/[\u0000-\u0008\u000b-\u001f]/g, '')
    .trim();

/** Counts characters as people do, so an emoji is one. */
const exceeds = (text: string, limit: number): boolean => text.length > limit && countGraphemes(text) > limit;

export function nameError(text: string): 'empty' | 'tooLong' | null {
  const name = cleanName(text);
  if (name === '') return 'empty';
  return exceeds(name, NAME_LIMIT) ? 'tooLong' : null;
}

export const shortened = (text: string, limit: number): string =>
  exceeds(text, limit)
    ? `${[...splitGraphemes(text)]
        .slice(0, limit - 1)
        .join('')
        .trimEnd()}…`
    : text;

export const noteTooLong = (text: string): boolean => exceeds(cleanNote(text), NOTE_LIMIT);
