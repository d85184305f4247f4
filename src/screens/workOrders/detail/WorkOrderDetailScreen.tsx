import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrder } from '../../../api/types';
import { Screen } from '../../../components/layout/Screen';
import { ReadFallback } from '../../../components/ReadFallback';
import { TopTabs } from '../../../components/TopTabs';
import { getTaskProgress } from '../../../domain/workOrders/selectors';
import { useRecord } from '../../../hooks/useRecord';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { WorkOrderActions } from '../status/WorkOrderActions';
import { TABS } from './tabs';
import type { WorkOrderTabKey } from './types';
import { WorkOrderHeading } from './WorkOrderHeading';

const TAB_KEYS = Object.keys(TABS) as WorkOrderTabKey[];

function getTabLabel(key: WorkOrderTabKey, workOrder: WorkOrder, t: TFunction): string {
  const hasProgress = key === 'tasks' && workOrder.tasks.length > 0;
  return hasProgress
    ? t('workOrders.tabs.tasksWithProgress', getTaskProgress(workOrder))
    : t(`workOrders.tabs.${key}`);
}

/** `wonum` is the title until the record has loaded. */
export function WorkOrderDetail({
  woId,
  wonum,
  tab = 'main',
}: RootParamList['WorkOrderDetail']): ReactElement {
  const { t } = useTranslation();
  const read = useRecord('workOrder', woId);
  const [selectedKey, setSelectedKey] = useState(tab);
  const workOrder = read.data;

  if (!workOrder) {
    return (
      <Screen title={wonum ?? t('workOrders.detailTitle')}>
        <ReadFallback read={read} />
      </Screen>
    );
  }

  const SelectedTab = TABS[selectedKey];
  const tabs = TAB_KEYS.map((key) => ({ key, label: getTabLabel(key, workOrder, t) }));
  const hasActions = workOrder.transitions[workOrder.status].length > 0;
  return (
    <Screen
      title={workOrder.wonum}
      headerContent={<WorkOrderHeading workOrder={workOrder} />}
      tabs={<TopTabs tabs={tabs} selectedKey={selectedKey} onSelect={setSelectedKey} />}
      contentKey={selectedKey}
      actionBar={hasActions && <WorkOrderActions workOrder={workOrder} />}
      onRefresh={read.refresh}
    >
      <SelectedTab workOrder={workOrder} onSelectTab={setSelectedKey} />
    </Screen>
  );
}

export function WorkOrderDetailScreen({ route }: ScreenProps<'WorkOrderDetail'>): ReactElement {
  return <WorkOrderDetail key={route.params.woId} {...route.params} />;
}
