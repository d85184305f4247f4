import { useMemo } from 'react';

import type { WorkOrderSummary } from '../api/types';
import { calculateAvailability, type Availability } from '../domain/assignments/availability';
import type { WorkOrderFilter } from '../domain/workOrders/listQuery';
import { createScheduledWorkSource, CREW_SOURCE } from '../services/assignments/sources';
import type { ListSource } from '../services/records/sourceTypes';
import { createWorkOrderListSource } from '../services/workOrders/sources';
import { useAllRows } from './useAllRows';
import { usePagedList, type PagedListResult } from './usePagedList';
import { useProfile } from './useProfile';
import type { ReadResult } from './useRead';

/** Each crew member's day, by name, with the pending assignments applied. */
export function useCrewAvailability(date: string): ReadResult<Availability[]> {
  const crewRead = useAllRows(CREW_SOURCE);
  const workRead = useAllRows(useMemo(() => createScheduledWorkSource(date), [date]));
  const crew = crewRead.data;
  const scheduledWork = workRead.data;
  const data = useMemo(
    () =>
      scheduledWork &&
      crew
        ?.map((member) => calculateAvailability(member, date, scheduledWork))
        .sort((left, right) => left.member.displayName.localeCompare(right.member.displayName)),
    [crew, date, scheduledWork],
  );
  return {
    data,
    error: crewRead.error ?? workRead.error,
    isLocal: workRead.isLocal,
    refresh: () => Promise.all([crewRead.refresh(), workRead.refresh()]),
  };
}

/** Work orders of the whole site, which offline only `assignments` holds. Memoize `filter`. */
export function useSiteWorkList(filter: WorkOrderFilter): PagedListResult<WorkOrderSummary> {
  const { username } = useProfile().user;
  const source = useMemo<ListSource<WorkOrderSummary>>(
    () => ({ ...createWorkOrderListSource(filter, username), datasets: ['assignments'] }),
    [filter, username],
  );
  return usePagedList(source);
}
