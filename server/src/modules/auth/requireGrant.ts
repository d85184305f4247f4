import type { Context, MiddlewareHandler } from 'hono';

import { ApiError } from '../../http/errors.js';
import type { AppEnvironment } from '../../http/router.js';
import { assertGrant, type GrantRequirement } from './grants.js';
import { getSessionUser } from './sessionUser.js';

interface RouteAuthorization {
  security: { bearerAuth: string[] }[];
  middleware: MiddlewareHandler<AppEnvironment>;
}

async function authenticateRequest(context: Context<AppEnvironment>): Promise<void> {
  const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
  context.set('user', await getSessionUser(context.get('database'), token));
}

/** Like `requireGrant(null)`, but also admits a user who must change their password. */
export function requireToken(): RouteAuthorization {
  return {
    security: [{ bearerAuth: [] }],
    middleware: async (context, next) => {
      await authenticateRequest(context);
      await next();
    },
  };
}

/** Returns the route options that require a bearer token and `grant`, and that set `user`. */
export function requireGrant(grant: GrantRequirement): RouteAuthorization {
  return {
    security: [{ bearerAuth: [] }],
    middleware: async (context, next) => {
      await authenticateRequest(context);
      const user = context.get('user');
      if (user.mustChangePassword) {
        throw new ApiError(403, 'passwordChangeRequired', 'Choose a new password to continue.');
      }
      assertGrant(user, grant);
      await next();
    },
  };
}
