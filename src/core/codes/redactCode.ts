import type { CodePayload, ScannedCode } from './codePayload';
import { formatOtpWithoutSecret } from './formats/authentication';
import { formatWifiWithoutPassword, hasWifiCredentials } from './formats/wifi';
import { parseCodePayload } from './parseCodePayload';
import { removeLinkPassword } from './parseLink';

export interface RedactedCode {
  /** Safe to store outside the secure store. Equal to the original if `hasSecret` is false. */
  raw: string;
  hasSecret: boolean;
}

/** The start of a Wi-Fi, authenticator or passkey code, at any position and however malformed. */
const SECRET_CODE_START = new RegExp(
  [
    /wi-?fi\s*(?:\\?:|%3a|;)(?=[;\s]*[a-z]\s*(?:\\?:|%3a)|[\s\S]*\b(?:p|pw|pwd|psk|pass|password)\s*[:=])/,
    /otpauth(?:-migration)?(?:\\?:|%3a|\/)/,
    /fido(?:\\?:|%3a)(?=\/|%2f|\d)/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'i',
);

/** Captures `://user` before a password. Digits that end the authority are a port instead. */
const URL_PASSWORD = /(:[/\\]{2}[^\s:;/?#[]*):(?!\d{1,5}(?:[/?#;\s]|$))[^\r\n]*?@(?:[^\s/;@]*@)*/g;

/** The extent of a secret in free text is unknown, so everything after its code's start is cut. */
function removeEmbeddedSecrets(text: string): string {
  // vCard and iCalendar can fold a line in the middle of a secret.
  const unfoldedText = /^\s*BEGIN:/i.test(text) ? text.replace(/\r?\n[ \t]/g, '') : text;
  const match = SECRET_CODE_START.exec(unfoldedText);
  const retainedText =
    match === null ? unfoldedText : `${unfoldedText.slice(0, match.index + match[0].length)}…`;
  const redactedText = retainedText.replace(URL_PASSWORD, '$1@');
  return redactedText === unfoldedText ? text : redactedText;
}

/** Codes with a secret field are rebuilt from their other fields, so that no stray part remains. */
function removeSecrets(raw: string, payload: CodePayload): string {
  switch (payload.payloadType) {
    case 'wifi':
      return hasWifiCredentials(raw) ? formatWifiWithoutPassword(payload) : raw;
    case 'url':
    case 'product': {
      const { url = '' } = payload;
      const publicUrl = removeLinkPassword(url);
      return removeEmbeddedSecrets(publicUrl === url ? raw : publicUrl);
    }
    case 'other':
      if (payload.subtype === 'otp') return formatOtpWithoutSecret(payload);
      return payload.subtype === 'passkey' ? 'FIDO:/' : removeEmbeddedSecrets(raw);
    default:
      return removeEmbeddedSecrets(raw);
  }
}

/** Removes Wi-Fi passwords, authenticator and passkey secrets and URL passwords from a code. */
export function redactCode(code: ScannedCode): RedactedCode {
  const raw = removeSecrets(code.raw, parseCodePayload(code));
  return { raw, hasSecret: raw !== code.raw };
}
