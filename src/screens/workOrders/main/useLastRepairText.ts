import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { REPAIR_WORK_TYPES } from '../../../domain/workOrders/fieldValues';
import type { WorkOrderFilter } from '../../../domain/workOrders/listQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useWorkOrderList } from '../../../hooks/useWorkOrderList';

const REPAIRS: WorkOrderFilter = {
  status: ['COMP', 'CLOSE'],
  workType: REPAIR_WORK_TYPES,
  sort: 'newest',
};

/** "Last repaired 4 Sep". It is `null` offline, where the device holds only some of the repairs. */
export function useLastRepairText(assetnum: string): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const repairs = useWorkOrderList(useMemo(() => ({ ...REPAIRS, assetnum }), [assetnum]));
  const finishedAt = repairs.data
    ?.flatMap((repair) => repair.finishedAt ?? [])
    .sort()
    .at(-1);
  if (!finishedAt || repairs.isLocal) return null;
  return t('workOrders.main.lastRepaired', { date: formatDate(finishedAt) });
}
