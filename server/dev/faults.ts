import type { Socket } from 'node:net';

import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';

import { ApiError } from '../src/http/errors.js';

const CAPTIVE_PORTAL_PAGE =
  '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to Guest Wi-Fi</h1>';

export const faultSettingsSchema = z.object({
  fault: z
    .enum([
      'unreachable',
      'noResponse',
      'dropResponse',
      'serverError',
      'expiredToken',
      'captivePortal',
    ])
    .nullable(),
  /** Limits the fault to the paths that start with this text. */
  pathPrefix: z.string().nullable().default(null),
  /** The number of requests left to fail; `null` for all of them. */
  count: z.int().positive().nullable().default(null),
});
type FaultSettings = z.infer<typeof faultSettingsSchema>;

/** Returns the fault for a request to `path`, and counts the request against `settings.count`. */
function consumeFault(settings: FaultSettings, path: string): FaultSettings['fault'] {
  const { fault, pathPrefix, count } = settings;
  if (!path.startsWith(pathPrefix ?? '')) return null;
  if (fault === 'expiredToken' && ['/health', '/auth/login'].includes(path)) return null;

  if (count === 1) Object.assign(settings, { fault: null, pathPrefix: null, count: null });
  else if (count !== null) settings.count = count - 1;
  return fault;
}

/**
 * Sends invalid headers first. A browser silently repeats a request that received no bytes, and
 * takes a truncated status line for a 200.
 */
function dropConnection(socket: Socket): void {
  socket.write('HTTP/1.1 200 OK\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\n');
  socket.destroy();
}

export function createFaultInjector(
  settings: FaultSettings,
): MiddlewareHandler<{ Bindings: HttpBindings }> {
  return async (context, next) => {
    const { socket } = context.env.incoming;
    const { path } = context.req;
    switch (consumeFault(settings, path)) {
      case null:
        await next();
        // Signing in again replaces the expired token.
        if (settings.fault === 'expiredToken' && path === '/auth/login' && context.res.ok) {
          settings.fault = null;
        }
        return;
      case 'unreachable':
        dropConnection(socket);
        return context.body(null);
      case 'noResponse':
        await new Promise((resolve) => socket.once('close', resolve));
        return context.body(null);
      case 'dropResponse':
        await next();
        dropConnection(socket);
        return;
      case 'serverError':
        throw new ApiError(500, 'internalError', 'The server had a problem. Try again.');
      case 'expiredToken':
        throw new ApiError(401, 'unauthorized', 'Your session has expired. Sign in again.');
      case 'captivePortal':
        return context.html(CAPTIVE_PORTAL_PAGE);
    }
  };
}
