import { groupBy } from 'es-toolkit/array/groupBy';
import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUpload, mergeAttachments } from '../../domain/attachments/attachmentItems';
import type { Attachment, AttachmentOwner } from '../../domain/attachments/types';
import { useCapture } from '../../hooks/useCapture';
import { useUploads } from '../../hooks/useUploads';
import { ActionTile } from '../ActionTile';
import { Card } from '../Card';
import { Grid } from '../layout/Grid';
import { ListCard } from '../ListCard';
import { StateView } from '../StateView';
import { DocumentRow } from './DocumentRow';
import { FailedUploadCard } from './FailedUploadCard';
import { ImageRow } from './ImageRow';
import { PhotoGrid } from './PhotoGrid';

export interface AttachmentsProps {
  owner: AttachmentOwner;
  /** The `attachments` of the owner's record. */
  attachments: Attachment[];
}

interface AttachmentsPanelProps extends AttachmentsProps {
  isReadOnly?: boolean;
}

/** The content of a record's Attachments tab. */
export function AttachmentsPanel({
  owner,
  attachments,
  isReadOnly,
}: AttachmentsPanelProps): ReactElement {
  const { t } = useTranslation();
  const { canCapture, takePhotos, captureSignature } = useCapture(owner);
  const items = mergeAttachments(owner, attachments, useUploads());
  const {
    photo: photos = [],
    signature: signatures = [],
    document: documents = [],
  } = groupBy(items, ({ category }) => category);
  const failedUploads = items
    .filter(isUpload)
    .filter(({ uploadState }) => uploadState === 'failed');
  const canAdd = canCapture && !isReadOnly;
  const canSign = owner.ownerType === 'workorder';

  return (
    <>
      {canAdd && (
        <Grid columnCount={canSign ? 2 : 1}>
          <ActionTile icon={Camera} label={t('attachments.takePhoto')} onPress={takePhotos} />
          {canSign && (
            <ActionTile icon={Signature} label={t('attachments.sign')} onPress={captureSignature} />
          )}
        </Grid>
      )}
      {items.length === 0 && (
        <StateView
          icon={Paperclip}
          title={t('attachments.empty.title')}
          advice={t(canAdd ? 'attachments.empty.advice' : 'attachments.empty.readOnlyAdvice')}
        />
      )}
      {failedUploads.map((upload) => (
        <FailedUploadCard key={upload.localId} upload={upload} />
      ))}
      {photos.length > 0 && (
        <Card title={t('attachments.sections.photo')} gap="md">
          <PhotoGrid items={photos} />
        </Card>
      )}
      {signatures.length > 0 && (
        <ListCard title={t('attachments.sections.signature')}>
          {signatures.map((item) => (
            <ImageRow key={item.localId} item={item} />
          ))}
        </ListCard>
      )}
      {documents.length > 0 && (
        <ListCard title={t('attachments.sections.document')}>
          {documents.map((item) => (
            <DocumentRow key={item.localId} item={item} />
          ))}
        </ListCard>
      )}
    </>
  );
}
