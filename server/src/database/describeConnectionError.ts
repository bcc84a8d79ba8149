const UNREACHABLE_ADVICE =
  'PostgreSQL is not reachable. Start it, or correct the host and port in DATABASE_URL.';
const LOST_ADVICE = 'The connection to PostgreSQL was lost. Check that it is running, then retry.';
const CREDENTIALS_ADVICE =
  'PostgreSQL refused the login. Correct the user name and password in DATABASE_URL.';

/** Keyed by Node.js system error code or by SQLSTATE. */
const ADVICE_BY_CODE: Record<string, string> = {
  ECONNREFUSED: UNREACHABLE_ADVICE,
  ENOTFOUND: UNREACHABLE_ADVICE,
  EAI_AGAIN: UNREACHABLE_ADVICE,
  EHOSTUNREACH: UNREACHABLE_ADVICE,
  ENETUNREACH: UNREACHABLE_ADVICE,
  ETIMEDOUT: UNREACHABLE_ADVICE,
  ECONNRESET: LOST_ADVICE,
  '57P01': LOST_ADVICE,
  '57P03': 'PostgreSQL is starting or stopping. Retry in a moment.',
  '28000': CREDENTIALS_ADVICE,
  '28P01': CREDENTIALS_ADVICE,
  '3D000': 'The database in DATABASE_URL does not exist. Create it with `npm run db:migrate`.',
  '42P01': 'The database lacks a table. Run `npm run db:migrate`.',
  '42501':
    'The role in DATABASE_URL lacks a privilege. Grant it CREATEDB, or make it the owner of the database.',
  '53300': 'PostgreSQL has no free connection. Close other clients, or raise max_connections.',
};

/** For the errors of `pg` that have no code. */
const ADVICE_BY_MESSAGE: [RegExp, string][] = [
  [/connection timeout|timeout exceeded when trying to connect/, UNREACHABLE_ADVICE],
  [/^Connection terminated|not queryable/, LOST_ADVICE],
  [/^SASL: /, CREDENTIALS_ADVICE],
];

/**
 * Returns one line that says how to fix a failure to reach or use PostgreSQL. Any other error is
 * described by its own message. The result never contains the password.
 */
export function describeConnectionError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const advice =
    ADVICE_BY_CODE['code' in error ? String(error.code) : ''] ??
    ADVICE_BY_MESSAGE.find(([pattern]) => pattern.test(error.message))?.[1];
  if (advice === undefined) return error.message;
  return error.message === '' ? advice : `${advice} (${error.message})`;
}
