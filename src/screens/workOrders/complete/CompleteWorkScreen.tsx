import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { SignatureField } from '../../../components/attachments/SignatureField';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { buildCompletionChanges } from '../../../domain/workOrders/completion';
import {
  buildLaborPeriod,
  getTimerHours,
  removeTimer,
} from '../../../domain/workOrders/laborTimers';
import { getLoggedHours } from '../../../domain/workOrders/selectors';
import { useAdapters } from '../../../hooks/useAdapters';
import { useLaborTimer } from '../../../hooks/useLaborTimer';
import { useLastValue } from '../../../hooks/useRetainedValue';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { ScreenProps } from '../../../navigation/types';
import { getAttachmentOwner } from '../detail/getAttachmentOwner';
import { FormHeading } from '../forms/FormHeading';
import { NoteField } from '../forms/NoteField';
import { WorkOrderLoader, type WorkOrderFormProps } from '../forms/WorkOrderLoader';
import { HoursField } from '../labor/HoursField';
import { createOptionalHoursSchema } from '../labor/laborForm';
import { useDoubleTapGuard } from '../status/useDoubleTapGuard';
import { FailureFields } from './FailureFields';
import { OpenTasksCard } from './OpenTasksCard';

function CompletionForm({ workOrder, title }: WorkOrderFormProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrentTime } = useAdapters();
  const { saveChanges, errorMessage } = useSaveChanges();
  const { timer: currentTimer, buildStoredValues } = useLaborTimer(workOrder.id);
  // The save removes the timer while the form still waits for the response.
  const timer = useLastValue(currentTimer);
  const isGuarded = useDoubleTapGuard();
  const openTasks = workOrder.tasks.filter(({ status }) => status !== 'COMP');
  const loggedHours = getLoggedHours(workOrder);
  const schema = z.object({
    hours: createOptionalHoursSchema(t),
    doneTaskIds: z.array(z.number()),
    failureReport: z.custom<Schemas['FailureReport']>(),
    note: z.string().trim(),
  });
  const form = useForm({
    defaultValues: {
      hours: timer ? String(getTimerHours(timer, getCurrentTime())) : '',
      doneTaskIds: [],
      failureReport: workOrder.failureReport,
      note: '',
    },
    resolver: zodResolver(schema),
  });

  function saveCompletion({ hours, ...report }: z.output<typeof schema>): Promise<boolean> {
    const labor = hours === null ? null : buildLaborPeriod(hours, timer, getCurrentTime());
    return saveChanges(buildCompletionChanges(workOrder, { ...report, labor }), {
      successMessage: t('workOrders.statusChange.saved', {
        wonum: workOrder.wonum,
        status: t('workOrderStatus.COMP'),
      }),
      storedValues: buildStoredValues(removeTimer),
    });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('workOrders.completion.submit')}
      isSubmitDisabled={isGuarded}
      onSubmit={saveCompletion}
      errorMessage={errorMessage}
    >
      <FormHeading woId={workOrder.id} />
      <Card>
        <HoursField
          control={form.control}
          name="hours"
          hint={timer && t('workOrders.timer.hoursHint')}
        />
        <AppText variant="caption" color="muted">
          {loggedHours > 0
            ? t('workOrders.completion.alreadyLogged', { hours: loggedHours })
            : t('workOrders.completion.nothingLogged')}
        </AppText>
      </Card>
      {openTasks.length > 0 && (
        <Controller
          control={form.control}
          name="doneTaskIds"
          render={({ field }) => (
            <OpenTasksCard tasks={openTasks} doneTaskIds={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <Card title={t('workOrders.completion.findings')} gap="md">
        <Controller
          control={form.control}
          name="failureReport"
          render={({ field }) => <FailureFields report={field.value} onChange={field.onChange} />}
        />
        <NoteField
          control={form.control}
          name="note"
          placeholder={t('workOrders.note.placeholder')}
        />
      </Card>
      <SignatureField owner={getAttachmentOwner(workOrder)} attachments={workOrder.attachments} />
    </FormScreen>
  );
}

export function CompleteWorkScreen({ route }: ScreenProps<'CompleteWork'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WorkOrderLoader
      {...route.params}
      title={t('workOrders.statusAction.COMP')}
      Form={CompletionForm}
    />
  );
}
