import fc from 'fast-check';

import { getCodeTitle } from '../codeTitle';
import { escapeFieldValue } from '../formats/keyValueFields';
import { parseCodePayload } from '../parseCodePayload';
import referenceCodes from './codePayloads.json';

const parseQr = (raw: string) => parseCodePayload({ symbology: 'qr', raw });
const parseEventLines = (...lines: string[]) =>
  parseQr(['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n'));

describe('Wi-Fi codes', () => {
  it('recovers any escaped name and password', () => {
    const value = fc.string({ minLength: 1 });
    fc.assert(
      fc.property(value, value, (ssid, password) => {
        const raw = `WIFI:T:WPA;S:${escapeFieldValue(ssid)};P:${escapeFieldValue(password)};;`;
        expect(parseQr(raw)).toMatchObject({ ssid, password });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('accepts a byte order mark and a final line break', () => {
    expect(parseQr('\ufeffWIFI:S:Attic;P:maple-syrup\n')).toMatchObject({
      password: 'maple-syrup',
    });
  });

  it('keeps an unescaped semicolon in the password', () => {
    expect(parseQr('WIFI:S:Attic;P:maple;syrup;;')).toMatchObject({ password: 'maple;syrup' });
  });

  it('decodes the WPA3 URI form', () => {
    expect(parseQr('WIFI:T:WPA;R:1;S:Attic;P:maple%3Bsyrup;;')).toMatchObject({
      password: 'maple;syrup',
      isWpa3: true,
    });
  });
});

describe('contacts', () => {
  const details = {
    name: 'Ada Testwell',
    organisation: 'Fern Cafe',
    jobTitle: 'Baker',
    addresses: ['12 Fern Street, Springfield'],
    urls: ['https://example.com'],
    note: 'Mornings; not Sundays',
  };

  it('reads the details of a vCard', () => {
    const raw = [
      'BEGIN:VCARD',
      'N:Testwell;Ada',
      'ORG:Fern Cafe;',
      'TITLE:Baker',
      'ADR;LABEL="Work: main":;;12 Fern Street;Springfield;;;',
      'URL:https\\://example.com',
      'NOTE:Mornings\\; not Sundays',
      'END:VCARD',
    ].join('\n');

    expect(parseQr(raw)).toMatchObject(details);
  });

  it('reads the details of a MECARD', () => {
    const raw =
      'MECARD:N:Testwell,Ada;ORG:Fern Cafe;TITLE:Baker;ADR:,,12 Fern Street,Springfield;URL:https://example.com;NOTE:Mornings\\; not Sundays;;';

    expect(parseQr(raw)).toMatchObject(details);
  });

  it('decodes Latin-1 quoted-printable text', () => {
    const raw = 'BEGIN:VCARD\nFN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Ren=E9e\nEND:VCARD';

    expect(parseQr(raw)).toMatchObject({ name: 'Renée' });
  });
});

describe('events', () => {
  it('reads the end, location and description', () => {
    const event = parseEventLines(
      'DTSTART:20270403T090000Z',
      'DTEND:20270403T110000Z',
      'LOCATION:Hall\\, room 2',
      'DESCRIPTION:Bring seeds\\nand pots',
    );

    expect(event).toMatchObject({
      endsAt: '2027-04-03T11:00:00Z',
      location: 'Hall, room 2',
      description: 'Bring seeds\nand pots',
    });
  });

  it('keeps a wall-clock time with its zone', () => {
    expect(parseEventLines('DTSTART;TZID=Europe/Oslo:20270403T090000')).toMatchObject({
      startsAt: '2027-04-03T09:00:00',
      timeZone: 'Europe/Oslo',
    });
  });

  it('computes the end from a duration', () => {
    expect(parseEventLines('DTSTART:20270403T230000', 'DURATION:PT1H30M')).toMatchObject({
      endsAt: '2027-04-04T00:30:00',
    });
  });

  it('ends an all-day event on its last day', () => {
    expect(parseEventLines('DTSTART:20270629', 'DTEND:20270701')).toMatchObject({
      endsAt: '2027-06-30',
    });
  });

  it('ignores the description of an alarm', () => {
    const event = parseEventLines('SUMMARY:Fair', 'BEGIN:VALARM', 'DESCRIPTION:Ring', 'END:VALARM');

    expect(event).toMatchObject({ description: null });
  });

  it('drops a date that is not on the calendar', () => {
    expect(parseEventLines('SUMMARY:Fair', 'DTSTART:20270231')).toMatchObject({ startsAt: null });
  });
});

describe('URI formats', () => {
  it.each([
    [
      'sms:+12025550111,+12025550112?body=On%20my%20way',
      { phones: ['+12025550111', '+12025550112'], body: 'On my way' },
    ],
    ['sms:+12025550111&body=Hi', { subtype: 'sms', body: 'Hi' }],
    ['ada@example.com', { subtype: 'email', emails: ['ada@example.com'] }],
    ['mailto:?to=ada@example.com&subject=100%', { emails: ['ada@example.com'], subject: '100%' }],
    ['SMTP:ada@example.com:Hello:At 10:30', { subject: 'Hello', body: 'At 10:30' }],
    ['geo:0,0?q=Fern+Street+12', { subtype: 'geo', query: 'Fern Street 12' }],
    ['geo:0,0?q=1.5,-2.5(Pier)', { latitude: 1.5, longitude: -2.5, query: 'Pier' }],
    ['geo:1.5,-2.5;u=35', { latitude: 1.5, longitude: -2.5, query: null }],
    ['otpauth://totp/Demo:%20ada?secret=MFRG', { issuer: 'Demo', account: 'ada', secret: 'MFRG' }],
    ['otpauth-migration://offline?data=CjEK%2B', { isMigration: true, secret: 'CjEK+' }],
  ])('parses %s', (raw, expected) => {
    expect(parseQr(raw)).toMatchObject(expected);
  });

  it.each([
    'tel:*21*2025550111%23',
    'tel:',
    'geo:91,0',
    'mailto:nobody',
    'BEGIN:VCARD\nEND:VCARD',
    '',
  ])('treats %j as text', (raw) => {
    expect(parseQr(raw)).toEqual({ payloadType: 'text', text: raw, isOpenable: false });
  });
});

describe('product codes', () => {
  it.each([
    { symbology: 'manual', raw: '9 521048 736153' },
    { symbology: 'itf14', raw: '09521048736153' },
    { symbology: 'datamatrix', raw: '010952104873615310LOT7' },
    { symbology: 'qr', raw: ']Q31727123110LOT7\u001d0109521048736153' },
    { symbology: 'code128', raw: '(10)LOT7(01)09521048736153' },
  ])('finds the GTIN in the $symbology code $raw', (code) => {
    expect(parseCodePayload(code)).toMatchObject({ gtin: '09521048736153' });
  });

  it.each([
    { symbology: 'manual', raw: '9521048736154' },
    { symbology: 'qr', raw: '0109521048736153' },
    { symbology: 'datamatrix', raw: '\u001d100109521048736153' },
    { symbology: 'ean8', raw: '07384112' },
  ])('treats the $symbology code $raw as text', (code) => {
    expect(parseCodePayload(code).payloadType).toBe('text');
  });

  it('keeps the link and warnings of a Digital Link', () => {
    const url = 'http://id.example.com/01/09521048736153';

    expect(parseQr(url)).toMatchObject({ payloadType: 'product', url, warnings: ['insecure'] });
  });
});

describe('damaged codes', () => {
  it('never throws while parsing, redacting or titling', () => {
    const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
    const insertion = fc.string({
      unit: fc.oneof(codeUnit, fc.constantFrom(...'%\\;:=@/.9\n')),
      maxLength: 4,
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...referenceCodes),
        fc.nat(),
        fc.nat(8),
        insertion,
        ({ symbology, raw }, position, deletedCount, text) => {
          const index = position % raw.length;
          const damagedRaw = raw.slice(0, index) + text + raw.slice(index + deletedCount);
          expect(() => getCodeTitle({ symbology, raw: damagedRaw })).not.toThrow();
        },
      ),
      { seed: 2, numRuns: 5000 },
    );
  });
});
