import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { WorkOrder } from '../../../api/types';
import { createOptionalHoursSchema } from '../labor/laborForm';

const DEFAULT_PRIORITY = 3;
const MAX_ESTIMATED_HOURS = 10_000;

export type EditableFields = Pick<
  WorkOrder,
  | 'description'
  | 'longDescription'
  | 'priority'
  | 'workType'
  | 'assetnum'
  | 'location'
  | 'dueDate'
  | 'estimatedHours'
>;

interface WorkOrderFormValues extends Omit<EditableFields, 'longDescription' | 'estimatedHours'> {
  longDescription: string;
  estimatedHours: string;
}

export type WorkOrderForm = UseFormReturn<WorkOrderFormValues, unknown, EditableFields>;

function buildFormValues(fields: Partial<EditableFields>): WorkOrderFormValues {
  return {
    description: fields.description ?? '',
    longDescription: fields.longDescription ?? '',
    priority: fields.priority ?? DEFAULT_PRIORITY,
    workType: fields.workType ?? 'CM',
    assetnum: fields.assetnum ?? null,
    location: fields.location ?? null,
    dueDate: fields.dueDate ?? null,
    estimatedHours: fields.estimatedHours ? String(fields.estimatedHours) : '',
  };
}

function createFormSchema(
  t: TFunction,
): z.ZodType<EditableFields, z.ZodTypeDef, WorkOrderFormValues> {
  return z.object({
    description: z.string().trim().min(1, t('workOrders.form.descriptionRequired')),
    longDescription: z.string().transform((text) => text.trim() || null),
    priority: z.number(),
    workType: z.custom<EditableFields['workType']>(),
    assetnum: z.string().nullable(),
    location: z.string().nullable(),
    dueDate: z.string().nullable(),
    estimatedHours: createOptionalHoursSchema(t, MAX_ESTIMATED_HOURS),
  });
}

export function useWorkOrderForm(initialFields: Partial<EditableFields>): WorkOrderForm {
  const { t } = useTranslation();
  return useForm({
    defaultValues: buildFormValues(initialFields),
    resolver: zodResolver(createFormSchema(t)),
  });
}
