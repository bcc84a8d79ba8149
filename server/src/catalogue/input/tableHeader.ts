import { ImportError } from '../import/importReport';

const DELIMITERS = ['\t', ',', ';', '|'];
/** A spreadsheet may have a title or a `sep=` line above the header. */
const MAX_HEADER_LINE_NUMBER = 10;

/** The columns of a format, each with its accepted header names in order of preference. */
export interface TableLayout<Column extends string> {
  columns: Record<Column, readonly string[]>;
  requiredColumns: readonly NoInfer<Column>[];
  /** Set if the format's tab-separated form has no quoting, so that a quote can open any field. */
  hasUnquotedTabFields?: boolean;
}

interface HeaderPosition {
  delimiter: string;
  lineIndex: number;
}

/** "G:Sale Price" → "sale_price". */
export function normaliseHeaderName(name: string): string {
  return name
    .normalize('NFKC')
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/^g:/, '')
    .replace(/[\s-]+/g, '_');
}

/** Finds the line and the delimiter that give the most known column names. */
export function locateHeader(preview: string, layout: TableLayout<string>): HeaderPosition {
  const knownNames = new Set(Object.values(layout.columns).flat().map(normaliseHeaderName));
  const lines = preview.split(/\r\n|\n|\r/, MAX_HEADER_LINE_NUMBER);
  const positions = lines.flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const names = line.split(delimiter).map(normaliseHeaderName);
      const matchCount = names.filter((name) => knownNames.has(name)).length;
      return { delimiter, lineIndex, matchCount };
    }),
  );
  return positions.reduce((best, next) => (next.matchCount > best.matchCount ? next : best));
}

/** Maps each column to the indexes of its names in `headerNames`, which are normalised. */
export function findColumnIndexes<Column extends string>(
  headerNames: string[],
  layout: TableLayout<Column>,
  path: string,
): Map<string, number[]> {
  const indexesByColumn = new Map<string, number[]>();
  for (const [column, names] of Object.entries<readonly string[]>(layout.columns)) {
    const presentNames = names
      .map(normaliseHeaderName)
      .filter((name) => headerNames.includes(name));
    const repeatedName = presentNames.find(
      (name) => headerNames.indexOf(name) !== headerNames.lastIndexOf(name),
    );
    if (repeatedName !== undefined) {
      throw new ImportError(`${path} has the column ${repeatedName} twice. Remove one.`);
    }
    indexesByColumn.set(
      column,
      presentNames.map((name) => headerNames.indexOf(name)),
    );
  }

  const missingNames = layout.requiredColumns
    .filter((column) => indexesByColumn.get(column)?.length === 0)
    .map((column) => layout.columns[column].join(' or '));
  if (missingNames.length > 0) {
    throw new ImportError(
      `${path} lacks these columns: ${missingNames.join(', ')}. Check --format.`,
    );
  }
  return indexesByColumn;
}
