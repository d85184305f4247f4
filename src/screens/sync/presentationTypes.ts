import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { SyncRecord } from '../../api/types';
import type { PayloadOf, TransactionKind } from '../../domain/transactions/types';
import type { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Formatter } from '../../i18n/createFormatter';
import type { DescriptionContext } from '../../services/sync/descriptionTypes';

type Navigation = ReturnType<typeof useAppNavigation>;

interface FieldDescription {
  label: string;
  /** The value in the user's words, or a badge. */
  content: string | ReactElement;
}

interface FieldContext extends DescriptionContext {
  formatter: Formatter;
  /** The version of the record that has the value. */
  record: SyncRecord['data'] | undefined;
}

/** How Sync Center shows and opens one kind of change. */
export interface ChangePresentation<Kind extends TransactionKind> {
  icon: LucideIcon;
  openRecord(navigation: Navigation, payload: PayloadOf<Kind>): void;
  /** Opens the form that edits the queued change. Omit it for a change without input. */
  openEditor?(navigation: Navigation, payload: PayloadOf<Kind>, localId: string): void;
  /** For a kind with `openEditor` whose payloads do not all have input. */
  hasInput?(payload: PayloadOf<Kind>): boolean;
  /** `false` if the server would refuse the change on `currentRecord`, so Re-apply is not offered. */
  canReapply?(currentRecord: SyncRecord['data']): boolean;
  /** For a kind that can conflict: one field from its reducer's `getOverwrittenFields`. */
  describeField?(field: string, value: unknown, context: FieldContext): FieldDescription;
}

export type ChangePresentations<Kinds extends TransactionKind = TransactionKind> = {
  [Kind in Kinds]: ChangePresentation<Kind>;
};
