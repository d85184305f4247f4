import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ValuesByKey } from '../database/storedValueTable';
import { getLastChange, rebaseChanges } from '../domain/transactions/conflicts';
import type { Change } from '../domain/transactions/types';
import { ChangeRejectedError } from '../services/errors';
import { describeSaveError } from '../services/sync/describeSaveError';
import type { SaveOutcome } from '../services/sync/SyncService';
import { useConfirm, useToast } from './useOverlays';
import { useUserServices } from './useServices';

interface SaveOptions {
  /** Confirms the save in a toast, for example "Labor logged". */
  successMessage?: string;
  /** The queued change that Sync Center opened for editing. The first change replaces it. */
  editedLocalId?: string;
  /** Values committed with the changes, such as `null` for a timer that became a labor entry. */
  storedValues?: ValuesByKey;
  /** For an action without a form: a dialog shows the failure. */
  isOneTapAction?: boolean;
}

interface SaveChanges {
  /** Resolves to whether the changes were saved. A call during another one does nothing. */
  saveChanges: (changes: Change[], options?: SaveOptions) => Promise<boolean>;
  isSaving: boolean;
  /** Why the last save failed, for the form to show above its intact input. */
  errorMessage: string | null;
}

/** How every form and one-tap action saves, in either mode. */
export function useSaveChanges(): SaveChanges {
  const { t } = useTranslation();
  const { sync, queue, adapters } = useUserServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isSavingRef = useRef(false);

  /** Returns `null` if the user keeps another user's version. */
  async function saveWithReapply(
    changes: Change[],
    options: SaveOptions,
  ): Promise<SaveOutcome | null> {
    try {
      return await sync.saveChanges(changes, options.storedValues);
    } catch (error) {
      if (!(error instanceof ChangeRejectedError) || !error.currentRecord) throw error;
      const name = getLastChange(error.currentRecord).userName ?? t('saving.anotherUser');
      const isConfirmed = await confirm({
        title: error.message,
        message: t('saving.conflictMessage', { name }),
        confirmLabel: t('saving.reapply'),
        cancelLabel: t('saving.keepTheirs'),
      });
      if (!isConfirmed) return null;
      return saveWithReapply(rebaseChanges(changes, error.currentRecord), options);
    }
  }

  async function saveOrReplace(
    changes: Change[],
    options: SaveOptions,
  ): Promise<SaveOutcome | null> {
    const [change] = changes;
    if (!options.editedLocalId || !change) return saveWithReapply(changes, options);
    await queue.replaceChange(options.editedLocalId, change);
    return 'queued';
  }

  function reportSuccess(outcome: SaveOutcome, { successMessage: message }: SaveOptions): void {
    adapters.haptics.playFeedback('success');
    if (!message) return;
    showToast({ message: outcome === 'queued' ? t('saving.queued', { message }) : message });
  }

  function reportFailure(error: unknown, { isOneTapAction }: SaveOptions): void {
    adapters.haptics.playFeedback('error');
    const message = describeSaveError(error, t);
    setErrorMessage(message);
    if (!isOneTapAction) return;
    const confirmLabel = t('common.close');
    void confirm({ title: t('saving.notSaved'), message, confirmLabel, cancelLabel: null });
  }

  async function saveChanges(changes: Change[], options: SaveOptions = {}): Promise<boolean> {
    if (isSavingRef.current) return false;
    isSavingRef.current = true;
    setIsSaving(true);
    setErrorMessage(null);
    try {
      const outcome = await saveOrReplace(changes, options);
      if (outcome) reportSuccess(outcome, options);
      return outcome !== null;
    } catch (error) {
      reportFailure(error, options);
      return false;
    } finally {
      isSavingRef.current = false;
      setIsSaving(false);
    }
  }

  return { saveChanges, isSaving, errorMessage };
}
