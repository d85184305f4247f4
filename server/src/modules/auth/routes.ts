import { createRoute, z } from '@hono/zod-openapi';

import { createRouter } from '../../http/router.js';
import { describeBody, describeResponses } from '../../http/schemas.js';
import { requireGrant, requireToken } from './requireGrant.js';
import {
  credentialsSchema,
  passwordChangeSchema,
  sessionProfileSchema,
  sessionSchema,
} from './schemas.js';
import { buildSessionProfile, changePassword, logIn, logOut } from './service.js';

const loginRoute = createRoute({
  method: 'post',
  path: '/auth/login',
  request: { body: describeBody(credentialsSchema) },
  responses: describeResponses(sessionSchema, 'A new session'),
});

const sessionRoute = createRoute({
  method: 'get',
  path: '/auth/session',
  ...requireGrant(null),
  responses: describeResponses(sessionProfileSchema, 'The current user, site and grants'),
});

const passwordRoute = createRoute({
  method: 'post',
  path: '/auth/password',
  ...requireToken(),
  request: { body: describeBody(passwordChangeSchema) },
  responses: describeResponses(sessionSchema, 'A new session. Every earlier token is revoked'),
});

const logoutRoute = createRoute({
  method: 'post',
  path: '/auth/logout',
  ...requireToken(),
  responses: describeResponses(z.object({ ok: z.literal(true) }), 'The token is revoked'),
});

export const authRouter = createRouter()
  .openapi(loginRoute, async (context) =>
    context.json(await logIn(context.var, context.req.valid('json')), 200),
  )
  .openapi(sessionRoute, (context) => context.json(buildSessionProfile(context.var.user), 200))
  .openapi(passwordRoute, async (context) =>
    context.json(await changePassword(context.var, context.req.valid('json')), 200),
  )
  .openapi(logoutRoute, async (context) => {
    await logOut(context.var);
    return context.json({ ok: true as const }, 200);
  });
