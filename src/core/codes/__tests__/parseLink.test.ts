import fc from 'fast-check';

import { parseLink } from '../parseLink';

describe('parseLink', () => {
  it.each([
    '3221225994',
    '0xC000020A',
    '0300.0.2.012',
    '192.522',
    '192.0.2.10.',
    '１９２．０．２．１０',
  ])('shows the numeric host %s as an IP address', (host) => {
    expect(parseLink(`https://${host}/`)).toEqual({
      url: 'https://192.0.2.10/',
      host: '192.0.2.10',
      warnings: ['ip'],
    });
  });

  it.each(['[2001:DB8::1]', '[::ffff:192.0.2.10]'])('warns about the IPv6 host %s', (host) => {
    expect(parseLink(`https://${host}:8443/`)).toMatchObject({
      host: host.toLowerCase(),
      warnings: ['ip'],
    });
  });

  it('ends the host at a backslash, as browsers do', () => {
    expect(parseLink('https://other.example\\@bank.example/')).toMatchObject({
      url: 'https://other.example/@bank.example/',
      host: 'other.example',
    });
  });

  it('takes the host after the last @', () => {
    expect(parseLink('https://a@bank.example@other.example/')?.host).toBe('other.example');
  });

  it('decodes a percent-encoded host', () => {
    expect(parseLink('https://b%D0%B0nk.example/')?.host).toBe('xn--bnk-6cd.example');
  });

  it('reports every warning that applies', () => {
    expect(parseLink('http://bank.example@192.0.2.10/')?.warnings).toEqual([
      'insecure',
      'userinfo',
      'ip',
    ]);
  });

  it('percent-encodes the path without encoding it twice', () => {
    expect(parseLink('https://example.com/café%20bar')?.url).toBe(
      'https://example.com/caf%C3%A9%20bar',
    );
  });

  it('assumes https for a bare domain', () => {
    expect(parseLink('example.com')?.url).toBe('https://example.com');
  });

  it.each([
    'notes.txt',
    '3.14',
    'https://',
    'https://example.com:70000/',
    'https://256.0.0.1/',
    'https://[1::2::3]/',
    'https://exa\u200bmple.com/',
    'https://bank.example%2F.other.example/',
    'ftp://example.com/',
    'javascript://example.com/%0Avoid(0)',
  ])('rejects %s', (text) => {
    expect(parseLink(text)).toBeNull();
  });

  it('reports the host that a standard URL parser finds in the returned URL', () => {
    const tokens = [
      'example',
      'com',
      '.',
      '.',
      '/',
      '\\',
      '@',
      ':',
      '?',
      '#',
      '0x7f',
      '10',
      '%41',
      '%2e',
      '%40',
      'ü',
      'а',
      '。',
      '／',
      '[',
      ']',
      '-',
    ];
    const linkText = fc
      .string({ unit: fc.constantFrom(...tokens), maxLength: 8 })
      .map((rest) => `https://${rest}`);
    fc.assert(
      fc.property(linkText, (text) => {
        const link = parseLink(text);
        fc.pre(link !== null);
        expect(new URL(link.url).hostname).toBe(link.host);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
