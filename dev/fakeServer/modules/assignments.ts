import { buildScheduledWorkQuery, CREW_QUERY } from '../../../src/domain/assignments/listQueries';
import { createJsonResponse, createPageResponse, createRecordResponse } from '../responses';
import type { FakeModule } from '../types';

export const assignmentsModule: FakeModule = {
  routes: {
    'GET /assignments': (request) =>
      createPageResponse(request, buildScheduledWorkQuery(request.query.date ?? '')),
    'GET /crew': ({ records }) => createJsonResponse({ items: records.findRows(CREW_QUERY) }),
    'GET /crew/{id}': (request) => createRecordResponse(request, 'crewMember'),
  },
  datasets: { assignments: ({ type }) => type === 'crewMember' || type === 'workOrder' },
};
