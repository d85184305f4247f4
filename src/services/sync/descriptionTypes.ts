import type { TFunction } from 'i18next';

import type { RecordLookup } from '../../domain/records/recordKeys';
import type { PayloadOf, TransactionKind } from '../../domain/transactions/types';

export interface ChangeDescription {
  /** What the change does, for example "Log 2 h of labor". */
  title: string;
  /** What it applies to, for example "WO-1042". */
  subject: string;
}

export interface DescriptionContext {
  t: TFunction;
  /** Returns a record that the change refers to, if its copy is on the device. */
  getRecord: RecordLookup;
}

export type ChangeDescribers<Kinds extends TransactionKind = TransactionKind> = {
  [Kind in Kinds]: (payload: PayloadOf<Kind>, context: DescriptionContext) => ChangeDescription;
};
