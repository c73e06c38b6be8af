const DEEPEST_NESTING = 16;
/** The shortest line of a snapshot takes more characters than this. */
const CHARACTERS_PER_BRACKET = 16;
const SPARE_BRACKETS = 1000;

/**
 * Cuts the snapshots out of a backup's text, leaving a 0 for each, so that they can be parsed one at a time.
 * Null for JSON with more brackets than any backup has, which would take many times its size to parse.
 */
export function splitBackup(text: string): { head: string; snapshots: string[] } | null {
  const separators = /\\.|["[\]{}]/g;
  const [head, snapshots]: [string[], string[]] = [[], []];
  let bracketsLeft = text.length / CHARACTERS_PER_BRACKET + SPARE_BRACKETS;
  let [depth, cut] = [0, 0];
  let [isInString, isInSnapshots] = [false, false];
  const cutAt = (index: number, into: string[]): void => void into.push(text.slice(cut, (cut = index)));

  for (let mark = separators.exec(text); mark; mark = separators.exec(text)) {
    const { 0: sign, index } = mark;
    if (sign === '"') {
      isInString = !isInString;
      if (isInString && depth === 1) isInSnapshots = text.startsWith('"snapshots"', index);
    } else if (isInString) continue;
    else if (sign === '[' || sign === '{') {
      if (isInSnapshots && depth === 2) cutAt(index, head);
      depth += 1;
      bracketsLeft -= 1;
      if (depth > DEEPEST_NESTING || bracketsLeft < 0) return null;
    } else {
      depth -= 1;
      if (isInSnapshots && depth === 2) cutAt(index + 1, snapshots);
    }
  }
  return { head: [...head, text.slice(cut)].join('0'), snapshots };
}
