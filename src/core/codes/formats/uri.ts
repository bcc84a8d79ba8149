/** Decodes percent-encoded UTF-8. A sequence that is not valid UTF-8 is left encoded. */
export function decodePercent(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (sequence) => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return sequence;
    }
  });
}

/** Splits `text` at the first `separator`. The second part is empty if there is no separator. */
export function splitOnce(text: string, separator: string): [string, string] {
  const index = text.indexOf(separator);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + separator.length)];
}

/** Returns the first decoded value of the lower-case `name`, or null if it is absent or empty. */
export function getQueryParameter(query: string, name: string): string | null {
  const parameter = query
    .split('&')
    .map((pair) => splitOnce(pair, '='))
    .find(([key]) => key.toLowerCase() === name);
  return decodePercent(parameter?.[1] ?? '') || null;
}
