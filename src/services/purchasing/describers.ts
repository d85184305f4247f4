import type { purchasingReducers } from '../../domain/purchasing/reducers';
import type { ChangeDescribers, DescriptionContext } from '../sync/descriptionTypes';

function getPrnum({ prId }: { prId: string }, { t, getRecord }: DescriptionContext): string {
  return getRecord('requisition', prId)?.prnum ?? t('purchasing.requisition.name');
}

export const purchasingDescribers: ChangeDescribers<keyof typeof purchasingReducers> = {
  'requisition.create': (payload, context) => ({
    title: context.t(`purchasing.changes.create.${payload.status}`, {
      description: payload.description,
    }),
    subject: getPrnum(payload, context),
  }),
  'requisition.update': (payload, context) => ({
    title: context.t(`purchasing.changes.update.${payload.status}`),
    subject: getPrnum(payload, context),
  }),
  'requisition.changeStatus': (payload, context) => ({
    title: context.t(
      `purchasing.changes.requisition.${payload.reason ? 'rejected' : payload.status}`,
    ),
    subject: getPrnum(payload, context),
  }),
  'purchaseOrder.changeStatus': ({ poId, status }, { t, getRecord }) => ({
    title: t(`purchasing.changes.purchaseOrder.${status}`),
    subject: getRecord('purchaseOrder', poId)?.ponum ?? t('purchasing.purchaseOrder.name'),
  }),
};
