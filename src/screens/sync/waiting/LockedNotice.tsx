import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../../components/NoticeCard';

/** Says why a change with an unknown outcome cannot be edited or discarded. */
export function LockedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <NoticeCard
      tone="warning"
      icon={LockKeyhole}
      title={t('sync.locked.title')}
      message={t('sync.locked.message')}
    />
  );
}
