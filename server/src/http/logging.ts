import type { MiddlewareHandler } from 'hono';
import { pino, type DestinationStream, type Logger } from 'pino';

import type { SessionUser } from '../modules/auth/sessionUser.js';
import type { AppEnvironment } from './router.js';

/** PostgreSQL quotes the failing row or value in these fields, and a row can hold a password hash. */
const REDACTED_PATHS = ['err.detail', 'err.where'];

/** Returns a logger that writes JSON lines to `destination`, by default standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      redact: REDACTED_PATHS,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    destination,
  );
}

/** Logs each request without its headers, query and body, which can hold secrets and users' text. */
export const logRequest: MiddlewareHandler<AppEnvironment> = async (context, next) => {
  const startTime = performance.now();
  await next();

  const { method, path } = context.req;
  const { status, ok } = context.res;
  const { logger, clientAddress, user } = context.var;
  const username = (user as SessionUser | undefined)?.username;
  const durationMs = Math.round(performance.now() - startTime);
  // Every device probes /health every few seconds.
  const level = path === '/health' && ok ? 'debug' : 'info';
  logger[level]({ method, path, status, durationMs, clientAddress, username }, 'Request');
};
