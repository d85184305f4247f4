import { millisecondsInMinute } from 'date-fns/constants';
import { compact } from 'es-toolkit/array/compact';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { StateView } from '../../../components/StateView';
import { useLastSyncAt } from '../../../hooks/useConnectionStatus';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSyncAction } from '../../../hooks/useSyncAction';
import { useUnsentUploadCount } from '../../../hooks/useUploads';
import { listStyles } from '../listStyles';

export function EmptyQueue(): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatter();
  const lastSyncAt = useLastSyncAt();
  const hasUploads = useUnsentUploadCount() > 0;
  const syncQueue = useSyncAction();
  useCurrentTime(millisecondsInMinute);
  const sentences = compact([
    lastSyncAt && t('sync.empty.lastSync', { timeAgo: formatTimeAgo(lastSyncAt) }),
    t(hasUploads ? 'sync.empty.uploadsAdvice' : 'sync.empty.advice'),
  ]);

  return (
    <ScrollView contentContainerStyle={listStyles.emptyContent}>
      <StateView
        icon={CloudCheck}
        tone="success"
        title={t(hasUploads ? 'sync.empty.uploadsTitle' : 'sync.empty.title')}
        advice={sentences.join(' ')}
        action={{
          variant: 'outline',
          icon: RefreshCw,
          label: t('connection.syncNow'),
          onPress: syncQueue,
        }}
      />
    </ScrollView>
  );
}
