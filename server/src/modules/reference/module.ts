import { createRoute, z } from '@hono/zod-openapi';

import { hashJson } from '../../hash.js';
import { createRouter } from '../../http/router.js';
import { describeResponses } from '../../http/schemas.js';
import { requireGrant } from '../auth/requireGrant.js';
import type { UserContext } from '../auth/sessionUser.js';
import { defineComputedScope } from '../offline/datasetScope.js';
import type { RecordType } from '../records/recordType.js';
import type { ServerModule } from '../serverModule.js';
import { transitionsSchema } from '../workOrders/schemas.js';
import { loadDefaultTransitions } from '../workOrders/workflow.js';
import { failureCodeSchema, loadFailureCodes } from './failureCodes.js';
import { loadPeople, personSchema } from './people.js';

const REFERENCE_ID = 'reference';

const referenceSchema = z
  .object({
    id: z.string().describe(`Always "${REFERENCE_ID}"`),
    recordVersion: z.string(),
    defaultTransitions: transitionsSchema,
    people: z.array(personSchema),
    failureCodes: z.array(failureCodeSchema),
  })
  .openapi('Reference');
type Reference = z.infer<typeof referenceSchema>;

async function loadReference(context: UserContext): Promise<Reference> {
  const lists = {
    defaultTransitions: await loadDefaultTransitions(context),
    people: await loadPeople(context),
    failureCodes: await loadFailureCodes(context),
  };
  return { id: REFERENCE_ID, recordVersion: hashJson(lists), ...lists };
}

const referenceRecordType: RecordType<Reference> = {
  name: 'reference',
  schema: referenceSchema,
  grant: null,
  loadRecords: async (context, ids) =>
    ids.includes(REFERENCE_ID) ? [await loadReference(context)] : [],
};

const referenceRoute = createRoute({
  method: 'get',
  path: '/reference',
  ...requireGrant(null),
  responses: describeResponses(referenceSchema, 'The lists that forms choose from'),
});

export const referenceModule: ServerModule = {
  router: createRouter().openapi(referenceRoute, async (context) =>
    context.json(await loadReference(context.var), 200),
  ),
  recordTypes: [referenceRecordType],
  datasetScopes: [
    defineComputedScope({
      dataset: 'reference',
      grant: null,
      recordType: referenceRecordType,
      loadAllRecords: async (context) => [await loadReference(context)],
    }),
  ],
};
