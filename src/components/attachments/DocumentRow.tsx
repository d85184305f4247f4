import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isImage } from '../../domain/attachments/attachmentItems';
import type { AttachmentItem } from '../../domain/attachments/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUserServices } from '../../hooks/useServices';
import { joinDetails } from '../../i18n/createFormatter';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { useAttachmentText } from './useAttachmentText';

export function DocumentRow({ item }: { item: AttachmentItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, format } = useAttachmentText(item);
  const isOnDevice = useStore(useUserServices().downloadedFiles.store, ({ files }) =>
    files.some(({ localId }) => localId === item.localId),
  );
  return (
    <ListRow
      icon={isImage(item) ? FileImage : FileText}
      tone="accent"
      title={title}
      subtitle={joinDetails(
        format,
        t(isOnDevice ? 'attachments.onDevice' : 'attachments.notOnDevice'),
      )}
      trailing={
        isOnDevice ? (
          <Icon icon={CircleCheck} color="success" />
        ) : (
          <Icon icon={Download} color="muted" />
        )
      }
      onPress={() => navigation.navigate('AttachmentViewer', { items: [item] })}
    />
  );
}
