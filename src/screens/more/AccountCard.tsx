import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQueuedCount } from '../../hooks/useConnectionStatus';
import { useConfirm } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useUnsentUploadCount } from '../../hooks/useUploads';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const queuedCount = useQueuedCount();
  const uploadCount = useUnsentUploadCount();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const message = t('more.unsentWork', { count: queuedCount + uploadCount });

  async function signOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('more.signOutTitle'),
      message,
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) await auth.signOut();
  }

  async function changeServer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('more.changeServerTitle'),
      message,
      confirmLabel: t('auth.changeServer'),
    });
    if (isConfirmed) await auth.selectServer(null);
  }

  return (
    <ListCard title={t('more.account')}>
      <ListRow
        icon={KeyRound}
        title={t('auth.changePassword.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow icon={Server} title={t('auth.changeServer')} onPress={changeServer} />
      <ListRow icon={LogOut} tone="danger" title={t('auth.signOut')} onPress={signOut} />
    </ListCard>
  );
}
