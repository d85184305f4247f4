import type { WorkOrderSummary } from '../../api/types';
import type { CrewMember } from '../../domain/assignments/availability';
import { buildScheduledWorkQuery, CREW_QUERY } from '../../domain/assignments/listQueries';
import type { ListSource, RecordFetchers } from '../records/sourceTypes';

export const assignmentFetchers: RecordFetchers<'crewMember'> = {
  crewMember: (api, id) =>
    api.fetchData((client) => client.GET('/crew/{id}', { params: { path: { id } } })),
};

export const CREW_SOURCE: ListSource<CrewMember> = {
  query: CREW_QUERY,
  datasets: ['assignments'],
  async fetchPage(api, _page, signal) {
    const { items } = await api.fetchData((client) => client.GET('/crew'), { signal });
    return { items, nextCursor: null, previousCursor: null };
  },
};

export function createScheduledWorkSource(date: string): ListSource<WorkOrderSummary> {
  return {
    query: buildScheduledWorkQuery(date),
    datasets: ['assignments'],
    fetchPage: (api, page, signal) =>
      api.fetchData(
        (client) => client.GET('/assignments', { params: { query: { date, ...page } } }),
        { signal },
      ),
  };
}
