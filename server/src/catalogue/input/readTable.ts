import { basename } from 'node:path';
import { pipeline } from 'node:stream';

import { CsvError, parse } from 'csv-parse';

import type { ImportInput } from '../import/importOptions';
import { ImportError } from '../import/importReport';
import { MAX_RECORD_LENGTH, readPreview, readText } from './readText';
import {
  findColumnIndexes,
  locateHeader,
  normaliseHeaderName,
  type TableLayout,
} from './tableHeader';

interface TableRow<Column extends string> {
  /** The line on which the row starts. */
  lineNumber: number;
  /** Trimmed. A column that is blank or absent is the empty string. */
  values: Record<Column, string>;
  /** Normalised, in the order of `cells`. */
  headerNames: string[];
  cells: string[];
}

interface RawRow {
  lineNumber: number;
  cells: string[];
  /** True for a last row without a line break, which is where a truncated file ends. */
  isUnterminated: boolean;
}

function countLines(cells: string[]): number {
  return cells.reduce(
    (sum, cell) => sum + (cell.includes('\n') ? cell.split('\n').length - 1 : 0),
    1,
  );
}

/** Removes the quoting that a spreadsheet adds to a cell. */
function unquoteCell(cell: string): string {
  return /^"(?:[^"]|"")*"$/.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell;
}

async function* readRawRows(
  input: ImportInput,
  delimiter: string,
  isQuoted: boolean,
): AsyncGenerator<RawRow> {
  let lastCharacter = '';
  async function* readChunks(): AsyncGenerator<string> {
    for await (const chunk of readText(input)) {
      lastCharacter = chunk.at(-1) ?? lastCharacter;
      yield chunk;
    }
  }
  const parser = parse({
    delimiter,
    quote: isQuoted,
    record_delimiter: ['\n', '\r\n', '\r'],
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_RECORD_LENGTH,
  });

  let previousRow: RawRow | undefined;
  let lineNumber = 1;
  try {
    // An error of either stream reaches the loop, so the callback has nothing to handle.
    for await (const cells of pipeline(readChunks(), parser, () => {})) {
      if (previousRow !== undefined) yield previousRow;
      previousRow = { lineNumber, cells, isUnterminated: false };
      lineNumber += countLines(cells);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportError(`${input.path} is truncated or malformed. ${error.message}.`);
  }
  if (previousRow !== undefined) {
    yield { ...previousRow, isUnterminated: !/[\r\n]/.test(lastCharacter) };
  }
}

function selectValues<Column extends string>(
  cells: string[],
  indexesByColumn: Map<string, number[]>,
  isQuoted: boolean,
): Record<Column, string> {
  const values: Record<string, string> = {};
  for (const [column, indexes] of indexesByColumn) {
    let value = '';
    for (const index of indexes) {
      const cell = cells[index] ?? '';
      value ||= (isQuoted ? cell : unquoteCell(cell)).trim();
    }
    values[column] = value;
  }
  return values;
}

/**
 * Streams the rows of a file separated by tabs, commas, semicolons or pipes. A row whose column
 * count differs from the header's is skipped, because its values may be in the wrong columns.
 */
export async function* readTable<Column extends string>(
  input: ImportInput,
  layout: TableLayout<Column>,
  describeLine: (lineNumber: number) => number | string = (lineNumber) => lineNumber,
): AsyncGenerator<TableRow<Column>> {
  const { path, report } = input;
  const preview = await readPreview(input);
  if (preview.trim() === '') throw new ImportError(`${path} is empty.`);
  const { delimiter, lineIndex } = locateHeader(preview, layout);
  const isQuoted = !(layout.hasUnquotedTabFields && delimiter === '\t');
  const headerLine = preview.split(/\r\n|\n|\r/)[lineIndex] ?? '';
  // Checked on the preview first, so that another format is refused before it fails to parse.
  findColumnIndexes(headerLine.split(delimiter).map(normaliseHeaderName), layout, path);

  let headerNames: string[] = [];
  let indexesByColumn: Map<string, number[]> | undefined;
  for await (const { lineNumber, cells, isUnterminated } of readRawRows(
    input,
    delimiter,
    isQuoted,
  )) {
    if (lineNumber <= lineIndex || cells.every((cell) => cell.trim() === '')) continue;
    if (indexesByColumn === undefined) {
      headerNames = cells.map(normaliseHeaderName);
      indexesByColumn = findColumnIndexes(headerNames, layout, path);
      continue;
    }

    if (isUnterminated) {
      if (cells.length < headerNames.length) {
        throw new ImportError(`${path} is truncated: line ${lineNumber} is incomplete.`);
      }
      const reason = `${basename(path)} has no final line break; check that its last value is complete`;
      report.addWarning(reason, lineNumber, cells.at(-1));
    }
    if (cells.length === headerNames.length) {
      const values = selectValues<Column>(cells, indexesByColumn, isQuoted);
      yield { lineNumber, values, headerNames, cells };
    } else {
      report.skipRow("the column count differs from the header's", describeLine(lineNumber));
    }
  }
}
