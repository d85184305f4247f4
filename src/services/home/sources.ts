import type { Portlet } from '../../api/types';
import type { UserServices } from '../createUserServices';
import type { RecordFetchers } from '../records/sourceTypes';

export const portletFetchers: RecordFetchers<'portlet'> = {
  portlet: (api, id) =>
    api.fetchData((client) => client.GET('/portlets/{id}', { params: { path: { id } } })),
};

export async function fetchPortlets({ sync, records }: UserServices): Promise<Portlet[]> {
  const { items } = await sync.readFromServer((api) =>
    api.fetchData((client) => client.GET('/portlets')),
  );
  await records.cacheRecords('portlet', items);
  return items;
}

export async function loadPortlets({ records }: UserServices): Promise<Portlet[]> {
  records.assertDownloaded(['reference']);
  return records.findLocalRecords({
    type: 'portlet',
    conditions: [],
    orderBy: [{ field: 'position' }],
  });
}
