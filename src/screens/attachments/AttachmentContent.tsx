import { noop } from 'es-toolkit/function/noop';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/StateView';
import { isImage } from '../../domain/attachments/attachmentItems';
import type { AttachmentItem } from '../../domain/attachments/types';
import { useAdapters } from '../../hooks/useAdapters';
import type { AttachmentFile } from '../../hooks/useAttachmentFile';
import { useOtherApps } from '../../hooks/useOtherApps';
import { ZoomableImage } from './ZoomableImage';

interface AttachmentContentProps {
  item: AttachmentItem;
  file: AttachmentFile;
  title: string;
  onSwipe: (step: number) => void;
}

/** Shows an image or a PDF, and offers another app for any other file. */
export function AttachmentContent({
  item,
  file,
  title,
  onSwipe,
}: AttachmentContentProps): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useAdapters();
  const { openDocument } = useOtherApps();
  const [hasFailed, setHasFailed] = useState(false);
  const reportError = (): void => setHasFailed(true);

  if (!hasFailed && isImage(item)) {
    return (
      <ZoomableImage
        uri={file.uri}
        accessibilityLabel={title}
        onSwipe={onSwipe}
        onError={reportError}
      />
    );
  }
  if (!hasFailed && item.mime === 'application/pdf') {
    return <PdfView path={file.path} onLoad={noop} onError={reportError} />;
  }

  const reason = hasFailed ? 'undisplayable' : 'external';
  return (
    <StateView
      icon={FileText}
      tone={hasFailed ? 'warning' : 'accent'}
      title={t(`attachments.viewer.${reason}Title`)}
      advice={t(`attachments.viewer.${reason}Advice`)}
      action={{
        icon: ExternalLink,
        label: t('attachments.viewer.openExternally'),
        onPress: () => openDocument(file),
      }}
    />
  );
}
