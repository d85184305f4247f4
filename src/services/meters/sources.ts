import { buildMeterQuery } from '../../domain/meters/listQuery';
import type { Meter } from '../../domain/meters/types';
import type { ListSource, RecordFetchers } from '../records/sourceTypes';

export const meterFetchers: RecordFetchers<'meter'> = {
  meter: (api, id) =>
    api.fetchData((client) => client.GET('/meters/{id}', { params: { path: { id } } })),
};

export function createMeterListSource(assetnum: string): ListSource<Meter> {
  return {
    query: buildMeterQuery(assetnum),
    datasets: ['workorders', 'assets', 'routes'],
    fetchPage: (api, page, signal) =>
      api.fetchData(
        (client) => client.GET('/meters', { params: { query: { assetnum, ...page } } }),
        { signal },
      ),
  };
}
