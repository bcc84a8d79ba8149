import { padToGtin } from '@siskin/contract';

import type { ScannedCode } from '../codePayload';

/** A symbology identifier of a GS1 symbol, or the group separator that stands for FNC1. */
const GS1_MARKER = /^(?:\](?:C1|e0|d2|Q3|J1)\u001d?|\u001d)/;

/** One element: those of predefined length by application identifier, then those ending in FNC1. */
const ELEMENT =
  /(?:00\d{18}|0[1-3]\d{14}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14}|\d{2}[^\u001d]+)\u001d?/g;

const BRACKETED_GTIN = /^(?:\(\d{2,4}\)[^(]+)*\(01\) ?(\d{14}) ?(?:\(\d{2,4}\)|$)/;

/** Returns the GTIN (application identifier 01) of a GS1 element string, or null. */
export function findElementStringGtin({ symbology, raw }: ScannedCode): string | null {
  const data = raw.replace(GS1_MARKER, '');
  const bracketedDigits = BRACKETED_GTIN.exec(data)?.[1];
  if (bracketedDigits !== undefined) return padToGtin(bracketedDigits);

  // Some decoders drop the marker. In other symbologies, unmarked digits may be a ticket number.
  if (!GS1_MARKER.test(raw) && symbology !== 'datamatrix') return null;
  const elements: string[] = data.match(ELEMENT) ?? [];
  if (elements.join('') !== data) return null;
  const gtinElement = elements.find((element) => /^01\d{14}/.test(element));
  return gtinElement === undefined ? null : padToGtin(gtinElement.slice(2, 16));
}
