import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { ItemSummary } from '../../../domain/inventory/types';
import type { Requisition } from '../../../domain/purchasing/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHasGrant } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';
import { useSiteDate } from '../../../hooks/useSiteDate';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { LineFields } from './LineFields';
import {
  buildLineValues,
  createRequisitionSchema,
  MAX_DESCRIPTION_LENGTH,
} from './requisitionForm';
import { useRequisitionEditor } from './useRequisitionEditor';
import { WorkOrderField } from './WorkOrderField';

const DEFAULT_LEAD_TIME_DAY_COUNT = 7;

interface RequisitionFormProps {
  title: string;
  params: RootParamList['RequisitionForm'];
  draft: Requisition | undefined;
  /** The item of the first line of a new requisition. */
  item: ItemSummary | undefined;
}

function RequisitionForm({ title, params, draft, item }: RequisitionFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getSiteDate = useSiteDate();
  const canReadWorkOrders = useHasGrant('workorders.read');
  const { prId, initialInput, saveRequisition, errorMessage } = useRequisitionEditor(
    draft,
    params.localId,
  );
  const woId = (initialInput ?? params).woId ?? null;
  const today = getSiteDate();
  const dueDate = useRecord('workOrder', woId).data?.dueDate;
  const defaultDate =
    dueDate && dueDate >= today ? dueDate : getSiteDate(DEFAULT_LEAD_TIME_DAY_COUNT);
  const newLines = item ? [buildLineValues(item, defaultDate)] : [];
  const form = useForm({
    defaultValues: {
      description: initialInput?.description ?? '',
      woId,
      lines: initialInput?.lines.map((line) => ({ ...line, qty: String(line.qty) })) ?? newLines,
    },
    resolver: zodResolver(createRequisitionSchema(t, today)),
  });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('purchasing.draft.submit')}
      onSubmit={(input) => saveRequisition(input, 'WAPPR')}
      secondarySubmit={{
        label: t('purchasing.form.saveDraft'),
        onSubmit: (input) => saveRequisition(input, 'draft'),
      }}
      onSaved={
        initialInput
          ? undefined
          : () => navigation.replace('PurchasingDetail', { type: 'requisition', id: prId })
      }
      errorMessage={errorMessage}
    >
      <LineFields control={form.control} defaultDate={defaultDate} />
      <Card gap="lg">
        {canReadWorkOrders && (
          <Controller
            control={form.control}
            name="woId"
            render={({ field }) => <WorkOrderField woId={field.value} onChange={field.onChange} />}
          />
        )}
        <FormTextField
          control={form.control}
          name="description"
          label={t('purchasing.form.description')}
          hint={t('purchasing.form.optional')}
          placeholder={t('purchasing.form.descriptionPlaceholder')}
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}

export function RequisitionFormScreen({
  route: { params },
}: ScreenProps<'RequisitionForm'>): ReactElement {
  const { prId, itemnum, localId } = params;
  const { t } = useTranslation();
  const draftRead = useRecord('requisition', prId ?? null);
  const itemRead = useRecord('item', itemnum ?? null);
  const title = t(prId || localId ? 'purchasing.form.editTitle' : 'purchasing.form.newTitle');
  const records = { draft: draftRead.data, item: itemRead.data };
  const read = prId ? draftRead : itemRead;
  const isLoaded = (!prId && !itemnum) || read.data !== undefined;

  return (
    <FormLoader
      title={title}
      read={{ ...read, data: isLoaded ? records : undefined }}
      renderForm={(loaded) => <RequisitionForm title={title} params={params} {...loaded} />}
    />
  );
}
