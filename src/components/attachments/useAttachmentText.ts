import { useTranslation } from 'react-i18next';

import type { AttachmentItem } from '../../domain/attachments/types';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/createFormatter';
import { formatFileSize } from '../../i18n/formatFileSize';

interface AttachmentText {
  /** "Photo", "Signed by Dana Okafor" or the name of a document. */
  title: string;
  /** "Today 14:00" */
  time: string;
  /** "PDF · 1.2 MB" */
  format: string;
}

export function useAttachmentText(item: AttachmentItem): AttachmentText {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const extensionIndex = item.fileName.lastIndexOf('.');
  const titles = {
    photo: t('attachments.category.photo'),
    signature: t('attachments.signedBy', { name: item.signerName ?? '' }),
    document: item.fileName.slice(0, extensionIndex),
  };
  return {
    title: titles[item.category],
    time: formatDateTime(item.createdAt),
    format: joinDetails(
      item.fileName.slice(extensionIndex + 1).toUpperCase(),
      formatFileSize(item.byteCount, t),
    ),
  };
}
