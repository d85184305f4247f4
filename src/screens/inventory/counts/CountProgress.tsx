import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/layout/Flex';
import { ProgressBar } from '../../../components/ProgressBar';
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
    <Row gap="md">
      <Column isFlexible>
        <ProgressBar
          progress={countedCount / totalCount}
          color="onHeaderAccent"
          trackColor="headerControl"
          accessibilityLabel={t('counts.progressLabel')}
        />
      </Column>
      <AppText variant="caption" color="onHeaderMuted">
        {t('counts.progress', { countedCount, count: totalCount })}
      </AppText>
    </Row>
  );
}
