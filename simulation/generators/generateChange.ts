import { without } from 'es-toolkit';

import type { Change, TransactionKind } from '../../src/domain/transactions/types';
import type { UserServices } from '../../src/services/createUserServices';
import { NotDownloadedError } from '../../src/services/errors';
import { assetGenerators } from './assets';
import {
  createGeneratorContext,
  NoOptionError,
  type Choose,
  type PayloadGenerator,
} from './context';
import { inspectionGenerators } from './inspections';
import { inventoryGenerators } from './inventory';
import { purchasingGenerators } from './purchasing';
import { workOrderGenerators } from './workOrders';
import { workReportGenerators } from './workReports';

/** Covers every kind in the API types, so a new kind does not compile without its generator. */
const GENERATORS: { [Kind in TransactionKind]: PayloadGenerator<Kind> } = {
  ...workOrderGenerators,
  ...workReportGenerators,
  ...inventoryGenerators,
  ...assetGenerators,
  ...inspectionGenerators,
  ...purchasingGenerators,
};

export const TRANSACTION_KINDS = Object.keys(GENERATORS) as TransactionKind[];

/** Returns a change of any kind that the user's screens offer at this moment. */
export async function generateChange(services: UserServices, choose: Choose): Promise<Change> {
  const { grants } = services.sessionStore.getState().profile;
  const context = createGeneratorContext(services, choose);
  let kinds = TRANSACTION_KINDS.filter((kind) => grants.includes(GENERATORS[kind].grant));
  for (;;) {
    const kind = choose(kinds);
    try {
      return { kind, payload: await GENERATORS[kind].generatePayload(context) } as Change;
    } catch (error) {
      if (!(error instanceof NoOptionError || error instanceof NotDownloadedError)) throw error;
      kinds = without(kinds, kind);
    }
  }
}
