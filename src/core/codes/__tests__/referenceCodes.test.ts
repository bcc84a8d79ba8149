import { getCodeKind } from '../codeKind';
import { getCodeTitle } from '../codeTitle';
import { parseCodePayload } from '../parseCodePayload';
import { redactCode } from '../redactCode';
import referenceCodes from './codePayloads.json';

const codesWithSecret = referenceCodes.flatMap(({ expected, ...code }) => {
  const secret = expected.password ?? expected.secret;
  return secret ? [{ ...code, secret }] : [];
});

describe('reference codes', () => {
  it.each(referenceCodes)('parses $id', ({ symbology, raw, expected }) => {
    expect(parseCodePayload({ symbology, raw })).toMatchObject(expected);
  });

  it.each(referenceCodes)('keeps the public fields of $id after redaction', (code) => {
    const original = parseCodePayload(code);
    const redacted = parseCodePayload({ ...code, raw: redactCode(code).raw });

    const secretFields = { password: null, secret: null, text: null };
    expect(getCodeKind(redacted)).toBe(getCodeKind(original));
    expect({ ...redacted, ...secretFields }).toEqual({ ...original, ...secretFields });
  });

  it.each(codesWithSecret)('removes the secret of $id', ({ secret, ...code }) => {
    const { raw, hasSecret } = redactCode(code);

    expect(hasSecret).toBe(true);
    expect(raw + getCodeTitle(code)).not.toContain(secret);
  });
});
