import type { HttpBindings } from '@hono/node-server';
import { Hono, type HonoRequest } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';

import { createApp } from '../src/app.js';
import type { DatabasePool } from '../src/database/client.js';
import { ApiError, createErrorHandler } from '../src/http/errors.js';
import type { AppDependencies } from '../src/http/router.js';
import { codeSchema, describeValidationError } from '../src/http/schemas.js';
import { editAsOtherUser } from './editAsOtherUser.js';
import { createFaultInjector, faultSettingsSchema } from './faults.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

async function parseBody<Body>(request: HonoRequest, schema: z.ZodType<Body>): Promise<Body> {
  const result = schema.safeParse(await request.json().catch(() => null));
  if (!result.success)
    throw new ApiError(400, 'invalidRequest', describeValidationError(result.error));
  return result.data;
}

/** Wraps the real app in CORS for the browser preview, the control routes and fault injection. */
export function createDevApp(
  dependencies: AppDependencies & { database: DatabasePool },
): Hono<{ Bindings: HttpBindings }> {
  const app = createApp(dependencies);
  const faultSettings = faultSettingsSchema.parse({ fault: null });
  const devApp = new Hono<{ Bindings: HttpBindings }>();

  devApp.use(
    cors({ exposeHeaders: ['ETag', 'Content-Disposition'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }),
  );
  devApp.get('/dev/faults', (context) => context.json(faultSettings));
  devApp.post('/dev/faults', async (context) => {
    Object.assign(faultSettings, await parseBody(context.req, faultSettingsSchema));
    return context.json(faultSettings);
  });
  devApp.post('/dev/edit-as-other-user', async (context) => {
    const { wonum } = await parseBody(context.req, z.object({ wonum: codeSchema }));
    return context.json(await editAsOtherUser(dependencies, wonum));
  });
  devApp.all('*', createFaultInjector(faultSettings), (context) =>
    app.fetch(context.req.raw, context.env),
  );
  devApp.onError(createErrorHandler(dependencies.logger));
  return devApp;
}
