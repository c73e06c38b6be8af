import { FileError } from '../files/fileError';
import { isGap, isNumber } from './numbers';
import { SAMPLE_ROWS, type Row, type Rows } from './rows';
import { columnLetter, headingRole, type Cell } from './sheet';
import { namesInstitution, type Role } from './words';

/** A header and the rows under it. */
export class Grid {
  readonly header: Row;
  /** The row over the header, which may group the columns. */
  readonly above: Row;
  readonly body: { row: number; cells: Row }[];

  constructor(rows: Rows, headerIndex: number) {
    this.header = rows[headerIndex] ?? [];
    this.above = rows[headerIndex - 1] ?? [];
    const isRepeatedHeader = (cells: Row): boolean =>
      this.header.every((text, index) => cells[index] === text);
    this.body = rows
      .map((cells, index) => ({ row: index + 1, cells }))
      .filter(({ row, cells }) => row > headerIndex + 1 && cells.some(Boolean) && !isRepeatedHeader(cells));
    // Usually an amount such as 1,200 that was saved without quotes, which shifts every cell after it.
    const long = this.body.find(({ cells }) => cells.slice(this.header.length).some(isNumber));
    if (long) throw new FileError('extraCells', { row: long.row });
  }

  cell({ row, cells }: Grid['body'][number], index: number): Cell {
    return { text: cells[index] ?? '', row, column: this.header[index] || columnLetter(index) };
  }

  columnsWith(role: Role): number[] {
    return this.header.flatMap((heading, index) => (headingRole(heading) === role ? [index] : []));
  }

  institutionColumns(): number[] {
    return this.columnsOf('text').filter((index) => namesInstitution(this.header[index] ?? ''));
  }

  /** The columns whose first rows hold mostly numbers, or mostly other text. */
  columnsOf(content: 'numbers' | 'text'): number[] {
    const sample = this.body.slice(0, SAMPLE_ROWS);
    return [...this.header.keys()].filter((index) => {
      const filled = sample.map(({ cells }) => cells[index] ?? '').filter((text) => !isGap(text));
      const mostlyNumbers = filled.filter(isNumber).length * 2 >= filled.length;
      return filled.length > 0 && mostlyNumbers === (content === 'numbers');
    });
  }
}
