import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ListDetailLayout, type ListSelection } from '../../../components/layout/ListDetailLayout';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { WorkOrderCard } from '../../../components/workOrders/WorkOrderCard';
import type { WorkOrderFilter } from '../../../domain/workOrders/listQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHasGrant } from '../../../hooks/useProfile';
import { useWorkOrderList } from '../../../hooks/useWorkOrderList';
import { WorkOrderDetail } from '../detail/WorkOrderDetailScreen';
import { WorkOrderSearchField } from './WorkOrderSearchField';

interface WorkOrderBrowserProps {
  title: string;
  /** Must be memoized. */
  filter: WorkOrderFilter;
  filterChips?: ReactNode;
  initialSelectedId?: string;
  /** Offered when the list is empty. */
  onClearFilter?: () => void;
  onClearSearch?: () => void;
}

/** A searchable list of work orders, beside the open one on a wide window. */
export function WorkOrderBrowser({
  title,
  filter,
  filterChips,
  initialSelectedId,
  onClearFilter,
  onClearSearch,
}: WorkOrderBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const filterWithSearch = useMemo(() => ({ ...filter, search }), [filter, search]);
  const list = useWorkOrderList(filterWithSearch);
  const findWonum = (woId: string): string | undefined =>
    list.data?.find(({ id }) => id === woId)?.wonum;
  const { assetnum, location, parentWoId } = filter;
  const canCreate = useHasGrant('workorders.create');
  const createButton = canCreate && (
    <IconButton
      variant="header"
      icon={Plus}
      label={t('workOrders.form.newTitle')}
      onPress={() => navigation.navigate('WorkOrderForm', { assetnum, location, parentWoId })}
    />
  );

  function changeSearch(text: string): void {
    setSearch(text);
    if (text === '') onClearSearch?.();
  }

  function renderList({ selectedId, onOpen }: ListSelection): ReactElement {
    return (
      <Screen title={title} layout="fill" headerActions={createButton}>
        <ListToolbar>
          <WorkOrderSearchField
            totalCount={list.totalCount}
            onSearch={changeSearch}
            onOpen={onOpen}
          />
          {filterChips}
        </ListToolbar>
        <PagedList
          accessibilityLabel={title}
          list={list}
          filter={filterWithSearch}
          renderRow={(workOrder) => (
            <WorkOrderCard
              workOrder={workOrder}
              isSelected={workOrder.id === selectedId}
              onPress={() => onOpen(workOrder.id)}
            />
          )}
          emptyState={{
            icon: ClipboardCheck,
            title: t('workOrders.list.emptyTitle'),
            advice: t('workOrders.list.emptyAdvice'),
            action: onClearFilter && {
              variant: 'outline',
              label: t(search ? 'workOrders.list.searchAll' : 'workOrders.list.showAll'),
              onPress: onClearFilter,
            },
          }}
        />
      </Screen>
    );
  }

  return (
    <ListDetailLayout
      initialSelectedId={initialSelectedId}
      renderList={renderList}
      renderDetail={(woId) => <WorkOrderDetail woId={woId} wonum={findWonum(woId)} />}
      onNavigate={(woId) =>
        navigation.navigate('WorkOrderDetail', { woId, wonum: findWonum(woId) })
      }
      emptyDetail={{
        icon: ClipboardList,
        title: t('workOrders.list.selectTitle'),
        advice: t('workOrders.list.selectAdvice'),
      }}
    />
  );
}
