import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { requestId } from 'hono/request-id';
import { secureHeaders } from 'hono/secure-headers';

import type { Config } from './config.js';
import type { DatabasePool } from './database/client.js';
import { getClientAddress } from './http/clientAddress.js';
import { ApiError, createErrorHandler } from './http/errors.js';
import { logRequest } from './http/logging.js';
import { createRouter, type AppDependencies, type Router } from './http/router.js';
import { MAX_FILE_MEGABYTES } from './modules/attachments/schemas.js';
import { LoginLimiter } from './modules/auth/LoginLimiter.js';
import { authRouter } from './modules/auth/routes.js';
import { healthRouter } from './modules/health/routes.js';
import { offlineRouter } from './modules/offline/routes.js';
import { moduleRouters } from './modules/registry.js';
import { syncRouter } from './modules/sync/routes.js';

const UNIT_BYTES = { KB: 1024, MB: 1024 * 1024 };
const MAX_BODY_MEGABYTES = 10;
/** A login body is parsed before the caller is known. */
const MAX_AUTH_BODY_KILOBYTES = 16;
const MIN_BODY_LIMIT_BYTES = MAX_AUTH_BODY_KILOBYTES * UNIT_BYTES.KB;
const EXPOSED_HEADERS = ['Content-Disposition', 'ETag', 'Retry-After', 'X-Request-Id'];
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function createBodyLimit(
  size: number,
  unit: keyof typeof UNIT_BYTES,
  overheadBytes = 0,
): MiddlewareHandler {
  return bodyLimit({
    maxSize: size * UNIT_BYTES[unit] + overheadBytes,
    onError: () => {
      throw new ApiError(413, 'bodyTooLarge', `The request is larger than ${size} ${unit}.`);
    },
  });
}

const limitAuthBody = createBodyLimit(MAX_AUTH_BODY_KILOBYTES, 'KB');
const limitUploadBody = createBodyLimit(MAX_FILE_MEGABYTES, 'MB', MULTIPART_OVERHEAD_BYTES);
const limitOtherBody = createBodyLimit(MAX_BODY_MEGABYTES, 'MB');

const limitBody: MiddlewareHandler = (context, next) => {
  const { method, path } = context.req;
  // Looking for a body builds a whole `Request`, which a read or a small body does not need. Node
  // refuses a request that has both a Content-Length and a Transfer-Encoding.
  const isSmallBody = Number(context.req.header('Content-Length')) <= MIN_BODY_LIMIT_BYTES;
  if (method === 'GET' || isSmallBody) return next();
  if (path.startsWith('/auth/')) return limitAuthBody(context, next);
  return path === '/attachments' ? limitUploadBody(context, next) : limitOtherBody(context, next);
};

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

export function createApp(
  { database, logger, mediaDirectory }: AppDependencies & { database: DatabasePool },
  { corsOrigins = [], trustedProxyCount = 0 }: Partial<Config> = {},
): Router {
  const loginLimiter = new LoginLimiter(database.$client);
  const app = createRouter();
  app.use(requestId());
  app.use(async (context, next) => {
    context.set('database', database);
    context.set('logger', logger.child({ requestId: context.get('requestId') }));
    context.set('mediaDirectory', mediaDirectory);
    context.set('loginLimiter', loginLimiter);
    context.set('clientAddress', getClientAddress(context, trustedProxyCount));
    // Responses are per user and devices are shared, so no HTTP cache may keep one.
    context.header('Cache-Control', 'no-store');
    await next();
  });
  app.use(logRequest);
  app.use(
    secureHeaders({
      contentSecurityPolicy: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
      xFrameOptions: 'DENY',
      // These concern HTML pages or retired browsers, and would add 200 bytes to every probe.
      crossOriginOpenerPolicy: false,
      originAgentCluster: false,
      referrerPolicy: false,
      xDnsPrefetchControl: false,
      xDownloadOptions: false,
      xPermittedCrossDomainPolicies: false,
      xXssProtection: false,
    }),
  );
  if (corsOrigins.length > 0)
    app.use(cors({ origin: corsOrigins, exposeHeaders: EXPOSED_HEADERS }));
  app.use(limitBody);
  app.route('/', createApiRouter());
  app.notFound((context) =>
    context.json({ code: 'notFound', message: 'The server has no such address.' }, 404),
  );
  app.onError(createErrorHandler(logger));
  return app;
}
