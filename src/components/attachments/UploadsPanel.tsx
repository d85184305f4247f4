import { partition } from 'es-toolkit/array/partition';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { findUploadsWaitingFor, isUnsent } from '../../domain/attachments/attachmentItems';
import type { Upload } from '../../domain/attachments/types';
import { useUserServices } from '../../hooks/useServices';
import { useUploads } from '../../hooks/useUploads';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../layout/Flex';
import { ListCard } from '../ListCard';
import { NoticeCard } from '../NoticeCard';
import { StateView } from '../StateView';
import { FailedUploadCard } from './FailedUploadCard';
import { ImageRow } from './ImageRow';

const MAX_RECENT_COUNT = 20;

interface UploadListProps {
  title?: string;
  uploads: Upload[];
}

function UploadList({ title, uploads }: UploadListProps): ReactElement | null {
  if (uploads.length === 0) return null;
  return (
    <ListCard title={title}>
      {uploads.map((upload) => (
        <ImageRow
          key={upload.localId}
          item={upload}
          ownerLabel={upload.ownerLabel}
          isStateHidden={!isUnsent(upload)}
        />
      ))}
    </ListCard>
  );
}

/** The content of Sync Center's Uploads tab. */
export function UploadsPanel(): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const transactions = useStore(services.queueStore, (state) => state.transactions);
  const uploads = useUploads();

  if (uploads.length === 0) {
    return (
      <StateView
        icon={CloudCheck}
        tone="success"
        title={t('attachments.uploads.emptyTitle')}
        advice={t('attachments.uploads.emptyAdvice')}
      />
    );
  }

  const [unsent, done] = partition(uploads, isUnsent);
  const [failed, active] = partition(unsent, ({ uploadState }) => uploadState === 'failed');
  const blockedCount = findUploadsWaitingFor(active, transactions).length;
  return (
    <>
      <Column gap="none">
        <AppText role="heading" variant="heading">
          {t('attachments.uploads.heading', { count: unsent.length })}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('attachments.uploads.advice', { count: unsent.length })}
        </AppText>
      </Column>
      {failed.length > 1 && (
        <Button
          variant="outline"
          icon={RotateCw}
          label={t('attachments.uploads.retryAll')}
          onPress={() =>
            Promise.all(failed.map(({ localId }) => services.uploads.retryUpload(localId)))
          }
        />
      )}
      {failed.map((upload) => (
        <FailedUploadCard key={upload.localId} upload={upload} />
      ))}
      {blockedCount > 0 && (
        <NoticeCard
          tone="info"
          icon={RefreshCw}
          title={t('attachments.uploads.syncFirst')}
          message={t('attachments.uploads.waitsForOwner', { count: blockedCount })}
        />
      )}
      <UploadList uploads={active} />
      <UploadList
        title={t('attachments.uploads.recent')}
        uploads={done.slice(-MAX_RECENT_COUNT).reverse()}
      />
    </>
  );
}
