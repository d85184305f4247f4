import { useState, type ComponentType, type ReactElement } from 'react';

import type { WorkOrder } from '../../../api/types';
import { Screen } from '../../../components/layout/Screen';
import { ReadFallback } from '../../../components/ReadFallback';
import { useRecordBeforeChange } from '../../../hooks/useRecordBeforeChange';

export interface WorkOrderFormProps {
  /** The version that the user saw when the form opened, without the edited change. */
  workOrder: WorkOrder;
  title: string;
  /** The queued change that the form edits. */
  localId?: string;
}

interface WorkOrderLoaderProps extends Omit<WorkOrderFormProps, 'workOrder'> {
  woId: string;
  Form: ComponentType<WorkOrderFormProps>;
}

/** For a form whose default values come from the work order. */
export function WorkOrderLoader({ woId, Form, ...formProps }: WorkOrderLoaderProps): ReactElement {
  const read = useRecordBeforeChange('workOrder', woId, formProps.localId);
  const [workOrder, setWorkOrder] = useState(read.data);
  if (!workOrder && read.data) setWorkOrder(read.data);

  if (workOrder) return <Form {...formProps} workOrder={workOrder} />;
  return (
    <Screen title={formProps.title}>
      <ReadFallback read={read} />
    </Screen>
  );
}
