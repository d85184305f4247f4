import { Mutex } from 'async-mutex';
import { without } from 'es-toolkit/array/without';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderSummary } from '../../api/types';
import { projectAvailability, type Availability } from '../../domain/assignments/availability';
import type { PayloadOf } from '../../domain/transactions/types';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useToast } from '../../hooks/useOverlays';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useUserServices } from '../../hooks/useServices';

type Payload = PayloadOf<'workOrder.assign'>;

interface WorkAssigner {
  /** Puts the job in the day of `assignee`, or unassigns it for `null`, and then offers Undo. */
  assignWork: (workOrder: WorkOrderSummary, assignee: Availability | null) => Promise<boolean>;
  /** The work orders whose change is being saved. */
  savingIds: string[];
}

/** With `editedLocalId`, the assignment replaces that queued change, and has no Undo. */
export function useAssignWork(editedLocalId?: string): WorkAssigner {
  const { t } = useTranslation();
  const { queue, queueStore } = useUserServices();
  const { saveChanges } = useSaveChanges();
  const { formatHours } = useFormatter();
  const showToast = useToast();
  const runAction = useDeviceAction();
  const [savingIds, setSavingIds] = useState<string[]>([]);
  // `saveChanges` ignores a call during another, and the next drop can come before the answer.
  const [mutex] = useState(() => new Mutex());

  async function savePayload(payload: Payload): Promise<boolean> {
    setSavingIds((ids) => [...ids, payload.woId]);
    const isSaved = await mutex.runExclusive(() =>
      saveChanges([{ kind: 'workOrder.assign', payload }], { editedLocalId, isOneTapAction: true }),
    );
    setSavingIds((ids) => without(ids, payload.woId));
    return isSaved;
  }

  function findUnsentLocalId(woId: string): string | undefined {
    const transaction = queueStore
      .getState()
      .transactions.findLast(
        ({ kind, payload }) => kind === 'workOrder.assign' && payload.woId === woId,
      );
    return transaction?.state === 'sending' ? undefined : transaction?.localId;
  }

  /** Discards the assignment if it is still in the queue, and otherwise restores the old values. */
  async function undoAssignment(original: WorkOrderSummary): Promise<string | void> {
    const { id: woId, wonum, rowstamp, assignedTo, scheduledDate } = original;
    const localId = findUnsentLocalId(woId);
    if (localId) await queue.discardChange(localId);
    else if (!(await savePayload({ woId, rowstamp, assignedTo, scheduledDate }))) return;
    return t('assignments.saved.undone', { wonum });
  }

  function reportAssignment(original: WorkOrderSummary, assignee: Availability | null): void {
    const freeHours = assignee ? projectAvailability(assignee, original).freeHours : 0;
    const assignedKey = freeHours < 0 ? 'overAssigned' : 'assigned';
    const message = t(`assignments.saved.${assignee ? assignedKey : 'unassigned'}`, {
      wonum: original.wonum,
      name: assignee?.member.displayName ?? '',
      hours: formatHours(-freeHours),
    });
    showToast({
      message: findUnsentLocalId(original.id) ? t('saving.queued', { message }) : message,
      tone: freeHours < 0 ? 'warning' : 'success',
      action: editedLocalId
        ? undefined
        : {
            label: t('assignments.saved.undo'),
            onPress: () => void runAction(() => undoAssignment(original)),
          },
    });
  }

  async function assignWork(
    workOrder: WorkOrderSummary,
    assignee: Availability | null,
  ): Promise<boolean> {
    const isSaved = await savePayload({
      woId: workOrder.id,
      rowstamp: workOrder.rowstamp,
      assignedTo: assignee?.member.id ?? null,
      scheduledDate: assignee?.date ?? null,
    });
    if (isSaved) reportAssignment(workOrder, assignee);
    return isSaved;
  }

  return { assignWork, savingIds };
}
