import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useOverlays';

/** Returns a function that asks whether to discard unsaved input, for a form in a sheet. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}

/**
 * While `isEdited`, asks before the screen closes by any route: header, hardware Back or swipe.
 * Returns a function that lifts the guard. Call it after a save, before navigating.
 */
export function useUnsavedChangesGuard(isEdited: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLifted = useRef(false);

  usePreventRemove(isEdited, async ({ data }) => {
    if (isLifted.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
