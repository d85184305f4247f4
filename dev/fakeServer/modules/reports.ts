import { OVERSIZED_BIN_PREFIX, REPORTS } from '../fixtures/reports';
import { createErrorResponse, createJsonResponse } from '../responses';
import type { FakeModule } from '../types';

export const reportsModule: FakeModule = {
  routes: {
    'GET /reports': () => createJsonResponse({ items: REPORTS }),
    // The content repeats the query, so that a test can tell what was requested.
    'GET /reports/{reportId}': ({ query }) =>
      query.binPrefix === OVERSIZED_BIN_PREFIX
        ? createErrorResponse(422, 'tooManyRows', 'Too many rows. Choose fewer bins.')
        : new Response(`${JSON.stringify(query)}%%EOF`),
  },
};
