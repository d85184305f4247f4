import { createRoute, z } from '@hono/zod-openapi';

import { createRouter } from '../../http/router.js';
import { createTextSchema, describeResponses } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import { defineComputedScope } from '../offline/datasetScope.js';
import { getRecord, type RecordType } from '../records/recordType.js';
import type { ServerModule } from '../serverModule.js';
import type { PortletSource } from './portletSource.js';
import { portletSchema, type Portlet } from './schemas.js';
import { listPermittedPortlets, loadPortlets } from './service.js';

const listRoute = createRoute({
  method: 'get',
  path: '/portlets',
  ...requireGrant(null),
  responses: describeResponses(
    z.object({ items: z.array(portletSchema) }),
    "The portlets of the user's start centers, with the default start center first",
  ),
});

const detailRoute = createRoute({
  method: 'get',
  path: '/portlets/{id}',
  ...requireGrant(null),
  request: { params: z.object({ id: createTextSchema(200) }) },
  responses: describeResponses(portletSchema, 'The portlet'),
});

export function createPortletsModule(sources: PortletSource[]): ServerModule {
  const recordType: RecordType<Portlet> = {
    name: 'portlet',
    schema: portletSchema,
    grant: null,
    loadRecords: (context, ids) => loadPortlets(context, sources, ids),
  };
  const scope = defineComputedScope({
    dataset: 'reference',
    grant: null,
    recordType,
    loadAllRecords: (context) => loadPortlets(context, sources),
    countRecords: async (context) => (await listPermittedPortlets(context, sources)).length,
  });
  const router = createRouter()
    .openapi(listRoute, async (context) =>
      context.json({ items: await loadPortlets(context.var, sources) }, 200),
    )
    .openapi(detailRoute, async (context) =>
      context.json(await getRecord(context.var, recordType, context.req.valid('param').id), 200),
    );
  return { router, recordTypes: [recordType], datasetScopes: [scope] };
}
