import { SERVER_DEADLINE_MS } from '@siskin/contract';
import type { Context, MiddlewareHandler } from 'hono';

import { RequestError } from '../requestError';

declare module 'hono' {
  interface ContextVariableMap {
    cancellation: AbortController;
  }
}

/** Answers 504 at the deadline, without waiting for the handler to stop. */
export const enforceDeadline: MiddlewareHandler = async (context, next) => {
  const cancellation = new AbortController();
  context.set('cancellation', cancellation);

  let timer: NodeJS.Timeout | undefined;
  const expiry = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      const message = `The request was not completed within ${SERVER_DEADLINE_MS} ms.`;
      const error = new RequestError('deadline_exceeded', message);
      reject(error);
      cancellation.abort(error);
    }, SERVER_DEADLINE_MS);
  });
  try {
    await Promise.race([expiry, next()]);
  } finally {
    clearTimeout(timer);
  }
};

/** Returns a signal that aborts when the deadline passes or the client disconnects. */
export function getCancellationSignal(context: Context): AbortSignal {
  const cancellation = context.get('cancellation');
  const clientSignal = context.req.raw.signal;
  if (clientSignal.aborted) cancellation.abort();
  clientSignal.addEventListener('abort', () => cancellation.abort());
  return cancellation.signal;
}
