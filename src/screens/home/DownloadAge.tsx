import { millisecondsInMinute } from 'date-fns/constants';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Flex';
import { useConnection } from '../../hooks/useConnectionStatus';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useUserServices } from '../../hooks/useServices';

/** Says how old the portlets are while the app is Offline. */
export function DownloadAge(): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatter();
  const { mode } = useConnection();
  const lastDownloadAt = useStore(
    useUserServices().offlineDataStore,
    (state) => state.lastDownloadAt,
  );
  useCurrentTime(millisecondsInMinute);
  if (mode === 'online' || !lastDownloadAt) return null;

  return (
    <Row>
      <Icon icon={History} color="muted" size={16} />
      <AppText variant="caption" color="muted">
        {t('home.downloadedFigures', { timeAgo: formatTimeAgo(lastDownloadAt) })}
      </AppText>
    </Row>
  );
}
