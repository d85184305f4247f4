import type { BalanceFilter } from '../../domain/inventory/listQueries';
import type { Balance } from '../../domain/inventory/types';
import { mergeRows } from '../../domain/records/mergeRows';
import { selectChangedRecords } from '../../stores/queueStore';
import type { UserServices } from '../createUserServices';
import { readInCurrentMode } from '../records/readInCurrentMode';
import { createBalanceListSource } from './sources';

/**
 * Returns the first page of balances, in shelf order, of the first of `filters` that matches any.
 * It reads in either mode, with the pending changes applied.
 */
export async function findBalances(
  services: UserServices,
  filters: BalanceFilter[],
): Promise<Balance[]> {
  const { records, queueStore } = services;
  for (const source of filters.map(createBalanceListSource)) {
    let cursor: string | undefined;
    do {
      const { data: page, appliedBatchCount } = await readInCurrentMode(services, (origin) =>
        origin === 'server' ? records.fetchPage(source, cursor) : records.loadPage(source, cursor),
      );
      const changedRecords = selectChangedRecords(queueStore.getState(), appliedBatchCount);
      const balances = mergeRows([page], source.query, changedRecords);
      if (balances.length > 0) return balances;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return [];
}
