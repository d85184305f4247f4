import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Schemas, WorkOrderStatus } from '../../../api/types';
import type { WorkOrderFilter, WorkOrderSort } from '../../../domain/workOrders/listQuery';
import { OPEN_STATUSES } from '../../../domain/workOrders/statusRules';

export const DUE_RANGES = ['overdue', 'today', 'week'] as const;

/** The user's choices for the work order list. This shape is a stored format. */
export interface ListSettings {
  isMine: boolean;
  status: 'open' | 'any' | WorkOrderStatus;
  priority: number | null;
  workType: Schemas['WorkType'] | null;
  dueRange: (typeof DUE_RANGES)[number] | null;
  sort: WorkOrderSort;
}

/** The filters whose chips can be scrolled out of view, with none of them set. */
export const NO_EXTRA_FILTERS = { priority: null, workType: null, dueRange: null };

export function countExtraFilters({ priority, workType, dueRange }: ListSettings): number {
  return [priority, workType, dueRange].filter(Boolean).length;
}

function buildDueFilter(dueRange: ListSettings['dueRange'], today: string): WorkOrderFilter {
  const addDaysToToday = (dayCount: number): string =>
    format(addDays(parseISO(today), dayCount), 'yyyy-MM-dd');
  switch (dueRange) {
    case 'overdue':
      return { dueTo: addDaysToToday(-1) };
    case 'today':
      return { dueFrom: today, dueTo: today };
    case 'week':
      return { dueFrom: today, dueTo: addDaysToToday(7) };
    case null:
      return {};
  }
}

function listStatuses(status: ListSettings['status']): WorkOrderStatus[] {
  if (status === 'any') return [];
  return status === 'open' ? OPEN_STATUSES : [status];
}

/** `today` is the site's date, as `yyyy-MM-dd`. */
export function buildListFilter(settings: ListSettings, today: string): WorkOrderFilter {
  const { isMine, status, priority, workType, dueRange, sort } = settings;
  return {
    mine: isMine,
    status: listStatuses(status),
    priority: priority ? [priority] : [],
    workType: workType ? [workType] : [],
    ...buildDueFilter(dueRange, today),
    sort,
  };
}
