import { useState, type ComponentType, type ReactElement } from 'react';

import type { WorkOrder } from '../../../api/types';
import { Screen } from '../../../components/layout/Screen';
import { ReadFallback } from '../../../components/ReadFallback';
import { useRecord } from '../../../hooks/useRecord';

export interface WorkOrderFormProps {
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
  const read = useRecord('workOrder', woId);
  // A change of the connection mode reads again, which must not unmount the form with its input.
  const [workOrder, setWorkOrder] = useState(read.data);
  if (read.data && read.data !== workOrder) setWorkOrder(read.data);

  if (workOrder) return <Form {...formProps} workOrder={workOrder} />;
  return (
    <Screen title={formProps.title}>
      <ReadFallback read={read} />
    </Screen>
  );
}
