import type { ComponentType, ReactElement } from 'react';

import { AttachmentsPanel } from '../../../components/attachments/AttachmentsPanel';
import { MetersPanel } from '../../../components/meters/MetersPanel';
import { isFinalStatus } from '../../../domain/workOrders/statusRules';
import { MaterialsTab } from '../../inventory/materials/MaterialsTab';
import { LaborTab } from '../labor/LaborTab';
import { MainTab } from '../main/MainTab';
import { getAttachmentOwner } from './getAttachmentOwner';
import { MapTab } from './MapTab';
import { SafetyTab } from './SafetyTab';
import { TasksTab } from './TasksTab';
import type { WorkOrderProps, WorkOrderTabKey, WorkOrderTabProps } from './types';

function MetersTab({ workOrder }: WorkOrderProps): ReactElement {
  return <MetersPanel assetnum={workOrder.assetnum} />;
}

function AttachmentsTab({ workOrder }: WorkOrderProps): ReactElement {
  return (
    <AttachmentsPanel
      owner={getAttachmentOwner(workOrder)}
      attachments={workOrder.attachments}
      isReadOnly={isFinalStatus(workOrder.status)}
    />
  );
}

export const TABS: Record<WorkOrderTabKey, ComponentType<WorkOrderTabProps>> = {
  main: MainTab,
  tasks: TasksTab,
  safety: SafetyTab,
  labor: LaborTab,
  materials: MaterialsTab,
  meters: MetersTab,
  attachments: AttachmentsTab,
  map: MapTab,
};
