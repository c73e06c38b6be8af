import { SAMPLE_LINES, type Line } from './cells';
import { isTime } from './dates';
import { DATE_LIMIT, refuseIfTooLarge } from '../limits';
import { isGap, isNumber } from './numbers';
import { columnLetter, headingRole, type DateCell } from './series';
import { FileError } from '../../files/fileError';
import type { Cell, FormatAnswers } from '../types';
import { namesInstitution, untagged, type Role } from '../words';

/** A header and the lines under it. */
export class Grid {
  readonly header: string[];
  readonly headerRow: number;
  readonly roles: (Role | undefined)[];
  /** The line over the header, which may group the columns. */
  readonly above: string[];
  readonly body: Line[];
  /** The columns whose first lines hold mostly numbers, mostly times of day, or mostly other text. */
  readonly holding: Record<'numbers' | 'times' | 'text', number[]> = { numbers: [], times: [], text: [] };
  private readonly width: number;
  private readonly dateCells = new Map<string, DateCell>();

  constructor(
    lines: readonly Line[],
    headerIndex: number,
    readonly answers: FormatAnswers,
  ) {
    const { cells: header = [], row = 0, width = 0 } = lines[headerIndex] ?? {};
    [this.header, this.headerRow, this.width] = [header, row, width];
    this.above = lines[headerIndex - 1]?.cells ?? [];
    this.body = lines
      .slice(headerIndex + 1)
      .filter(({ cells }) => !header.every((text, index) => cells[index] === text));
    // Usually an amount such as 1,200 that was saved without quotes, which shifts every cell after it.
    const long = this.body.find(({ cells }) => cells.length > width && cells.slice(width).some(isNumber));
    if (long) throw new FileError('extraCells', { row: long.row });

    const used = this.body.reduce((most, { cells }) => Math.max(most, cells.length), 0);
    this.roles = header.map((heading, index) => (index < used ? headingRole(heading) : undefined));
    const sample = this.body.slice(0, SAMPLE_LINES);
    for (let index = 0; index < Math.min(used, width); index += 1) {
      const filled = sample.map(({ cells }) => cells[index] ?? '').filter((text) => !isGap(text));
      const isMostly = (fits: (text: string) => boolean): boolean =>
        filled.filter(fits).length * 2 >= filled.length;
      if (filled.length > 0)
        this.holding[isMostly(isNumber) ? 'numbers' : isMostly(isTime) ? 'times' : 'text'].push(index);
    }
    // Each column of text is gone through to the end.
    refuseIfTooLarge(0, (this.body.length * this.holding.text.length) / 10);
  }

  heading(index: number): string {
    return this.header[index] || columnLetter(index);
  }

  cell({ row, cells }: Line, index: number): Cell {
    return { text: cells[index] ?? '', row, column: this.heading(index) };
  }

  /** Lines that spell their date and time alike share one. */
  dateCell(line: Line, index: number): DateCell {
    const time = line.cells[this.holding.times[0] ?? -1] ?? '';
    const key = `${line.cells[index]} ${time}`;
    const cell = this.dateCells.get(key) ?? { ...this.cell(line, index), time };
    this.dateCells.set(key, cell);
    if (this.dateCells.size > DATE_LIMIT) throw new FileError('tooManyDates', { limit: DATE_LIMIT });
    return cell;
  }

  columnsWith(role: Role): number[] {
    return this.roles.flatMap((each, index) => (each === role ? [index] : []));
  }

  institutionColumns(): number[] {
    return this.holding.text.filter((index) => namesInstitution(this.header[index] ?? ''));
  }

  distinctIn(index: number): number {
    return new Set(this.body.map(({ cells }) => cells[index]).filter(Boolean)).size;
  }

  /** Of these columns of text, the one that names the accounts: by its heading, or else the most varied. */
  nameColumn(texts: readonly number[]): number | undefined {
    const headed = (...roles: (Role | undefined)[]): number[] =>
      texts.filter((index) => roles.includes(this.roles[index]));
    const plain = headed(undefined).map((index) => ({ index, count: this.distinctIn(index) }));
    // Among equals, a heading counts for the first, and with none a group comes before its members.
    const ordered = plain.some(({ index }) => this.header[index]) ? plain : plain.reverse();
    const most = Math.max(...plain.map(({ count }) => count));
    return (
      headed('name')[0] ?? headed('assets', 'debts')[0] ?? ordered.find(({ count }) => count === most)?.index
    );
  }

  /**
   * A spreadsheet saves every line whole, so a short last line among whole ones has lost its end. Someone who
   * types a file may leave cells off, but ends the line.
   */
  refuseIfCutOff(dataLines: readonly Line[], endsInNewline: boolean): void {
    const last = dataLines.at(-1);
    if (!last || last !== this.body.at(-1) || last.width >= this.width) return;
    const isOwn = this.header.some((heading) => untagged(heading).kind);
    if (isOwn || (!endsInNewline && dataLines.every((line) => line === last || line.width >= this.width)))
      throw new FileError('cutOff', { row: last.row });
  }
}
