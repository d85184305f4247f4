import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnection, useOfflineReadiness } from '../../hooks/useConnectionStatus';
import { useUserServices } from '../../hooks/useServices';
import { SwitchRow } from '../forms/SwitchRow';
import { ListCard } from '../ListCard';

/** The app's only offer to go offline. It renders nothing unless offline data is ready. */
export function WorkOfflineCard(): ReactElement | null {
  const { t } = useTranslation();
  const { connection } = useUserServices();
  const { isWorkingOffline } = useConnection();
  const readiness = useOfflineReadiness();
  if (readiness !== 'ready' && !isWorkingOffline) return null;

  return (
    <ListCard>
      <SwitchRow
        icon={CloudOff}
        title={t('connection.workOffline')}
        subtitle={t('connection.workOfflineHint')}
        value={isWorkingOffline}
        onChange={(isOn) =>
          connection.dispatchEvent(isOn ? 'workOfflineStarted' : 'workOfflineEnded')
        }
      />
    </ListCard>
  );
}
