import { createRoute, z } from '@hono/zod-openapi';
import contentDisposition from 'content-disposition';

import { createRouter } from '../../http/router.js';
import { codeSchema, describeResponses } from '../../http/schemas.js';
import { getSiteDate } from '../../siteDates.js';
import { requireGrant } from '../auth/requireGrant.js';
import type { ServerModule } from '../serverModule.js';
import { reportQuerySchema, reportSchema } from './schemas.js';
import { listReports, runReport } from './service.js';

const listRoute = createRoute({
  method: 'get',
  path: '/reports',
  ...requireGrant('reports.read'),
  responses: describeResponses(
    z.object({ items: z.array(reportSchema) }),
    'The reports that the user may run',
  ),
});

const runRoute = createRoute({
  method: 'get',
  path: '/reports/{reportId}',
  ...requireGrant('reports.read'),
  request: { params: z.object({ reportId: codeSchema }), query: reportQuerySchema },
  responses: {
    200: {
      description: 'The report. One that exceeds the row limit is a 422 with the code tooManyRows',
      content: { 'application/pdf': { schema: { type: 'string', format: 'binary' } } },
    },
    default: listRoute.responses.default,
  },
});

const router = createRouter()
  .openapi(listRoute, async (context) =>
    context.json({ items: await listReports(context.var) }, 200),
  )
  .openapi(runRoute, async (context) => {
    const { reportId } = context.req.valid('param');
    const { name, pdf } = await runReport(context.var, reportId, context.req.valid('query'));
    const fileName = `${name} ${getSiteDate(context.var.user.site)}.pdf`;
    return context.body(pdf, 200, {
      'Content-Type': 'application/pdf',
      'Content-Disposition': contentDisposition(fileName),
    });
  });

export const reportsModule: ServerModule = { router };
