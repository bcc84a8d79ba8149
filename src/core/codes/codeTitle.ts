import { shortenGtin } from '@siskin/contract';

import type { CodePayload, OtherPayload, ScannedCode } from './codePayload';
import { joinParts } from './formats/textValues';
import { decodePercent } from './formats/uri';
import { formatSingleLine } from './invisibleCharacters';
import { parseCodePayload } from './parseCodePayload';
import { getLinkPath } from './parseLink';
import { redactCode } from './redactCode';

function getOtherTitle(payload: OtherPayload): string | null {
  switch (payload.subtype) {
    case 'email':
      return joinParts(payload.emails, ', ') ?? payload.subject;
    case 'phone':
    case 'sms':
      return joinParts(payload.phones, ', ');
    case 'geo':
      return payload.query ?? `${payload.latitude}, ${payload.longitude}`;
    case 'event':
      return payload.title;
    case 'otp':
      return joinParts([payload.issuer ?? '', payload.account ?? ''], ' · ');
    case 'passkey':
      return null;
  }
}

function getPayloadTitle(payload: CodePayload): string | null | undefined {
  switch (payload.payloadType) {
    case 'url':
      return payload.host + decodePercent(getLinkPath(payload.url)).replace(/\/$/, '');
    case 'wifi':
      return payload.ssid;
    case 'product':
      return shortenGtin(payload.gtin);
    case 'text':
      return payload.text;
    case 'contact':
      return payload.name ?? payload.organisation ?? payload.phones[0] ?? payload.emails[0];
    case 'other':
      return getOtherTitle(payload);
  }
}

/** Returns a one-line title without secrets, or an empty string if the code has no natural title. */
export function getCodeTitle(code: ScannedCode): string {
  const payload = parseCodePayload({ symbology: code.symbology, raw: redactCode(code).raw });
  return formatSingleLine(getPayloadTitle(payload) ?? '');
}
