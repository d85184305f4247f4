import { getNextTemporaryPrnum } from '../../src/domain/purchasing/documents';
import type { PayloadOf } from '../../src/domain/transactions/types';
import {
  DATES,
  readDisplayedRecords,
  TEXTS,
  type Choose,
  type GeneratorContext,
  type PayloadGenerators,
} from './context';

type Content = Pick<PayloadOf<'requisition.create'>, 'description' | 'status' | 'lines'>;

async function chooseContent({ choose, services }: GeneratorContext): Promise<Content> {
  const items = await readDisplayedRecords(services, 'item');
  const lines = choose([[choose(items)], items]).map(({ itemnum }) => ({
    itemnum,
    qty: choose([0.1, 1.5, 12]),
    requiredDate: choose(DATES),
  }));
  return { description: choose(TEXTS), status: choose(['draft', 'WAPPR']), lines };
}

function chooseDecision(choose: Choose): { status: 'APPR' | 'CAN'; reason?: string } {
  return choose([{ status: 'APPR' }, { status: 'CAN', reason: choose(TEXTS) }]);
}

export const purchasingGenerators: PayloadGenerators<'requisition' | 'purchaseOrder'> = {
  'requisition.create': {
    grant: 'requisitions.create',
    async generatePayload(context) {
      const { choose, createUuid, services } = context;
      return {
        ...(await chooseContent(context)),
        prId: createUuid(),
        temporaryPrnum: getNextTemporaryPrnum(services.queueStore.getState().transactions),
        woId: choose([null, ...(await readDisplayedRecords(services, 'workOrder'))])?.id,
      };
    },
  },
  'requisition.update': {
    grant: 'requisitions.create',
    async generatePayload(context) {
      const draft = await context.chooseRecord('requisition', ({ status }) => status === 'draft');
      return { ...(await chooseContent(context)), prId: draft.id, rowstamp: draft.rowstamp };
    },
  },
  'requisition.changeStatus': {
    grant: 'requisitions.create',
    async generatePayload({ choose, chooseRecord, services }) {
      const canApprove = services.sessionStore
        .getState()
        .profile.grants.includes('requisitions.approve');
      const requisition = await chooseRecord(
        'requisition',
        ({ status }) => status === 'draft' || (status === 'WAPPR' && canApprove),
      );
      const { id: prId, rowstamp } = requisition;
      return requisition.status === 'draft'
        ? { prId, rowstamp, status: choose(['WAPPR', 'CAN']) }
        : { prId, rowstamp, ...chooseDecision(choose) };
    },
  },
  'purchaseOrder.changeStatus': {
    grant: 'purchaseorders.approve',
    async generatePayload({ choose, chooseRecord }) {
      const order = await chooseRecord('purchaseOrder', ({ status }) => status === 'WAPPR');
      return { poId: order.id, rowstamp: order.rowstamp, ...chooseDecision(choose) };
    },
  },
};
