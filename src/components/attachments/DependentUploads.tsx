import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { findDependentUploads } from '../../domain/attachments/attachmentItems';
import type { Upload } from '../../domain/attachments/types';
import { useOtherApps } from '../../hooks/useOtherApps';
import { useUserServices } from '../../hooks/useServices';
import { useUploads } from '../../hooks/useUploads';
import { joinDetails } from '../../i18n/createFormatter';
import { Icon } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Thumbnail } from './Thumbnail';
import { useAttachmentText } from './useAttachmentText';

function DependentUploadRow({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const { uploads } = useUserServices();
  const { shareFile } = useOtherApps();
  const { title, time } = useAttachmentText(upload);
  return (
    <ListRow
      leading={<Thumbnail item={upload} />}
      title={title}
      subtitle={joinDetails(time, t('attachments.uploads.saveCopy'))}
      trailing={<Icon icon={Share2} color="accent" />}
      onPress={() => shareFile({ path: uploads.getPath(upload), mimeType: upload.mime })}
    />
  );
}

/** The attachments that `uploader.discardChangeWithUploads(localId)` deletes, for its confirmation. */
export function DependentUploads({ localId }: { localId: string }): ReactElement | null {
  const { t } = useTranslation();
  const transactions = useStore(useUserServices().queueStore, (state) => state.transactions);
  const uploads = findDependentUploads(useUploads(), transactions, localId);
  if (uploads.length === 0) return null;
  return (
    <ListCard title={t('attachments.uploads.dependents', { count: uploads.length })}>
      {uploads.map((upload) => (
        <DependentUploadRow key={upload.localId} upload={upload} />
      ))}
    </ListCard>
  );
}
