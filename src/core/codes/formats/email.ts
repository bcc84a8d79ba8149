import type { EmailPayload } from '../codePayload';
import { getFieldValue, listFieldValues, splitFields } from './keyValueFields';
import { listDistinctValues } from './textValues';
import { decodePercent, getQueryParameter, splitOnce } from './uri';

/** Excludes the characters that would add a header or a recipient to a `mailto:` link. */
const EMAIL_ADDRESS = /^[^\s@:;,<>?&%/\\]+@[^\s@:;,<>?&%/\\.]+(?:\.[^\s@:;,<>?&%/\\.]+)+$/;

function createEmailPayload(
  recipientLists: readonly string[],
  subject: string | null,
  body: string | null,
): EmailPayload | null {
  const emails = listDistinctValues(recipientLists.flatMap((list) => list.split(/[,;]/)));
  const isEmpty = emails.length === 0 && subject === null && body === null;
  if (isEmpty || !emails.every((email) => EMAIL_ADDRESS.test(email))) return null;
  return { payloadType: 'other', subtype: 'email', emails, subject, body };
}

/** Parses the part of a code after `mailto:`. */
export function parseMailto(body: string): EmailPayload | null {
  const [recipients, query] = splitOnce(body, '?');
  return createEmailPayload(
    [decodePercent(recipients), getQueryParameter(query, 'to') ?? ''],
    getQueryParameter(query, 'subject'),
    getQueryParameter(query, 'body'),
  );
}

/** Parses the part of a code after `MATMSG:`. */
export function parseMatMsg(body: string): EmailPayload | null {
  const fields = splitFields(body);
  return createEmailPayload(
    listFieldValues(fields, 'TO'),
    getFieldValue(fields, 'SUB'),
    getFieldValue(fields, 'BODY'),
  );
}

/** Parses the part of a code after `SMTP:`, which is `address:subject:body`. */
export function parseSmtp(body: string): EmailPayload | null {
  const [recipient, message] = splitOnce(body, ':');
  const [subject, messageBody] = splitOnce(message, ':');
  return createEmailPayload([recipient], subject || null, messageBody || null);
}

export function parseEmailAddress(text: string): EmailPayload | null {
  return EMAIL_ADDRESS.test(text) ? createEmailPayload([text], null, null) : null;
}
