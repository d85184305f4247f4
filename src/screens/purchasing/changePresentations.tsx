import type { SyncRecord } from '../../api/types';
import type { purchasingReducers } from '../../domain/purchasing/reducers';
import type { DocumentStatus } from '../../domain/purchasing/types';
import type { PayloadOf } from '../../domain/transactions/types';
import { joinDetails } from '../../i18n/createFormatter';
import type { ChangePresentation, ChangePresentations } from '../sync/presentationTypes';
import { DOCUMENT_ICONS } from './documentIcons';
import { DocumentStatusBadge } from './DocumentStatusBadge';

type PurchasingKind = keyof typeof purchasingReducers;
type RequisitionKind = Exclude<PurchasingKind, 'purchaseOrder.changeStatus'>;

const describeField: ChangePresentation<PurchasingKind>['describeField'] = (
  field,
  value,
  { t, formatter, getRecord, record },
) => {
  if (field === 'status') {
    const reason = record && 'rejectionReason' in record ? record.rejectionReason : null;
    return {
      label: t('purchasing.fields.status'),
      content: <DocumentStatusBadge status={value as DocumentStatus} rejectionReason={reason} />,
    };
  }
  if (field === 'description')
    return { label: t('purchasing.fields.description'), content: String(value) };
  if (field === 'woId') {
    const content =
      typeof value === 'string'
        ? (getRecord('workOrder', value)?.wonum ?? t('purchasing.form.unavailableWorkOrder'))
        : t('purchasing.form.noWorkOrder');
    return { label: t('purchasing.fields.workOrder'), content };
  }
  const lineTexts = (value as PayloadOf<'requisition.update'>['lines']).map(
    ({ itemnum, qty, requiredDate }) =>
      joinDetails(
        `${formatter.formatNumber(qty)} × ${itemnum}`,
        formatter.formatDate(requiredDate),
      ),
  );
  return { label: t('purchasing.fields.lines'), content: lineTexts.join('\n') };
};

function isRejection({ reason }: { reason?: string | null }): boolean {
  return Boolean(reason);
}

function isUndecided(document: SyncRecord['data']): boolean {
  return 'status' in document && (document.status === 'draft' || document.status === 'WAPPR');
}

const REQUISITION_PRESENTATION: ChangePresentation<RequisitionKind> = {
  icon: DOCUMENT_ICONS.requisition,
  openRecord: (navigation, { prId }) =>
    navigation.navigate('PurchasingDetail', { type: 'requisition', id: prId }),
  openEditor: (navigation, _payload, localId) =>
    navigation.navigate('RequisitionForm', { localId }),
  canReapply: isUndecided,
  describeField,
};

export const purchasingPresentations: ChangePresentations<PurchasingKind> = {
  'requisition.create': REQUISITION_PRESENTATION,
  'requisition.update': REQUISITION_PRESENTATION,
  'requisition.changeStatus': {
    ...REQUISITION_PRESENTATION,
    hasInput: isRejection,
    openEditor: (navigation, { prId: id }, localId) =>
      navigation.navigate('RejectionForm', { type: 'requisition', id, localId }),
  },
  'purchaseOrder.changeStatus': {
    icon: DOCUMENT_ICONS.purchaseOrder,
    openRecord: (navigation, { poId }) =>
      navigation.navigate('PurchasingDetail', { type: 'purchaseOrder', id: poId }),
    hasInput: isRejection,
    openEditor: (navigation, { poId: id }, localId) =>
      navigation.navigate('RejectionForm', { type: 'purchaseOrder', id, localId }),
    canReapply: isUndecided,
    describeField,
  },
};
