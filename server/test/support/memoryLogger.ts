import { type Logger, pino } from 'pino';

export function createMemoryLogger(): { logger: Logger; lines: string[] } {
  const lines: string[] = [];
  return { logger: pino({}, { write: (line) => void lines.push(line) }), lines };
}
