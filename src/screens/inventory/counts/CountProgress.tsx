import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderProgress } from '../../../components/HeaderProgress';
import { useBalanceList } from '../../../hooks/useInventoryLists';
import { useUncountedBinCount } from './useCountSession';

/** For a screen's header. */
export function CountProgress({ storeroom }: { storeroom: string }): ReactElement | null {
  const { t } = useTranslation();
  const { totalCount } = useBalanceList(useMemo(() => ({ storeroom }), [storeroom]));
  const uncountedCount = useUncountedBinCount(storeroom);
  if (totalCount === undefined || uncountedCount === undefined) return null;

  const countedCount = totalCount - uncountedCount;
  return (
    <HeaderProgress
      progress={countedCount / totalCount}
      label={t('counts.progress', { countedCount, count: totalCount })}
    />
  );
}
