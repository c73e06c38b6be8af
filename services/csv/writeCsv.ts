import Papa from 'papaparse';

import { worthOf } from '@/domain/kind';
import { toDecimal } from '@/domain/money';
import type { FullSnapshot } from '@/domain/snapshot';
import { cleanNote, repairedName } from '@/domain/text';
import { inChunks, type OnProgress } from '@/utils/chunks';

import { taggedName } from './words';

/**
 * What a spreadsheet would run as a formula. Our own negative amounts are numbers. A text that already looks escaped
 * is escaped again, so that it reads back as it was.
 */
const FORMULA = /^(?!-\d+\.\d\d$)'*[=+\-@\t\r]/;

const toCsv = (rows: string[][]): string => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/**
 * Dates down the side, oldest first, one column per account, debts negative. Takes snapshots newest first.
 * The headings are a file format, which the import reads back, so they are not translated.
 */
export async function writeCsv(
  snapshots: readonly FullSnapshot[],
  currency: string,
  onProgress?: OnProgress,
): Promise<string> {
  const columns = new Map<string, { heading: string; first: string; last: string }>();
  for (const { date, lines } of snapshots) {
    for (const { accountId, accountName, kind } of lines) {
      const column = columns.get(accountId);
      if (column) column.first = date;
      else
        columns.set(accountId, {
          heading: taggedName(repairedName(accountName), kind),
          first: date,
          last: date,
        });
    }
  }
  const layout = [...columns];

  function rowOf({ date, lines, netWorth, note }: FullSnapshot): string[] {
    const worths = new Map(lines.map((line) => [line.accountId, toDecimal(worthOf(line))]));
    // An import carries the last balance over a gap, so an absence in the middle is written as zero.
    const cells = layout.map(
      ([id, { first, last }]) => worths.get(id) ?? (first < date && date < last ? '0.00' : ''),
    );
    return [date, ...cells, toDecimal(netWorth), currency, cleanNote(note)];
  }

  // The byte-order mark tells Excel that the file is UTF-8.
  let text = `\ufeff${toCsv([['Date', ...layout.map(([, { heading }]) => heading), 'Net worth', 'Currency', 'Note']])}`;
  await inChunks(
    [...snapshots].reverse(),
    () => layout.length,
    (chunk) => void (text += toCsv(chunk.map(rowOf))),
    onProgress,
  );
  return text;
}
