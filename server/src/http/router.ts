import { OpenAPIHono } from '@hono/zod-openapi';
import type { Logger } from 'pino';

import type { Database } from '../database/client.js';
import type { LoginLimiter } from '../modules/auth/LoginLimiter.js';
import type { SessionUser } from '../modules/auth/sessionUser.js';
import { ApiError } from './errors.js';
import { describeValidationError } from './schemas.js';

export interface AppDependencies {
  database: Database;
  logger: Logger;
  mediaDirectory: string;
}

export interface AppEnvironment {
  /** `user` is set on the routes that are declared with `requireGrant`. */
  Variables: AppDependencies & {
    user: SessionUser;
    clientAddress: string;
    loginLimiter: LoginLimiter;
  };
}

export type Router = OpenAPIHono<AppEnvironment>;

/** Creates a router that answers a request that fails validation with a 400 `ApiError`. */
export function createRouter(): Router {
  return new OpenAPIHono<AppEnvironment>({
    defaultHook: (result) => {
      if (!result.success) {
        throw new ApiError(400, 'invalidRequest', describeValidationError(result.error));
      }
    },
  });
}
