import { useStore } from 'zustand';

import type { MapQuery } from '../../domain/map/mapRecords';
import { useRead, type ReadResult } from '../../hooks/useRead';
import { useLastValue } from '../../hooks/useRetainedValue';
import { useUserServices } from '../../hooks/useServices';
import type { UserServices } from '../../services/createUserServices';
import type { ReadOrigin } from '../../services/records/queryCache';

/** Runs one of the map's reads in either mode. The previous data stays while a new query loads. */
export function useMapRead<Query extends MapQuery, Item>(
  readItems: (services: UserServices, query: Query, origin: ReadOrigin) => Promise<Item[]>,
  query: Query,
): ReadResult<Item[]> {
  const services = useUserServices();
  const queueLength = useStore(services.queueStore, ({ transactions }) => transactions.length);
  const readFromOrigin = async (origin: ReadOrigin): Promise<Item[]> =>
    query.layers.length > 0 ? readItems(services, query, origin) : [];
  const read = useRead({
    key: ['map', query, queueLength],
    readServer: () => readFromOrigin('server'),
    readLocal: () => readFromOrigin('local'),
  });

  return { ...read, data: useLastValue(read.data) };
}
