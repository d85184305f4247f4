import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderSummary } from '../../api/types';
import { Screen } from '../../components/layout/Screen';
import { ReadFallback } from '../../components/ReadFallback';
import type { Availability } from '../../domain/assignments/availability';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenFormRegistration } from '../../hooks/useOpenFormRegistration';
import { useQueuedTransaction } from '../../hooks/useQueuedTransaction';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { FormHeading } from '../workOrders/forms/FormHeading';
import { AssigneeChooser } from './AssigneeChooser';
import { useAssignWork } from './useAssignWork';

interface AssignmentFormProps {
  workOrder: WorkOrderSummary;
  localId: string | undefined;
}

function AssignmentForm({ workOrder, localId }: AssignmentFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { assignWork } = useAssignWork(localId);
  const queuedRowstamp = useQueuedTransaction('workOrder.assign', localId)?.payload.rowstamp;
  const [original] = useState({ ...workOrder, rowstamp: queuedRowstamp ?? workOrder.rowstamp });
  useOpenFormRegistration();

  async function chooseAssignee(assignee: Availability | null): Promise<void> {
    if ((await assignWork(original, assignee)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <AssigneeChooser
      workOrder={workOrder}
      initialDate={workOrder.scheduledDate}
      onChoose={chooseAssignee}
    />
  );
}

export function AssignmentFormScreen({ route }: ScreenProps<'AssignmentForm'>): ReactElement {
  const { woId, localId } = route.params;
  const { t } = useTranslation();
  const read = useRecord('workOrder', woId);
  return (
    <Screen title={t('assignments.assign')}>
      <FormHeading woId={woId} />
      {read.data ? (
        <AssignmentForm workOrder={read.data} localId={localId} />
      ) : (
        <ReadFallback read={read} />
      )}
    </Screen>
  );
}
