import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { SegmentedChoice } from '../../components/forms/SegmentedChoice';
import { Column, Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useConfirm } from '../../hooks/useOverlays';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { useUnsentUploadCount } from '../../hooks/useUploads';
import { joinDetails } from '../../i18n/createFormatter';
import { useModules, useOpenModule } from '../useModules';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth, settings, adapters } = useServices();
  const { appearance, serverUrl, serverVersion } = useStore(settings.store);
  const { user, site } = useProfile();
  const { queuedCount } = useConnectionStatus();
  const uploadCount = useUnsentUploadCount();
  const { modules } = useModules();
  const openModule = useOpenModule();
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
    <Screen title={t('common.tabs.more')}>
      <Card>
        <Row gap="lg">
          <Avatar name={user.displayName} size={56} />
          <Column gap="none" isFlexible>
            <AppText variant="heading">{user.displayName}</AppText>
            <AppText variant="caption" color="muted">
              {joinDetails(user.username, site.name)}
            </AppText>
          </Column>
        </Row>
      </Card>
      {modules.length > 0 && (
        <ListCard title={t('home.modules')}>
          {modules.map((appModule) => (
            <ListRow
              key={appModule.route}
              icon={appModule.icon}
              tone="accent"
              title={t(appModule.labelKey)}
              onPress={() => openModule(appModule)}
            />
          ))}
        </ListCard>
      )}
      <Card title={t('more.settings')}>
        <SegmentedChoice
          label={t('more.appearance.title')}
          options={APPEARANCES.map((value) => ({ value, label: t(`more.appearance.${value}`) }))}
          value={appearance}
          onChange={(value) => void settings.update({ appearance: value })}
        />
      </Card>
      <ListCard title={t('more.about')}>
        {serverUrl && <DetailRow label={t('more.server')} value={serverUrl} />}
        {serverVersion && <DetailRow label={t('more.serverVersion')} value={serverVersion} />}
        <DetailRow label={t('more.appVersion')} value={adapters.appVersion} />
      </ListCard>
      <ListCard>
        <ListRow
          icon={KeyRound}
          title={t('auth.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow icon={Server} title={t('auth.changeServer')} onPress={changeServer} />
        <ListRow icon={LogOut} tone="danger" title={t('auth.signOut')} onPress={signOut} />
      </ListCard>
    </Screen>
  );
}
