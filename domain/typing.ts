// What each key does to the amount field in use.
import { isSum, OPERATOR, parseAmount, plainText, type AmountRules } from './amountText';

export type Operator = '+' | '−' | '×' | '÷';
export type Key = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | Operator | 'decimal' | 'backspace' | 'clear';

export interface Selection {
  start: number;
  end: number;
}

export interface Typing {
  text: string;
  /** No key has been pressed since the field was entered, so a digit replaces the old amount. */
  isUntouched: boolean;
  /** Where the field's selection is to be put. Null leaves it where a keyboard or a paste left it. */
  selection: Selection | null;
}

const withCaret = (before: string, after = ''): Typing => ({
  text: before + after,
  isUntouched: false,
  selection: { start: before.length, end: before.length },
});

/** Enters a field. An earlier sum has become its result. */
export function beginTyping(held: string, rules: AmountRules): Typing {
  const { amount } = parseAmount(held, rules);
  const text = amount === undefined ? held : plainText(amount, rules);
  return { text, isUntouched: true, selection: { start: 0, end: text.length } };
}

const ungrouped = (text: string, { separators }: AmountRules): string =>
  text.split(separators.group).join('');

/** Whether the region's grouping mark is in the text, and only groups. */
function isGrouped(text: string, rules: AmountRules): boolean {
  if (!text.includes(rules.separators.group)) return false;
  const { amount } = parseAmount(text, rules);
  return amount !== undefined && amount === parseAmount(ungrouped(text, rules), rules).amount;
}

const LAST_OPERATOR = /\s*[-−+×*÷/]\s*$/;

/** A key of the keypad. `selected` is the user's own selection. Placing the caret counts as touching the field. */
export function pressKey(typing: Typing, key: Key, rules: AmountRules, selected?: Selection): Typing {
  if (key === 'clear') return withCaret('');
  if (isGrouped(typing.text, rules)) return pressKey(withCaret(ungrouped(typing.text, rules)), key, rules);
  const { text } = typing;
  const isUntouched = typing.isUntouched && (!selected || selected.end - selected.start === text.length);
  const atEnd = { start: text.length, end: text.length };
  const startsAnew = isUntouched && /\d|decimal/.test(key);
  const { start, end } = isUntouched ? atEnd : (selected ?? typing.selection ?? atEnd);
  const [before, after] = [startsAnew ? '' : text.slice(0, start), text.slice(end)];

  if (/\d/.test(key)) return withCaret(before + key, after);
  if (key === 'decimal') {
    const { decimal } = rules.separators;
    const term = `${before.split(OPERATOR).at(-1)}${after.split(OPERATOR)[0]}`;
    if (term.includes(decimal)) return withCaret(before, after);
    return withCaret(before + (/\d$/.test(before) ? '' : '0') + decimal, after);
  }
  const term = before.replace(LAST_OPERATOR, '');
  if (key === 'backspace') {
    if (start < end) return withCaret(before, after);
    return withCaret(term === before ? before.slice(0, -1) : term, after);
  }
  // With nothing to continue from, a minus is a sign, and so an error: dropping it would flip the amount.
  if (term === '') return withCaret(key === '−' ? key : '', after);
  return withCaret(`${term} ${key} `, after);
}

/** How many characters of `text` stand where `old` had others, or none. */
function insertedLength(old: string, text: string): number {
  const most = Math.min(old.length, text.length);
  let [head, tail] = [0, 0];
  while (head < most && old[head] === text[head]) head += 1;
  while (head + tail < most && old.at(-1 - tail) === text.at(-1 - tail)) tail += 1;
  return text.length - head - tail;
}

/** The field's text has been changed by a hardware keyboard or a paste. */
export function retype(typing: Typing, text: string, rules: AmountRules): Typing {
  if (typing.isUntouched && text === '+') return pressKey(typing, '+', rules);
  const inserted = insertedLength(typing.text, text);
  let tidy = text;
  // Left in, the mark would turn `850,000` less one digit into 850.00.
  if (inserted === 0 && isGrouped(typing.text, rules)) tidy = ungrouped(text, rules);
  else if (inserted > 1 && !isSum(text)) tidy = beginTyping(text, rules).text;
  else if (inserted > 1 && isGrouped(text, rules)) tidy = ungrouped(text, rules);
  return tidy === text ? { text, isUntouched: false, selection: null } : withCaret(tidy);
}
