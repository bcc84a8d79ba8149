import type { ImportInput } from '../import/importOptions';
import { ImportError } from '../import/importReport';
import { MAX_RECORD_LENGTH, readText } from './readText';

export type JsonObject = Record<string, unknown>;

interface JsonLine {
  lineNumber: number;
  /** Null if the line is not a JSON object. */
  record: JsonObject | null;
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns `value` if it is an object, otherwise an empty object. */
export function toJsonObject(value: unknown): JsonObject {
  return isJsonObject(value) ? value : {};
}

function parseJsonObject(line: string): JsonObject | null {
  try {
    const value: unknown = JSON.parse(line);
    return isJsonObject(value) ? value : null;
  } catch {
    return null;
  }
}

/** Streams the non-blank lines of a JSON Lines file. A file that ends inside a record is refused. */
export async function* readJsonLines(input: ImportInput): AsyncGenerator<JsonLine> {
  let lineNumber = 1;
  let partialLine = '';
  for await (const chunk of readText(input)) {
    const lines = chunk.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      if (line.trim() !== '') yield { lineNumber, record: parseJsonObject(line) };
      lineNumber += 1;
    }
    if (partialLine.length > MAX_RECORD_LENGTH) {
      throw new ImportError(`Line ${lineNumber} exceeds ${MAX_RECORD_LENGTH} characters.`);
    }
  }

  if (partialLine.trim() === '') return;
  const record = parseJsonObject(partialLine);
  if (record === null && partialLine.trimStart().startsWith('{')) {
    throw new ImportError(`${input.path} is truncated: line ${lineNumber} is incomplete.`);
  }
  yield { lineNumber, record };
}
