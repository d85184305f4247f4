import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import type { Permission } from '../../hooks/usePermission';

export function LocationPermissionNotice({
  permission,
  requestPermission,
}: Permission): ReactElement | null {
  const { t } = useTranslation();
  if (permission === null || permission === 'granted') return null;
  return (
    <NoticeCard
      tone="warning"
      icon={LocateOff}
      title={t('map.noPermission.title')}
      message={t('map.noPermission.message')}
      onPress={() => void requestPermission()}
    />
  );
}
