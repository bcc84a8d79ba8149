import type { Link, LinkWarning } from './codePayload';
import { parseHost } from './formats/host';
import { hasInvisibleCharacters } from './invisibleCharacters';

const MAX_PORT = 65_535;

/**
 * Captures the scheme, user information, host, port, path, and query with fragment. As in a
 * browser, a backslash is a slash, and the host follows the last @ of the authority.
 */
const WEB_URL =
  /^(https?):[/\\]+(?:([^/\\?#]*)@)?(\[[^\]/\\?#@]*\]|[^/\\?#:@]+)(?::(\d*))?([/\\][^?#]*)?([?#].*)?$/i;

/** Captures the top-level domain of a link without a scheme, and its port or path. */
const SCHEMELESS_URL = /^(?:[^./\\?#:@]+\.)+([a-z]{2,}|xn--[a-z\d-]+)(:\d+(?:\/.*)?|\/.*)?$/i;

/** A bare name with another suffix, such as `notes.txt`, is more probably text than a domain. */
const COMMON_TOP_LEVEL_DOMAIN =
  /^(?:com|org|net|edu|gov|info|io|app|dev|shop|co|eu|uk|us|ca|au|de|fr|es|it|nl|jp|br)$/i;

const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u;

function isSchemelessUrl(text: string): boolean {
  if (/^www\.[^/\\?#:@]+\.[^/\\?#:@]+(?:[/?#]|:\d|$)/i.test(text)) return true;
  const [, topLevelDomain, portOrPath] = SCHEMELESS_URL.exec(text) ?? [];
  if (topLevelDomain === undefined) return false;
  return portOrPath !== undefined || COMMON_TOP_LEVEL_DOMAIN.test(topLevelDomain);
}

/** Percent-encodes the characters that a URL cannot contain, and keeps existing escapes. */
function encodeUnsafeCharacters(text: string): string {
  return text.replace(/[^\w%!#$&'()*+,./:;=?@[\]~-]+/g, encodeURIComponent);
}

/**
 * Parses an http or https link; https is assumed if `text` has no scheme. Returns null for
 * anything else. The phone's `URL` class handles neither internationalised nor numeric hosts, so
 * the URL is rebuilt here in a form that has the same host in every parser.
 */
export function parseLink(text: string): Link | null {
  if (/\s/.test(text) || hasInvisibleCharacters(text) || UNPAIRED_SURROGATE.test(text)) return null;
  const match = WEB_URL.exec(isSchemelessUrl(text) ? `https://${text}` : text);
  if (match === null) return null;

  const [, scheme = '', userInfo, hostText = '', port = '', path = '', queryAndFragment = ''] =
    match;
  const host = parseHost(hostText);
  if (host === null || Number(port) > MAX_PORT) return null;

  const warnings: LinkWarning[] = [];
  if (scheme.toLowerCase() === 'http') warnings.push('insecure');
  if (userInfo !== undefined) warnings.push('userinfo');
  if (/(?:^|\.)xn--/.test(host.name)) warnings.push('idn');
  if (host.isIpAddress) warnings.push('ip');

  const url = [
    `${scheme.toLowerCase()}://`,
    userInfo === undefined ? '' : `${userInfo.replace(/[^\w%:.~-]+/g, encodeURIComponent)}@`,
    host.name,
    port === '' ? '' : `:${port}`,
    encodeUnsafeCharacters(path.replace(/\\/g, '/') + queryAndFragment),
  ].join('');
  return { url, host: host.name, warnings };
}

/** Returns the path of a `Link`'s `url`, without the query and the fragment. */
export function getLinkPath(url: string): string {
  return WEB_URL.exec(url)?.[5] ?? '';
}

/** Removes the password from a `Link`'s `url`, and keeps the user name. */
export function removeLinkPassword(url: string): string {
  return url.replace(/^(https?:\/\/[^:/?#@]*):[^/?#@]*@/, '$1@');
}
