import type { MiddlewareHandler } from 'hono';

import { ApiError } from '../../http/errors.js';
import type { AppEnvironment } from '../../http/router.js';
import { FORBIDDEN_MESSAGE, hasGrant, type GrantRequirement } from './grants.js';
import { getSessionUser } from './sessionUser.js';

interface RouteAuthorization {
  security: { bearerAuth: string[] }[];
  middleware: MiddlewareHandler<AppEnvironment>;
}

/** Returns the route options that require a bearer token and `grant`, and that set `user`. */
export function requireGrant(grant: GrantRequirement): RouteAuthorization {
  return {
    security: [{ bearerAuth: [] }],
    middleware: async (context, next) => {
      const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
      if (!token) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
      const user = await getSessionUser(context.var.database, token);
      if (!hasGrant(user, grant)) throw new ApiError(403, 'forbidden', FORBIDDEN_MESSAGE);
      context.set('user', user);
      await next();
    },
  };
}
