import { createRoute } from '@hono/zod-openapi';
import { gt, sql } from 'drizzle-orm';

import { audits } from '../../database/schema/assets.js';
import { createPageSchema } from '../../http/paging.js';
import { createRouter } from '../../http/router.js';
import { describeResponses, idParamsSchema } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import { defineTableScope } from '../offline/datasetScope.js';
import { getRecord } from '../records/recordType.js';
import type { ServerModule } from '../serverModule.js';
import { finishAuditHandler } from './finishAudit.js';
import { auditCountsSource } from './portlets.js';
import { auditRecordType, listAudits } from './record.js';
import { auditQuerySchema, auditSchema, auditSummarySchema } from './schemas.js';

const listRoute = createRoute({
  method: 'get',
  path: '/audits',
  ...requireGrant(auditRecordType.grant),
  request: { query: auditQuerySchema },
  responses: describeResponses(createPageSchema(auditSummarySchema), 'Audits, newest first'),
});

const detailRoute = createRoute({
  method: 'get',
  path: '/audits/{id}',
  ...requireGrant(auditRecordType.grant),
  request: { params: idParamsSchema },
  responses: describeResponses(auditSchema, 'The audit'),
});

const recentAuditsScope = defineTableScope({
  dataset: 'assets',
  grant: 'assets.read',
  recordType: auditRecordType,
  table: audits,
  buildCondition: () => gt(audits.finishedAt, sql`now() - interval '1 year'`),
});

export const auditsModule: ServerModule = {
  router: createRouter()
    .openapi(listRoute, async (context) =>
      context.json(await listAudits(context.var, context.req.valid('query')), 200),
    )
    .openapi(detailRoute, async (context) => {
      const { id } = context.req.valid('param');
      return context.json(await getRecord(context.var, auditRecordType, id), 200);
    }),
  recordTypes: [auditRecordType],
  datasetScopes: [recentAuditsScope],
  transactionHandlers: [finishAuditHandler],
  portletSources: [auditCountsSource],
};
