import type { OtpPayload, PasskeyPayload } from '../codePayload';
import { decodePercent, getQueryParameter, splitOnce } from './uri';

/** Parses the part of a code after `otpauth://totp/` or `otpauth://hotp/`. */
export function parseOtp(body: string): OtpPayload | null {
  const [encodedLabel, query] = splitOnce(body.trim(), '?');
  const label = decodePercent(encodedLabel);
  const [labelIssuer, account] = label.includes(':') ? splitOnce(label, ':') : ['', label];
  const issuer = getQueryParameter(query.replace(/\+/g, ' '), 'issuer') ?? labelIssuer;
  // With a wrong separator, the secret would become part of a field that is stored and displayed.
  if (/secret\s*=/i.test(label + issuer)) return null;
  return {
    payloadType: 'other',
    subtype: 'otp',
    secret: getQueryParameter(query, 'secret'),
    issuer: issuer.trim() || null,
    account: account.trim() || null,
    isMigration: false,
  };
}

/** Parses the query of an `otpauth-migration://offline` code. */
export function parseOtpMigration(query: string): OtpPayload {
  return {
    payloadType: 'other',
    subtype: 'otp',
    secret: getQueryParameter(query.trim(), 'data'),
    issuer: null,
    account: null,
    isMigration: true,
  };
}

/** Formats an authenticator code that has every field of `otp` except the secret. */
export function formatOtpWithoutSecret({ issuer, account, isMigration }: OtpPayload): string {
  if (isMigration) return 'otpauth-migration://offline?data=';
  const encodeDelimiters = (text: string | null): string =>
    (text ?? '').replace(/[%&+?#]/g, encodeURIComponent);
  return `otpauth://totp/:${encodeDelimiters(account)}?secret=&issuer=${encodeDelimiters(issuer)}`;
}

/** Parses the part of a code after `FIDO:/`. */
export function parsePasskey(body: string): PasskeyPayload | null {
  const digits = body.trim();
  if (!/^\d*$/.test(digits)) return null;
  return { payloadType: 'other', subtype: 'passkey', secret: digits || null };
}
