import { RowError } from '../import/importReport';

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d{2}-\d{2})(?:[T ](\d{2}:\d{2}(?::\d{2}(?:\.\d+)?)?) ?(Z|[+-]\d{2}:?\d{2})?)?$/i;

export interface SalePeriod {
  startsAt: Date;
  endsAt: Date;
}

function parseTimestamp(text: string, defaultTime: string): Date | null {
  const match = TIMESTAMP_PATTERN.exec(text.trim());
  if (match === null) return null;
  const [, date = '', time = defaultTime, zone = 'Z'] = match;
  const timestamp = new Date(`${date}T${time}${zone}`);
  // `Date` turns 30 February into 2 March.
  const isCalendarDate = new Date(date).getUTCDate() === Number(date.slice(-2));
  return isCalendarDate && timestamp.getUTCFullYear() > 0 ? timestamp : null;
}

/** Parses an ISO 8601 interval, `start/end`. No zone means UTC, and no time means the whole day. */
export function parseSalePeriod(text: string): SalePeriod {
  const [startText = '', endText = '', ...extraParts] = text.split('/');
  const startsAt = parseTimestamp(startText, '00:00');
  const endsAt = parseTimestamp(endText, '23:59:59.999');
  if (startsAt === null || endsAt === null || extraParts.length > 0) {
    throw new RowError('the sale dates are not an ISO 8601 start/end', text);
  }
  return { startsAt, endsAt };
}
