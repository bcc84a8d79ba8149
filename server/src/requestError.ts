import type { ErrorCode } from '@siskin/contract';

/** A failure that is reported to the client. `message` never contains request content. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}
