import fc from 'fast-check';

import { getCodeTitle } from '../codeTitle';
import { escapeFieldValue } from '../formats/keyValueFields';
import { parseCodePayload } from '../parseCodePayload';
import { redactCode } from '../redactCode';

const SECRET = 'S3CRET';

const createQr = (raw: string) => ({ symbology: 'qr', raw });
const parseRedacted = (raw: string) => parseCodePayload(createQr(redactCode(createQr(raw)).raw));

describe('redactCode', () => {
  it.each([
    `  WIFI:T:WPA;S:Attic;P:${SECRET};;`,
    `\ufeffWIFI:T:WPA;P:${SECRET};;`,
    `\u200bWIFI:T:WPA;S:Attic;P:${SECRET};;`,
    `WIFI:S:Attic;P:one;${SECRET};;`,
    `WIFI:S:Attic;P:one;X:${SECRET};;`,
    `WIFI:S:Attic;P:one;P:${SECRET};;`,
    `WIFI:S:Attic;P:;P:${SECRET};;`,
    `WIFI:S:Attic\\;P:${SECRET};;`,
    `WIFI:T:WPA,S:Attic,P:${SECRET}`,
    `WIFI:S:Attic\nP:${SECRET}`,
    `WIFI:S:Attic;Password:${SECRET};;`,
    `WIFI:T:nopass;S:Attic;P:${SECRET};;`,
    `Our Wi-Fi: Attic, password: ${SECRET}`,
    `otpauth://totp/Demo?secret=one&secret=${SECRET}`,
    `otpauth://totp/Demo&secret=${SECRET}`,
    `otpauth://totp/Demo?issuer=Demo?secret=${SECRET}`,
    `otpauth://steam/Demo?secret=${SECRET}`,
    `otpauth-migration://offline?data=${SECRET}`,
    `https://example.com/qr?text=otpauth%3A%2F%2Ftotp%2FDemo%3Fsecret%3D${SECRET}`,
    `FIDO:/${SECRET}`,
    `https://ada:${SECRET}@example.com/`,
    `https://ada:one@${SECRET}@example.com/`,
    `https://ada:one/${SECRET}@example.com/`,
    `https://ada:${SECRET}@example.com/01/09521048736153`,
    `ftp://ada:${SECRET}@example.com/`,
    `Log in at https://ada:${SECRET}@example.com/ today`,
    `MEBKM:URL:https\\://ada\\:${SECRET}@example.com;;`,
    `BEGIN:VCARD\nFN:Ada\nURL:https://ada:${SECRET}@example.com\nEND:VCARD`,
    `BEGIN:VCARD\nFN:Ada\nURL:https://ada:one\n ${SECRET}@example.com\nEND:VCARD`,
  ])('removes the secret from %j', (raw) => {
    const code = createQr(raw);

    expect(redactCode(code)).toEqual({ raw: expect.not.stringContaining(SECRET), hasSecret: true });
    expect(getCodeTitle(code)).not.toContain(SECRET);
  });

  it.each([
    'WIFI:T:nopass;S:Library;P:;;',
    'Free wifi: ask at the desk',
    'https://example.com:8443/@ada',
    'https://example.com/@ada?next=https://example.org:8443/@kit',
    'https://ada@example.com/',
    'MECARD:N:Ada;URL:https://example.com;EMAIL:ada@example.com;;',
  ])('leaves %j unchanged', (raw) => {
    expect(redactCode(createQr(raw))).toEqual({ raw, hasSecret: false });
  });

  it('keeps the user name and warning of a link', () => {
    expect(parseRedacted(`https://ada:${SECRET}@example.com/a`)).toMatchObject({
      url: 'https://ada@example.com/a',
      warnings: ['userinfo'],
    });
  });

  it('keeps any network name', () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1 }), (ssid) => {
        const raw = `WIFI:S:${escapeFieldValue(ssid)};P:${SECRET};;`;
        expect(parseRedacted(raw)).toMatchObject({ ssid, security: 'WPA', password: null });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('removes an unescaped password wherever its field is', () => {
    const fields = fc.shuffledSubarray([
      'T:WPA',
      'S:Attic',
      'S:Shed\\',
      'H:true',
      'P:one',
      'E:PEAP',
      'I:ada',
    ]);
    const padding = fc.string({ unit: fc.constantFrom(...';\\:," a'), maxLength: 3 });
    const separator = fc.constantFrom(';', ';;', '; ', ',', '\n');
    fc.assert(
      fc.property(fields, fields, padding, separator, (before, after, prefix, joiner) => {
        const raw = `WIFI:${[...before, `P:${prefix}${SECRET}`, ...after].join(joiner)};;`;
        expect(redactCode(createQr(raw)).raw).not.toContain(SECRET);
      }),
      { seed: 2, numRuns: 3000 },
    );
  });
});

describe('getCodeTitle', () => {
  it.each([
    ['WIFI:T:WPA;S:Cafe\\;Net;P:pa55word;;', 'Cafe;Net'],
    ['https://example.com/menu?table=12', 'example.com/menu'],
    ['https://bank.example@other.example/', 'other.example'],
    ['https://example.com/%E2%80%AEmenu', 'example.com/menu'],
    ['(01)09521048736153', '9521048736153'],
    ['Back in\n10 minutes ', 'Back in 10 minutes'],
    ['MECARD:TEL:+12025550107;;', '+12025550107'],
    ['geo:-12.5,130.25', '-12.5, 130.25'],
    ['otpauth://totp/Demo:ada?secret=MFRG', 'Demo · ada'],
    ['FIDO:/000111', ''],
  ])('titles %j as %j', (raw, expected) => {
    expect(getCodeTitle(createQr(raw))).toBe(expected);
  });
});
