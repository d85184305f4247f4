import type { Report } from '../../domain/reports/types';
import { useRead, type ReadResult } from '../../hooks/useRead';
import { useUserServices } from '../../hooks/useServices';
import { fetchReports } from '../../services/reports/sources';

/** The reports that the user may run. The list is not downloaded, since a run needs the server. */
export function useReports(): ReadResult<Report[]> {
  const { sync } = useUserServices();
  return useRead({
    key: ['reports'],
    readServer: (signal) => sync.readFromServer((api) => fetchReports(api, signal)),
  });
}
