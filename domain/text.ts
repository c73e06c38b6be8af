import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const NAME_LIMIT = 40;
export const NOTE_LIMIT = 200;

/** One line, without control characters or stray spaces. */
export const cleanName = (text: string): string => text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();

export const cleanNote = (text: string): string => text.replace(/[\u0000-\u0008\u000b-\u001f]/g, '').trim();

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
