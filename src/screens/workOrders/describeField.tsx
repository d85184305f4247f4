import type { Schemas, WorkOrderStatus } from '../../api/types';
import { describePriority } from '../../components/workOrders/describePriority';
import { StatusBadge } from '../../components/workOrders/StatusBadge';
import type { PayloadOf } from '../../domain/transactions/types';
import type { ChangePresentation } from '../sync/presentationTypes';

type FieldDescriber = NonNullable<ChangePresentation<'workOrder.update'>['describeField']>;
type Field = keyof PayloadOf<'workOrder.update'>['changedFields'];

const FIELD_LABELS = {
  description: 'workOrders.form.description',
  longDescription: 'workOrders.main.details',
  priority: 'workOrders.form.priority',
  workType: 'workOrders.main.workType',
  assetnum: 'workOrders.form.asset',
  location: 'workOrders.form.location',
  dueDate: 'workOrders.form.dueDate',
  dueTime: 'workOrders.form.dueTime',
  estimatedHours: 'workOrders.main.estimate',
  lat: 'workOrders.form.latitude',
  lon: 'workOrders.form.longitude',
} as const satisfies Record<Field, string>;

export const describeStatusField: FieldDescriber = (_field, status, { t }) => ({
  label: t('workOrders.list.status'),
  content: <StatusBadge status={status as WorkOrderStatus} />,
});

export const describeEditedField: FieldDescriber = (field, value, { t, formatter }) => {
  function formatValue(): string {
    if (value === null) return t('workOrders.form.noValue');
    switch (field) {
      case 'priority':
        return describePriority(Number(value), t).label;
      case 'workType':
        return t(`workOrders.workType.${value as Schemas['WorkType']}`);
      case 'dueDate':
        return formatter.formatDay(String(value));
      case 'estimatedHours':
        return formatter.formatHours(Number(value));
      case 'lat':
      case 'lon':
        return Number(value).toFixed(5);
      default:
        return String(value);
    }
  }
  return { label: t(FIELD_LABELS[field as Field]), content: formatValue() };
};
