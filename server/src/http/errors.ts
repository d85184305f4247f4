import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';

import { unwrapQueryError } from '../database/queries.js';

/** An error that is sent as `{ code, message }`. The app shows `message` to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof ApiError) {
      return context.json(
        { code: error.code, message: error.message },
        error.status,
        error.headers,
      );
    }
    if (error instanceof HTTPException && error.status < 500) {
      return context.json({ code: 'invalidRequest', message: error.message }, error.status);
    }
    const { method, path } = context.req;
    const requestId = context.get('requestId');
    logger.error({ err: unwrapQueryError(error), requestId, method, path }, 'Request failed');
    return context.json(
      { code: 'internalError', message: 'The server had a problem. Try again.' },
      500,
    );
  };
}
