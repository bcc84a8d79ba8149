import { type WifiPayload, wifiPayloadSchema, type WifiSecurity } from '../codePayload';
import {
  escapeFieldValue,
  getEscapedFieldValue,
  getFieldValue,
  splitFields,
  unescapeFieldValue,
  type KeyValueField,
} from './keyValueFields';
import { decodePercent } from './uri';

/** Matches the key of a password field that has lost its separator. */
const MISPLACED_PASSWORD_KEY = /[^a-z\d](?:p|pw|pwd|psk|pass|password)\s*[:=]/i;

/** Only the URI form of the WPA3 specification, which is percent-encoded, has these keys. */
const WPA3_URI_KEYS = ['R', 'K'];

const OPEN_NETWORK_TYPES = ['NOPASS', 'NONE', 'OPEN', 'OWE'];

function readText(fields: readonly KeyValueField[], key: string): string | null {
  const unquotedValue = getEscapedFieldValue(fields, key).replace(/^"([\s\S]*)"$/, '$1');
  const value = unescapeFieldValue(unquotedValue);
  const isPercentEncoded = fields.some((field) => WPA3_URI_KEYS.includes(field.key));
  return (isPercentEncoded ? decodePercent(value) : value) || null;
}

function getSecurity(networkType: string, hasCredentials: boolean): WifiSecurity {
  if (networkType === 'WEP') return 'WEP';
  if (OPEN_NETWORK_TYPES.includes(networkType)) return 'nopass';
  return networkType !== '' || hasCredentials ? 'WPA' : 'nopass';
}

/** Tests whether the value of `key` has absorbed the password field of a malformed code. */
function containsPasswordField(fields: readonly KeyValueField[], key: string): boolean {
  return MISPLACED_PASSWORD_KEY.test(getEscapedFieldValue(fields, key));
}

/** Parses the part of a code after `WIFI:`. Returns null if it has no usable SSID. */
export function parseWifi(body: string): WifiPayload | null {
  const fields = splitFields(body);
  if (['S', 'I'].some((key) => containsPasswordField(fields, key))) return null;

  const networkType = getFieldValue(fields, 'T')?.trim().toUpperCase() ?? '';
  const password = readText(fields, 'P');
  const hasEapMethod = getFieldValue(fields, 'E') !== null;
  const security = getSecurity(networkType, password !== null || hasEapMethod);
  const isEnterprise = security === 'WPA' && (networkType.includes('EAP') || hasEapMethod);
  // Bit 0 of the hexadecimal R field disables the fallback from WPA3 to WPA2.
  const requiresWpa3 = Number.parseInt(getFieldValue(fields, 'R') ?? '0', 16) % 2 === 1;
  const result = wifiPayloadSchema.safeParse({
    payloadType: 'wifi',
    ssid: readText(fields, 'S'),
    security,
    password: security === 'nopass' ? null : password,
    hidden: /^(?:true|1|yes)$/i.test(getFieldValue(fields, 'H')?.trim() ?? ''),
    isWpa3: security === 'WPA' && (/^(?:SAE|WPA3)/.test(networkType) || requiresWpa3),
    isEnterprise,
    identity: isEnterprise ? readText(fields, 'I') : null,
  });
  return result.data ?? null;
}

/** Tests whether the Wi-Fi code `raw` has a value other than its type, SSID and hidden flag. */
export function hasWifiCredentials(raw: string): boolean {
  return splitFields(raw.replace(/^\s*WIFI:/i, '')).some(
    ({ key, escapedValue }) =>
      (!['T', 'S', 'H'].includes(key) && escapedValue !== '') ||
      MISPLACED_PASSWORD_KEY.test(escapedValue),
  );
}

function getNetworkType({ security, isWpa3, isEnterprise }: WifiPayload): string {
  if (isEnterprise) return isWpa3 ? 'WPA3-EAP' : 'WPA2-EAP';
  return isWpa3 ? 'SAE' : security;
}

/** Formats a Wi-Fi code that has every field of `wifi` and an empty password. */
export function formatWifiWithoutPassword(wifi: WifiPayload): string {
  const fields = [`T:${getNetworkType(wifi)}`, `S:${escapeFieldValue(wifi.ssid)}`, 'P:'];
  if (wifi.identity !== null) fields.push(`I:${escapeFieldValue(wifi.identity)}`);
  if (wifi.hidden) fields.push('H:true');
  return `WIFI:${fields.join(';')};;`;
}
