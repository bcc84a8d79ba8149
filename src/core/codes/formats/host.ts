// Without the file name, Node resolves this package to its deprecated built-in module.
import punycode from 'punycode/punycode.js';

import { decodePercent } from './uri';

export interface Host {
  name: string;
  isIpAddress: boolean;
}

const MAX_DOMAIN_LENGTH = 253;
const IPV4_BYTE_COUNT = 4;
const IPV6_GROUP_COUNT = 8;

function parseIpv4Number(text: string): number {
  if (/^0x[\da-f]*$/.test(text)) return Number.parseInt(`0${text.slice(2)}`, 16);
  if (/^0[0-7]*$/.test(text)) return Number.parseInt(text, 8);
  return /^[1-9]\d*$/.test(text) ? Number(text) : Number.NaN;
}

/** Converts 1 to 4 decimal, octal or hexadecimal numbers to dotted decimal, as browsers do. */
function parseIpv4(labels: readonly string[]): string | null {
  if (labels.length > IPV4_BYTE_COUNT) return null;
  const bytes: number[] = [];
  for (const [index, label] of labels.entries()) {
    const value = parseIpv4Number(label);
    // The last number fills all the remaining bytes.
    const byteCount = index === labels.length - 1 ? IPV4_BYTE_COUNT - index : 1;
    if (Number.isNaN(value) || value >= 256 ** byteCount) return null;
    for (let exponent = byteCount - 1; exponent >= 0; exponent -= 1) {
      bytes.push(Math.floor(value / 256 ** exponent) % 256);
    }
  }
  return bytes.join('.');
}

function isIpv6Address(address: string): boolean {
  // An embedded IPv4 address takes the last two groups.
  const halves = address.replace(/:\d{1,3}(?:\.\d{1,3}){3}$/, ':0:0').split('::');
  const groups = halves.flatMap((half) => (half === '' ? [] : half.split(':')));
  if (!groups.every((group) => /^[\da-f]{1,4}$/.test(group))) return false;
  return halves.length === 1
    ? groups.length === IPV6_GROUP_COUNT
    : halves.length === 2 && groups.length < IPV6_GROUP_COUNT;
}

/** Converts the host of a URL to the ASCII form that a browser connects to, or returns null. */
export function parseHost(text: string): Host | null {
  if (text.startsWith('[') && text.endsWith(']')) {
    const name = text.toLowerCase();
    return isIpv6Address(name.slice(1, -1)) ? { name, isIpAddress: true } : null;
  }

  const unicodeName = decodePercent(text).normalize('NFKC').toLowerCase();
  // `toASCII` treats its input as an e-mail address if it contains @.
  if (unicodeName.length > MAX_DOMAIN_LENGTH || unicodeName.includes('@')) return null;
  const name = punycode.toASCII(unicodeName);
  const labels = name.replace(/\.$/, '').split('.');
  if (!labels.every((label) => /^[\w-]+$/.test(label))) return null;

  const endsInNumber = /^(?:\d+|0x[\da-f]*)$/.test(labels.at(-1) ?? '');
  if (!endsInNumber) return { name, isIpAddress: false };
  const address = parseIpv4(labels);
  return address === null ? null : { name: address, isIpAddress: true };
}
