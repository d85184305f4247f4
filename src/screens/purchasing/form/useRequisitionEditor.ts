import { pick } from 'es-toolkit/object/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextTemporaryPrnum } from '../../../domain/purchasing/documents';
import { buildLines } from '../../../domain/purchasing/reducers';
import type { Requisition } from '../../../domain/purchasing/types';
import { createRecordLookup } from '../../../domain/records/recordKeys';
import type { Change } from '../../../domain/transactions/types';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useUserServices } from '../../../hooks/useServices';
import type { RequisitionInput } from './requisitionForm';

type SavedStatus = 'draft' | 'WAPPR';

interface RequisitionEditor {
  prId: string;
  /** The content of the draft or the queued change; `undefined` for a new requisition. */
  initialInput: RequisitionInput | undefined;
  saveRequisition: (input: RequisitionInput, status: SavedStatus) => Promise<boolean>;
  errorMessage: string | null;
}

/** Saves a new requisition, an edit of `draft`, or an edit of the queued change `localId`. */
export function useRequisitionEditor(
  draft: Requisition | undefined,
  localId: string | undefined,
): RequisitionEditor {
  const { t } = useTranslation();
  const { adapters, queueStore } = useUserServices();
  const { saveChanges, errorMessage } = useSaveChanges();
  const queuedCreation = useQueuedTransaction('requisition.create', localId)?.payload;
  const queuedUpdate = useQueuedTransaction('requisition.update', localId)?.payload;
  const queuedPayload = queuedCreation ?? queuedUpdate;

  const [prId] = useState(() => queuedPayload?.prId ?? draft?.id ?? adapters.createUuid());
  const [rowstamp] = useState((queuedUpdate ?? draft)?.rowstamp);
  const [initialInput] = useState(() => {
    if (!queuedPayload) return draft;
    const { pendingRecords, serverCopies } = queueStore.getState();
    const getRecord = createRecordLookup(pendingRecords, serverCopies);
    const { description, woId = getRecord('requisition', prId)?.woId ?? null } = queuedPayload;
    return { description, woId, lines: buildLines(queuedPayload, getRecord) };
  });

  function buildChange(input: RequisitionInput, status: SavedStatus): Change {
    const lines = input.lines.map((line) => pick(line, ['itemnum', 'qty', 'requiredDate']));
    const content = { ...input, prId, status, lines };
    if (rowstamp !== undefined)
      return { kind: 'requisition.update', payload: { ...content, rowstamp } };
    const temporaryPrnum =
      queuedCreation?.temporaryPrnum ?? getNextTemporaryPrnum(queueStore.getState().transactions);
    return { kind: 'requisition.create', payload: { ...content, temporaryPrnum } };
  }

  return {
    prId,
    initialInput,
    saveRequisition: (input, status) =>
      saveChanges([buildChange(input, status)], {
        successMessage: t(
          status === 'draft' ? 'purchasing.draft.saved' : 'purchasing.draft.submitted',
        ),
        editedLocalId: localId,
      }),
    errorMessage,
  };
}
