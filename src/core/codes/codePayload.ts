import { z } from 'zod';

export interface ScannedCode {
  /** A name of expo-camera's `BarcodeType`, or `manual` for a barcode that the user typed. */
  symbology: string;
  raw: string;
}

export const MANUAL_SYMBOLOGY = 'manual';

/**
 * `insecure`: the scheme is http. `userinfo`: a user name precedes the host. `idn`: the host has
 * non-ASCII letters, which can imitate other letters. `ip`: the host is an IP address.
 */
export type LinkWarning = 'insecure' | 'userinfo' | 'idn' | 'ip';

export interface Link {
  /** An absolute http or https URL whose host is exactly `host`. It can contain a password. */
  url: string;
  /** Lower-case ASCII without the port: a Punycode domain, dotted IPv4 or bracketed IPv6. */
  host: string;
  warnings: LinkWarning[];
}

export interface UrlPayload extends Link {
  payloadType: 'url';
}

export const wifiPayloadSchema = z.object({
  payloadType: z.literal('wifi'),
  ssid: z.string().min(1),
  security: z.enum(['WPA', 'WEP', 'nopass']),
  password: z.string().nullable(),
  hidden: z.boolean(),
  isWpa3: z.boolean(),
  /** An 802.1X network, which a password alone cannot join. */
  isEnterprise: z.boolean(),
  identity: z.string().nullable(),
});
export type WifiPayload = z.infer<typeof wifiPayloadSchema>;
export type WifiSecurity = WifiPayload['security'];

/** The `Link` fields are present only for a GS1 Digital Link. */
export interface ProductPayload extends Partial<Link> {
  payloadType: 'product';
  /** GTIN-14. */
  gtin: string;
  subtype: 'isbn' | 'issn' | null;
  /** The 2-digit or 5-digit supplement beside the barcode. */
  addOn: string | null;
  /** The number is assigned inside one shop or company, so a catalogue match can be wrong. */
  isRestrictedCirculation: boolean;
}

export interface TextPayload {
  payloadType: 'text';
  /** The unredacted content. */
  text: string;
  isOpenable: false;
}

export interface ContactPayload {
  payloadType: 'contact';
  name: string | null;
  organisation: string | null;
  jobTitle: string | null;
  phones: string[];
  emails: string[];
  /** One line for each postal address. */
  addresses: string[];
  /** As written in the code. Pass one to `parseLink` before opening it. */
  urls: string[];
  note: string | null;
}

export interface EmailPayload {
  payloadType: 'other';
  subtype: 'email';
  emails: string[];
  subject: string | null;
  body: string | null;
}

export interface PhonePayload {
  payloadType: 'other';
  subtype: 'phone';
  phones: string[];
}

export interface SmsPayload {
  payloadType: 'other';
  subtype: 'sms';
  phones: string[];
  body: string | null;
}

export interface GeoPayload {
  payloadType: 'other';
  subtype: 'geo';
  /** Both coordinates are 0 in a code that locates by `query` alone. */
  latitude: number;
  longitude: number;
  query: string | null;
}

export interface EventPayload {
  payloadType: 'other';
  subtype: 'event';
  title: string | null;
  /** ISO 8601: `2027-06-12`, `2027-04-03T09:00:00Z`, or without `Z` for a wall-clock time. */
  startsAt: string | null;
  /** In the form of `startsAt`. For an all-day event, the last day of the event (inclusive). */
  endsAt: string | null;
  isAllDay: boolean;
  /** The zone of a wall-clock time, as named in the code. */
  timeZone: string | null;
  location: string | null;
  description: string | null;
}

export interface OtpPayload {
  payloadType: 'other';
  subtype: 'otp';
  /** Null in a redacted code. */
  secret: string | null;
  issuer: string | null;
  account: string | null;
  /** An export of several accounts from an authenticator app; `secret` is the encoded export. */
  isMigration: boolean;
}

export interface PasskeyPayload {
  payloadType: 'other';
  subtype: 'passkey';
  /** Null in a redacted code. */
  secret: string | null;
}

export type OtherPayload =
  | EmailPayload
  | PhonePayload
  | SmsPayload
  | GeoPayload
  | EventPayload
  | OtpPayload
  | PasskeyPayload;

export type CodePayload =
  UrlPayload | WifiPayload | ProductPayload | TextPayload | ContactPayload | OtherPayload;
