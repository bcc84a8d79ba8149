import { type Logger, pino } from 'pino';

/** Creates a logger that writes JSON lines to standard output without blocking the event loop. */
export function createLogger(level: string): Logger {
  return pino({ level }, pino.destination({ sync: false }));
}

export interface RedactedError {
  type: string;
  code?: string;
  stackFrames: string[];
}

/**
 * Describes an error that was thrown while a request was handled. The message and other
 * properties are omitted, because PostgreSQL and the engines quote their input in them.
 */
export function redactError(error: unknown): RedactedError {
  const { name = 'Error', message = '', stack = '', code } = Object(error) as NodeJS.ErrnoException;
  const stackFrames = stack
    .slice(stack.indexOf(message) + message.length)
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
  return { type: name, code, stackFrames };
}
