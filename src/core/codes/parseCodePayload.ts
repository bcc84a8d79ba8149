import type { CodePayload, ScannedCode } from './codePayload';
import { parseOtp, parseOtpMigration, parsePasskey } from './formats/authentication';
import { parseMeCard, parseVCard } from './formats/contact';
import { parseEmailAddress, parseMailto, parseMatMsg, parseSmtp } from './formats/email';
import { parseEvent } from './formats/event';
import { parseGeo } from './formats/geo';
import { getFieldValue, splitFields } from './formats/keyValueFields';
import { parsePhone, parseSms } from './formats/phone';
import { parseDigitalLink, parseProductCode } from './formats/product';
import { parseWifi } from './formats/wifi';
import { parseLink } from './parseLink';

function parseLinkPayload(text: string): CodePayload | null {
  const link = parseLink(text.trim());
  return link === null ? null : (parseDigitalLink(link) ?? { payloadType: 'url', ...link });
}

function parseBookmark(body: string): CodePayload | null {
  return parseLinkPayload(getFieldValue(splitFields(body), 'URL') ?? '');
}

/** Each parser receives the text after its prefix, and returns null if that text is malformed. */
const PREFIXED_FORMATS: readonly [RegExp, (body: string) => CodePayload | null][] = [
  [/^WIFI:/i, parseWifi],
  [/^(?=BEGIN:VCARD)/i, parseVCard],
  [/^(?=BEGIN:(?:VEVENT|VCALENDAR))/i, parseEvent],
  [/^MECARD:/i, parseMeCard],
  [/^MEBKM:/i, parseBookmark],
  [/^(?:URL:|URLTO:[^:]*:)/i, parseLinkPayload],
  [/^mailto:/i, parseMailto],
  [/^MATMSG:/i, parseMatMsg],
  [/^SMTP:/i, parseSmtp],
  [/^tel:(?:\/\/)?/i, parsePhone],
  [/^(?:sms|mms)(?:to)?:(?:\/\/)?/i, parseSms],
  [/^geo:/i, parseGeo],
  [/^otpauth:\/\/(?:totp|hotp)\//i, parseOtp],
  [/^otpauth-migration:\/\/offline\/?\?/i, parseOtpMigration],
  [/^FIDO:\/+/i, parsePasskey],
];

function parseContent(content: string): CodePayload | null {
  for (const [prefix, parseBody] of PREFIXED_FORMATS) {
    if (prefix.test(content)) return parseBody(content.replace(prefix, ''));
  }
  return parseLinkPayload(content) ?? parseEmailAddress(content.trim());
}

/** Interprets a scanned code. Never throws: an unknown or malformed code is text. */
export function parseCodePayload({ symbology, raw }: ScannedCode): CodePayload {
  // Trailing spaces are kept, because they can be part of an unterminated Wi-Fi password.
  const content = raw.trimStart().replace(/[\r\n]+$/, '');
  const payload = parseProductCode({ symbology, raw: content.trimEnd() }) ?? parseContent(content);
  return payload ?? { payloadType: 'text', text: raw, isOpenable: false };
}
