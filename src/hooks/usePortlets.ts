import type { Portlet } from '../api/types';
import { fetchPortlets, loadPortlets } from '../services/home/sources';
import { useRead, type ReadResult } from './useRead';
import { useUserServices } from './useServices';

export function usePortlets(): ReadResult<Portlet[]> {
  const services = useUserServices();
  return useRead({
    key: ['portlets'],
    readServer: () => fetchPortlets(services),
    readLocal: () => loadPortlets(services),
  });
}
