import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { useNestedSelection } from '../../../components/layout/useNestedSelection';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { NoticeCard } from '../../../components/NoticeCard';
import { WorkOrderCard } from '../../../components/workOrders/WorkOrderCard';
import type { WorkOrderFilter } from '../../../domain/workOrders/listQuery';
import { OPEN_STATUSES } from '../../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useReadPolicy } from '../../../hooks/useReadPolicy';
import { useWorkOrderList } from '../../../hooks/useWorkOrderList';

const OPEN_FILTER: WorkOrderFilter = { status: OPEN_STATUSES, sort: 'due' };
const HISTORY_FILTER: WorkOrderFilter = { status: ['COMP', 'CLOSE'], sort: 'newest' };

interface WorkTabProps extends Pick<WorkOrderFilter, 'assetnum' | 'location'> {
  /** The name of the asset or the location. */
  title: string;
}

export function WorkTab({ title, assetnum, location }: WorkTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isServerEnabled } = useReadPolicy();
  const [isHistory, setIsHistory] = useState(false);
  const filter = useMemo(
    () => ({ ...(isHistory ? HISTORY_FILTER : OPEN_FILTER), assetnum, location }),
    [isHistory, assetnum, location],
  );
  const list = useWorkOrderList(filter);
  const { onOpen } = useNestedSelection({
    openInTwoPanes: (initialSelectedId) =>
      navigation.push('FilteredWorkOrders', { title, filter, initialSelectedId }),
    openDetail(woId) {
      const wonum = list.data?.find(({ id }) => id === woId)?.wonum;
      navigation.push('WorkOrderDetail', { woId, wonum });
    },
  });

  return (
    <>
      <ListToolbar>
        <ChipRow>
          <Chip
            label={t('assets.work.open')}
            isSelected={!isHistory}
            onPress={() => setIsHistory(false)}
          />
          <Chip
            label={t('assets.work.history')}
            isSelected={isHistory}
            onPress={() => setIsHistory(true)}
          />
        </ChipRow>
      </ListToolbar>
      <PagedList
        accessibilityLabel={t('assets.tabs.work')}
        list={list}
        filter={filter}
        header={
          !isServerEnabled && (
            <NoticeCard
              tone="info"
              icon={CloudOff}
              title={t('assets.work.localTitle')}
              message={t('assets.work.localMessage')}
            />
          )
        }
        renderRow={(workOrder) => (
          <WorkOrderCard workOrder={workOrder} onPress={() => onOpen(workOrder.id)} />
        )}
        emptyState={{
          icon: ClipboardCheck,
          title: t(isHistory ? 'assets.work.noHistory' : 'assets.work.noOpen'),
          advice: t(isHistory ? 'assets.work.noHistoryAdvice' : 'assets.work.noOpenAdvice'),
        }}
      />
    </>
  );
}
