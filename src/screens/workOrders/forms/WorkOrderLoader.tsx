import type { ComponentType, ReactElement } from 'react';

import type { WorkOrder } from '../../../api/types';
import { FormLoader } from '../../../components/forms/FormLoader';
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
  return (
    <FormLoader
      title={formProps.title}
      read={useRecordBeforeChange('workOrder', woId, formProps.localId)}
      renderForm={(workOrder) => <Form {...formProps} workOrder={workOrder} />}
    />
  );
}
