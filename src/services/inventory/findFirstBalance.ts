import type { Page } from '../../api/types';
import type { BalanceFilter } from '../../domain/inventory/listQueries';
import type { Balance } from '../../domain/inventory/types';
import { mergeRows } from '../../domain/records/mergeRows';
import { selectChangedRecords } from '../../stores/queueStore';
import type { UserServices } from '../createUserServices';
import type { Snapshot } from '../records/RecordRepository';
import type { ListSource } from '../records/sourceTypes';
import { createBalanceListSource } from './sources';

async function readPage(
  { records, connectionStore }: UserServices,
  source: ListSource<Balance>,
  cursor: string | undefined,
): Promise<Snapshot<Page<Balance>>> {
  if (connectionStore.getState().mode === 'offline') return records.loadPage(source, cursor);
  try {
    return await records.fetchPage(source, cursor);
  } catch (serverError) {
    return records.loadPage(source, cursor).catch(() => {
      throw serverError;
    });
  }
}

/**
 * Returns the first balance, in shelf order, of the first of `filters` that matches any. It reads
 * in either mode, with the pending changes applied.
 */
export async function findFirstBalance(
  services: UserServices,
  filters: BalanceFilter[],
): Promise<Balance | null> {
  for (const source of filters.map(createBalanceListSource)) {
    let cursor: string | undefined;
    do {
      const { data: page, appliedBatchCount } = await readPage(services, source, cursor);
      const changedRecords = selectChangedRecords(
        services.queueStore.getState(),
        appliedBatchCount,
      );
      const [balance] = mergeRows([page], source.query, changedRecords);
      if (balance) return balance;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return null;
}
