import { type Logger, pino } from 'pino';

const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 200;

/** Writes JSON lines to standard output in batches, which are also flushed when the process exits. */
export function createLogger(level: string): Logger {
  const destination = pino.destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
  return pino({ level }, destination);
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
