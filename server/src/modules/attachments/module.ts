import { createRoute, z } from '@hono/zod-openapi';
import contentDisposition from 'content-disposition';

import { createRouter } from '../../http/router.js';
import { describeResponses, idSchema } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import type { ServerModule } from '../serverModule.js';
import { assertOwnerGrant } from './owners.js';
import { uploadSchema } from './schemas.js';
import { createAttachment, openAttachment } from './service.js';

const uploadRoute = createRoute({
  method: 'post',
  path: '/attachments',
  ...requireGrant(['workorders.update', 'assets.photograph']),
  request: {
    body: { required: true, content: { 'multipart/form-data': { schema: uploadSchema } } },
  },
  responses: describeResponses(z.object({ remoteId: z.uuid() }), 'The file is stored'),
});

const downloadRoute = createRoute({
  method: 'get',
  path: '/attachments/{remoteId}',
  ...requireGrant(['workorders.read', 'assets.read']),
  request: { params: z.object({ remoteId: idSchema }) },
  responses: {
    200: {
      description: 'The content, with the type that was detected at upload',
      content: { '*/*': { schema: { type: 'string', format: 'binary' } } },
    },
    default: uploadRoute.responses.default,
  },
});

const router = createRouter()
  .openapi(uploadRoute, async (context) => {
    const { user } = context.var;
    const upload = context.req.valid('form');
    assertOwnerGrant(user, upload.ownerType, 'attach');
    return context.json({ remoteId: await createAttachment(context.var, user, upload) }, 200);
  })
  .openapi(downloadRoute, async (context) => {
    const { remoteId } = context.req.valid('param');
    const { content, mime, fileName } = await openAttachment(context.var, remoteId);
    return context.body(content.stream(), 200, {
      'Content-Type': mime,
      'Content-Length': String(content.size),
      'Content-Disposition': contentDisposition(fileName),
      'X-Content-Type-Options': 'nosniff',
    });
  });

export const attachmentsModule: ServerModule = { router };
