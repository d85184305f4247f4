import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useOpenFormRegistration } from '../../hooks/useOpenFormRegistration';
import { useToast } from '../../hooks/useOverlays';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';

interface SaveCapture {
  /** Resolves to whether `storeFile` succeeded. A call during another, or after closing, does nothing. */
  saveCapture: (storeFile: () => Promise<void>) => Promise<boolean>;
  closeScreen: (successMessage: string) => void;
  errorMessage: string | null;
}

/** What the camera and the signature pad share. Leaving asks first while `hasUnsavedInput`. */
export function useSaveCapture(hasUnsavedInput: boolean): SaveCapture {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const playFeedback = useHapticFeedback();
  const showToast = useToast();
  const liftGuard = useUnsavedChangesGuard(hasUnsavedInput);
  const [hasFailed, setHasFailed] = useState(false);
  const isLocked = useRef(false);
  useOpenFormRegistration();

  async function saveCapture(storeFile: () => Promise<void>): Promise<boolean> {
    if (isLocked.current) return false;
    isLocked.current = true;
    const isSaved = await storeFile().then(
      () => true,
      () => false,
    );
    isLocked.current = false;
    setHasFailed(!isSaved);
    playFeedback(isSaved ? 'success' : 'error');
    return isSaved;
  }

  function closeScreen(message: string): void {
    isLocked.current = true;
    showToast({ message });
    liftGuard();
    navigation.goBack();
  }

  return { saveCapture, closeScreen, errorMessage: hasFailed ? t('saving.storageFailed') : null };
}
