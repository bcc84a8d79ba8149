/** The `NAME;PARAMETER=x:value` lines of vCard and iCalendar. */

import { decodePercent } from './uri';

export interface ContentLine {
  /** Upper case, without a group prefix. */
  name: string;
  /** As written, each with its leading semicolon. */
  parameters: string;
  escapedValue: string;
}

const CONTENT_LINE = /^\s*(?:[\w-]+\.)?([\w-]+)((?:;(?:"[^"]*"|[^":;])*)*):([\s\S]*)$/;
const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE/i;

function unfoldLines(text: string): string[] {
  const lines: string[] = [];
  for (const line of text.split(/\r\n|\r|\n/)) {
    const previousLine = lines.at(-1) ?? '';
    if (previousLine.endsWith('=') && QUOTED_PRINTABLE_LINE.test(previousLine)) {
      lines[lines.length - 1] = previousLine.slice(0, -1) + line;
    } else if (previousLine !== '' && /^[ \t]/.test(line)) {
      lines[lines.length - 1] = previousLine + line.slice(1);
    } else {
      lines.push(line);
    }
  }
  return lines;
}

function decodeQuotedPrintable(value: string, parameters: string): string {
  const isLatin1 = /CHARSET=(?:ISO-8859-1|WINDOWS-1252)(?:;|$)/i.test(parameters);
  return value.replace(/(?:=[\da-f]{2})+/gi, (sequence) => {
    if (!isLatin1) return decodePercent(sequence.replace(/=/g, '%'));
    const bytes = sequence.slice(1).split('=');
    return String.fromCharCode(...bytes.map((byte) => Number.parseInt(byte, 16)));
  });
}

function parseContentLine(line: string): ContentLine | null {
  const [, name, parameters = '', value = ''] = CONTENT_LINE.exec(line) ?? [];
  if (name === undefined) return null;
  const isQuotedPrintable = QUOTED_PRINTABLE_LINE.test(parameters);
  const escapedValue = isQuotedPrintable ? decodeQuotedPrintable(value, parameters) : value;
  return { name: name.toUpperCase(), parameters, escapedValue };
}

/** Returns the lines of the first component named `componentName`, without nested components. */
export function readComponent(text: string, componentName: string): ContentLine[] {
  const componentLines: ContentLine[] = [];
  let depth = 0;
  for (const line of unfoldLines(text).map(parseContentLine)) {
    if (line === null) continue;
    if (line.name === 'BEGIN') {
      if (depth > 0 || line.escapedValue.trim().toUpperCase() === componentName) depth += 1;
    } else if (line.name === 'END' && depth > 0) {
      depth -= 1;
      if (depth === 0) break;
    } else if (depth === 1) {
      componentLines.push(line);
    }
  }
  return componentLines;
}

function unescapeText(escapedValue: string): string {
  return escapedValue.replace(/\\([\\;,:n])/gi, (_, character: string) =>
    character.toLowerCase() === 'n' ? '\n' : character,
  );
}

export function listTextValues(lines: readonly ContentLine[], name: string): string[] {
  return lines.filter((line) => line.name === name).map((line) => unescapeText(line.escapedValue));
}

export function getTextValue(lines: readonly ContentLine[], name: string): string | null {
  return listTextValues(lines, name)[0]?.trim() || null;
}

/** Splits the value of each line called `name` into its semicolon-separated components. */
export function listStructuredValues(lines: readonly ContentLine[], name: string): string[][] {
  return lines
    .filter((line) => line.name === name)
    .map((line) => [...`${line.escapedValue};`.matchAll(/((?:\\[\s\S]|[^\\;])*);/g)])
    .map((matches) => matches.map(([, component = '']) => unescapeText(component)));
}
