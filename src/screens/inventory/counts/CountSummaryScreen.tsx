import type { ParseKeys } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Grid } from '../../../components/layout/Grid';
import type { Tone } from '../../../constants/theme';
import type { BalanceFilter } from '../../../domain/inventory/listQueries';
import type { CountStatus } from '../../../domain/inventory/types';
import { OPEN_COUNT_STATUSES } from '../../../domain/inventory/variance';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useBalanceList } from '../../../hooks/useInventoryLists';
import { useConfirm } from '../../../hooks/useOverlays';
import type { ScreenProps } from '../../../navigation/types';
import { RowCountTile } from '../RowCountTile';
import { CountProgress } from './CountProgress';
import { CountReview } from './CountReviewScreen';
import { useCountSession, useUncountedBinCount } from './useCountSession';

interface CountGroup {
  labelKey: ParseKeys;
  tone?: Tone;
  countStatus?: CountStatus[];
}

const DIFFERENCES: CountGroup = {
  labelKey: 'counts.review.toReview',
  tone: 'info',
  countStatus: OPEN_COUNT_STATUSES,
};

const COUNT_GROUPS: CountGroup[] = [
  { labelKey: 'counts.review.counted' },
  DIFFERENCES,
  { labelKey: 'counts.status.flagged', tone: 'warning', countStatus: ['flagged'] },
];

function useGroupFilter(storeroom: string, { countStatus }: CountGroup): BalanceFilter {
  const { startedAt } = useCountSession(storeroom);
  return useMemo(
    () => ({ storeroom, countStatus, countedSince: startedAt }),
    [storeroom, countStatus, startedAt],
  );
}

interface GroupTileProps {
  storeroom: string;
  group: CountGroup;
  isSelected: boolean;
  onPress: () => void;
}

function GroupTile({ storeroom, group, ...tileProps }: GroupTileProps): ReactElement {
  const { t } = useTranslation();
  const { totalCount } = useBalanceList(useGroupFilter(storeroom, group));
  return (
    <RowCountTile
      rowCount={totalCount}
      label={t(group.labelKey)}
      tone={group.tone}
      {...tileProps}
    />
  );
}

export function CountSummaryScreen({
  route,
  navigation,
}: ScreenProps<'CountSummary'>): ReactElement {
  const { storeroom } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useDeviceAction();
  const session = useCountSession(storeroom);
  const uncountedCount = useUncountedBinCount(storeroom) ?? 0;
  const [selectedGroup, setSelectedGroup] = useState(DIFFERENCES);

  function confirmEarlyFinish(): Promise<boolean> {
    return confirm({
      title: t('counts.review.finishEarlyTitle', { count: uncountedCount }),
      message: t('counts.review.finishEarlyMessage'),
      confirmLabel: t('counts.review.finishAnyway'),
    });
  }

  async function finishCount(): Promise<void> {
    if (uncountedCount > 0 && !(await confirmEarlyFinish())) return;
    await runAction(async () => {
      await session.finishCount();
      navigation.popTo('PhysicalCounts');
      return t('counts.review.finished');
    });
  }

  return (
    <CountReview
      title={t('counts.review.summaryTitle')}
      filter={useGroupFilter(storeroom, selectedGroup)}
      headerContent={<CountProgress storeroom={storeroom} />}
      action={<Button label={t('counts.review.finish')} isFlexible onPress={finishCount} />}
      tiles={
        <Grid columnCount={COUNT_GROUPS.length}>
          {COUNT_GROUPS.map((group) => (
            <GroupTile
              key={group.labelKey}
              storeroom={storeroom}
              group={group}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </Grid>
      }
    />
  );
}
