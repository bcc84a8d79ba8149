import { parseISO } from 'date-fns/parseISO';

import type { ContactPayload, EventPayload, OtherPayload } from '@/core/codes/codePayload';
import { parseLink } from '@/core/codes/parseLink';
import type { code as codeStrings } from '@/i18n/en/code';
import type { Formatters } from '@/i18n/useFormatters';
import type { LinkOpener } from '@/services/device/linkOpener';

export interface CodeField {
  name: keyof typeof codeStrings.fields;
  value: string;
  open?: (linkOpener: LinkOpener) => Promise<void>;
}

function listField(
  name: CodeField['name'],
  value: string | null,
  open?: CodeField['open'],
): CodeField[] {
  return value ? [{ name, value, open }] : [];
}

/** Drops * and #, with which a code could make the dialler change the phone's settings. */
function toDialString(phone: string): string {
  return phone.replace(/;.*/, '').replace(/[^\d+,]/g, '');
}

function listPhoneFields(phones: string[]): CodeField[] {
  return phones.flatMap((phone) =>
    listField('phone', phone, (opener) => opener.openUrl(`tel:${toDialString(phone)}`)),
  );
}

function createMailtoUrl(
  email: string,
  subject: string | null = null,
  body: string | null = null,
): string {
  const query = Object.entries({ subject, body })
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}${query ? `?${query}` : ''}`;
}

/** A website opens from a contact only if it needs no warning. */
function listWebsiteField(url: string): CodeField[] {
  const link = parseLink(url);
  if (link === null || link.warnings.length > 0) return listField('website', url);
  return listField('website', url, (opener) => opener.openUrl(link.url));
}

function listContactFields(contact: ContactPayload): CodeField[] {
  return [
    ...listField('organisation', contact.organisation),
    ...listField('jobTitle', contact.jobTitle),
    ...listPhoneFields(contact.phones),
    ...contact.emails.flatMap((email) =>
      listField('email', email, (opener) => opener.openUrl(createMailtoUrl(email))),
    ),
    ...contact.addresses.flatMap((address) => listField('address', address)),
    ...contact.urls.flatMap(listWebsiteField),
    ...listField('note', contact.note),
  ];
}

function listEventFields(event: EventPayload, { formatDate, formatTime }: Formatters): CodeField[] {
  function formatDateTime(isoText: string | null): string | null {
    if (isoText === null) return null;
    // Unlike `new Date`, this reads a date without a time in the device's zone.
    const date = parseISO(isoText);
    return event.isAllDay ? formatDate(date) : `${formatDate(date)}, ${formatTime(date)}`;
  }
  return [
    ...listField('starts', formatDateTime(event.startsAt)),
    ...listField('ends', event.endsAt === event.startsAt ? null : formatDateTime(event.endsAt)),
    ...listField('timeZone', event.timeZone),
    ...listField('place', event.location),
    ...listField('details', event.description),
  ];
}

/** Lists the fields that can be shown in the open. Secrets are not among them. */
export function listCodeFields(
  payload: ContactPayload | OtherPayload,
  formatters: Formatters,
): CodeField[] {
  if (payload.payloadType === 'contact') return listContactFields(payload);
  switch (payload.subtype) {
    case 'email':
      return [
        ...payload.emails.flatMap((email) =>
          listField('recipient', email, (opener) =>
            opener.openUrl(createMailtoUrl(email, payload.subject, payload.body)),
          ),
        ),
        ...listField('subject', payload.subject),
        ...listField('message', payload.body),
      ];
    case 'phone':
      return listPhoneFields(payload.phones);
    case 'sms':
      return [
        ...payload.phones.flatMap((phone) =>
          listField('recipient', phone, (opener) =>
            opener.openMessageDraft(toDialString(phone), payload.body ?? ''),
          ),
        ),
        ...listField('message', payload.body),
      ];
    case 'geo': {
      const hasPosition = payload.latitude !== 0 || payload.longitude !== 0 || !payload.query;
      const position = hasPosition ? `${payload.latitude}, ${payload.longitude}` : null;
      return [
        ...listField('place', payload.query),
        ...listField('coordinates', position, (opener) => opener.openMap(payload)),
      ];
    }
    case 'event':
      return listEventFields(payload, formatters);
    case 'otp':
      return [...listField('issuer', payload.issuer), ...listField('account', payload.account)];
    case 'passkey':
      return [];
  }
}
