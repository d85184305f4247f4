import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { compress } from 'hono/compress';

import { ApiError, createErrorHandler } from './http/errors.js';
import { createRouter, type AppDependencies, type Router } from './http/router.js';
import { MAX_FILE_MEGABYTES } from './modules/attachments/schemas.js';
import { authRouter } from './modules/auth/routes.js';
import { healthRouter } from './modules/health/routes.js';
import { offlineRouter } from './modules/offline/routes.js';
import { moduleRouters } from './modules/registry.js';
import { syncRouter } from './modules/sync/routes.js';

const MAX_BODY_MEGABYTES = 10;
const UPLOAD_PATH = '/attachments';
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function createBodyLimit(megabytes: number, overheadBytes = 0): MiddlewareHandler {
  return bodyLimit({
    maxSize: megabytes * 1024 * 1024 + overheadBytes,
    onError: () => {
      throw new ApiError(413, 'bodyTooLarge', `The request is larger than ${megabytes} MB.`);
    },
  });
}

/** Returns every route, without the dependencies that the handlers need. */
export function createApiRouter(): Router {
  const api = createRouter();
  api.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const router of [healthRouter, authRouter, syncRouter, offlineRouter, ...moduleRouters]) {
    api.route('/', router);
  }
  return api;
}

export function createApp({ database, logger, mediaDirectory }: AppDependencies): Router {
  const app = createRouter();
  app.use(async (context, next) => {
    context.set('database', database);
    context.set('logger', logger);
    context.set('mediaDirectory', mediaDirectory);
    // Responses are per user and devices are shared, so no HTTP cache may keep one.
    context.header('Cache-Control', 'no-store');
    await next();
  });
  app.use(compress());
  app.use(except(UPLOAD_PATH, createBodyLimit(MAX_BODY_MEGABYTES)));
  app.use(UPLOAD_PATH, createBodyLimit(MAX_FILE_MEGABYTES, MULTIPART_OVERHEAD_BYTES));
  app.route('/', createApiRouter());
  app.notFound((context) =>
    context.json({ code: 'notFound', message: 'The server has no such address.' }, 404),
  );
  app.onError(createErrorHandler(logger));
  return app;
}
