import type { EventPayload } from '../codePayload';
import { getTextValue, readComponent } from './contentLines';

const SECONDS_PER_DAY = 86_400;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_TIME_LENGTH = 'YYYY-MM-DDThh:mm:ss'.length;

const DATE_TIME = /^(\d{4})-?(\d{2})-?(\d{2})(?:T(\d{2}):?(\d{2}):?(\d{2})?(Z)?)?$/;
const DURATION =
  /^\+?P(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,5})H)?(?:(\d{1,6})M)?(?:(\d{1,7})S)?)?$/;

/** In the order of the groups of `DURATION`. */
const DURATION_UNIT_SECONDS = [7 * SECONDS_PER_DAY, SECONDS_PER_DAY, 3600, 60, 1];

/** Reads an ISO date or time as UTC, so that the phone's time zone never affects arithmetic. */
function parseAsUtc(isoText: string): Date {
  return new Date(isoText.length === DATE_TIME_LENGTH ? `${isoText}Z` : isoText);
}

/** Adds `seconds` to an ISO date or time, and keeps its form. */
function addSeconds(isoText: string, seconds: number): string {
  const sum = new Date(parseAsUtc(isoText).getTime() + seconds * 1000).toISOString();
  const suffix = isoText.endsWith('Z') ? 'Z' : '';
  return sum.slice(0, Math.min(isoText.length, DATE_TIME_LENGTH)) + suffix;
}

/** Converts an iCalendar date or time to ISO 8601. Returns null if it is not on the calendar. */
function parseDateTime(value: string | null): string | null {
  const match = DATE_TIME.exec(value?.toUpperCase() ?? '');
  if (match === null) return null;
  const [, year, month, day, hour, minute, second = '00', utcSuffix = ''] = match;
  const time = hour === undefined ? '' : `T${hour}:${minute}:${second}${utcSuffix}`;
  const isoText = `${year}-${month}-${day}${time}`;
  const isValid =
    !Number.isNaN(parseAsUtc(isoText).getTime()) && addSeconds(isoText, 0) === isoText;
  return isValid ? isoText : null;
}

function addDuration(startsAt: string | null, duration: string | null): string | null {
  const match = DURATION.exec(duration?.toUpperCase() ?? '');
  if (startsAt === null || match === null) return null;
  const seconds = DURATION_UNIT_SECONDS.reduce(
    (sum, unitSeconds, index) => sum + unitSeconds * Number(match[index + 1] ?? 0),
    0,
  );
  return addSeconds(startsAt, seconds);
}

/** Converts the exclusive end date of an all-day event to the event's last day. */
function getLastDay(startDate: string, endDate: string): string {
  return endDate > startDate ? addSeconds(endDate, -SECONDS_PER_DAY) : startDate;
}

/** Parses the first VEVENT of `text`. Returns null if it has neither a title nor a start. */
export function parseEvent(text: string): EventPayload | null {
  const lines = readComponent(text, 'VEVENT');
  const title = getTextValue(lines, 'SUMMARY');
  const startsAt = parseDateTime(getTextValue(lines, 'DTSTART'));
  if (title === null && startsAt === null) return null;

  const isAllDay = startsAt?.length === DATE_LENGTH;
  const end =
    parseDateTime(getTextValue(lines, 'DTEND')) ??
    addDuration(startsAt, getTextValue(lines, 'DURATION'));
  const startParameters = lines.find((line) => line.name === 'DTSTART')?.parameters ?? '';
  return {
    payloadType: 'other',
    subtype: 'event',
    title,
    startsAt,
    endsAt: isAllDay && end?.length === DATE_LENGTH ? getLastDay(startsAt, end) : end,
    isAllDay,
    timeZone: /;TZID="?([^";]+)/i.exec(startParameters)?.[1] ?? null,
    location: getTextValue(lines, 'LOCATION'),
    description: getTextValue(lines, 'DESCRIPTION'),
  };
}
