import type { ContactPayload } from '../codePayload';
import { getTextValue, listStructuredValues, listTextValues, readComponent } from './contentLines';
import {
  getEscapedFieldValue,
  getFieldValue,
  listFieldValues,
  splitFields,
  unescapeFieldValue,
} from './keyValueFields';
import { joinParts, listDistinctValues } from './textValues';

type ContactFields = Omit<ContactPayload, 'payloadType'>;

/** Returns null if every field is empty. */
function createContactPayload(fields: ContactFields): ContactPayload | null {
  const contact: ContactFields = {
    ...fields,
    phones: listDistinctValues(fields.phones.map((phone) => phone.replace(/^tel:/i, ''))),
    emails: listDistinctValues(fields.emails.map((email) => email.replace(/^mailto:/i, ''))),
    addresses: listDistinctValues(fields.addresses),
    urls: listDistinctValues(fields.urls),
  };
  const hasContent = Object.values(contact).some((value) => value !== null && value.length > 0);
  return hasContent ? { payloadType: 'contact', ...contact } : null;
}

function formatAddress(components: readonly string[]): string {
  const addressLines = components.flatMap((component) => component.split('\n'));
  return joinParts(addressLines, ', ') ?? '';
}

export function parseVCard(text: string): ContactPayload | null {
  const lines = readComponent(text, 'VCARD');
  const [family, given, middle, prefix, suffix] = listStructuredValues(lines, 'N')[0] ?? [];
  return createContactPayload({
    name: getTextValue(lines, 'FN') ?? joinParts([prefix, given, middle, family, suffix], ' '),
    organisation: joinParts(listStructuredValues(lines, 'ORG')[0] ?? [], ', '),
    jobTitle: getTextValue(lines, 'TITLE'),
    phones: listTextValues(lines, 'TEL'),
    emails: listTextValues(lines, 'EMAIL'),
    addresses: listStructuredValues(lines, 'ADR').map(formatAddress),
    urls: listTextValues(lines, 'URL'),
    note: getTextValue(lines, 'NOTE'),
  });
}

/** Reorders `family,given`. A name whose comma is escaped is kept as written. */
function formatMeCardName(escapedName: string): string | null {
  const [, family = escapedName, given = ''] = /^((?:\\.|[^\\,])*),(.*)$/.exec(escapedName) ?? [];
  return joinParts([given, family].map(unescapeFieldValue), ' ');
}

/** Parses the part of a code after `MECARD:`. */
export function parseMeCard(body: string): ContactPayload | null {
  const fields = splitFields(body);
  return createContactPayload({
    name: formatMeCardName(getEscapedFieldValue(fields, 'N')),
    organisation: getFieldValue(fields, 'ORG'),
    jobTitle: getFieldValue(fields, 'TITLE'),
    phones: [...listFieldValues(fields, 'TEL'), ...listFieldValues(fields, 'TEL-AV')],
    emails: listFieldValues(fields, 'EMAIL'),
    addresses: listFieldValues(fields, 'ADR').map((address) => formatAddress(address.split(','))),
    urls: listFieldValues(fields, 'URL'),
    note: getFieldValue(fields, 'NOTE') ?? getFieldValue(fields, 'MEMO'),
  });
}
