import { SERVER_DEADLINE_MS } from '@siskin/contract';
import type { Context } from 'hono';

import { RequestError } from '../requestError';

/**
 * Runs `operation` with a signal that aborts when the client disconnects or the deadline passes.
 * Rejects at that moment, without waiting for `operation` to stop.
 */
export async function runWithDeadline<Result>(
  context: Context,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const clientSignal = context.req.raw.signal;
  clientSignal.throwIfAborted();

  const controller = new AbortController();
  const { signal } = controller;
  const abortion = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
  const forwardAbort = (): void => controller.abort();
  clientSignal.addEventListener('abort', forwardAbort);
  const timer = setTimeout(() => {
    const message = `The request was not completed within ${SERVER_DEADLINE_MS} ms.`;
    controller.abort(new RequestError('deadline_exceeded', message));
  }, SERVER_DEADLINE_MS);

  try {
    return await Promise.race([abortion, operation(signal)]);
  } finally {
    clearTimeout(timer);
    clientSignal.removeEventListener('abort', forwardAbort);
  }
}
