import { useTranslation } from 'react-i18next';

import type { SharingAdapter } from '../platform/serviceAdapters';
import { useAdapters } from './useAdapters';
import { useToast } from './useOverlays';

/** Hands a file to another app. Where the adapter rejects, these functions show a message. */
export function useOtherApps(): SharingAdapter {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const showToast = useToast();
  const reportFailure = (): void =>
    showToast({ tone: 'warning', message: t('attachments.viewer.noApp') });
  return {
    shareFile: (file) => sharing.shareFile(file).catch(reportFailure),
    openDocument: (file) => sharing.openDocument(file).catch(reportFailure),
  };
}
