import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useOverlays';

/** Returns a function that asks whether to discard unsaved input, for a form in a sheet. */
export function useDiscardConfirmation(signal?: AbortSignal): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
      signal,
    });
}

/**
 * While `isEdited`, asks before the screen closes by any route: header, hardware Back or swipe.
 * Returns a function that disables the guard and closes its question. Call it after a save.
 */
export function useUnsavedChangesGuard(isEdited: boolean): () => void {
  const navigation = useNavigation();
  const [guard] = useState(() => new AbortController());
  const confirmDiscard = useDiscardConfirmation(guard.signal);

  usePreventRemove(isEdited, async ({ data }) => {
    if (guard.signal.aborted || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => guard.abort();
}
