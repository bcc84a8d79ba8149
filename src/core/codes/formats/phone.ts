import type { PhonePayload, SmsPayload } from '../codePayload';
import { listDistinctValues } from './textValues';
import { decodePercent, getQueryParameter } from './uri';

/** Excludes * and #, which form service codes that can change the phone's settings. */
const PHONE_NUMBER = /^\+?[ (]*\d[\w ()./-]*(?:[,;][\w=+.,;-]*)?$/;

/** Parses the part of a code after `tel:`. */
export function parsePhone(body: string): PhonePayload | null {
  const phone = decodePercent(body).trim();
  if (!PHONE_NUMBER.test(phone)) return null;
  return { payloadType: 'other', subtype: 'phone', phones: [phone] };
}

/** Parses the part of a code after `sms:` or `SMSTO:`: `numbers:text` or `numbers?body=text`. */
export function parseSms(body: string): SmsPayload | null {
  const [, recipients = '', separator, rest = ''] =
    /^([^:?&;]*)([:?&;])?([\s\S]*)$/.exec(body) ?? [];
  const phones = listDistinctValues(decodePercent(recipients).split(','));
  const message = separator === ':' ? rest || null : getQueryParameter(rest, 'body');
  const isEmpty = phones.length === 0 && message === null;
  if (isEmpty || !phones.every((phone) => PHONE_NUMBER.test(phone))) return null;
  return { payloadType: 'other', subtype: 'sms', phones, body: message };
}
