import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { SegmentedChoice } from '../../components/forms/SegmentedChoice';
import { Column, Row } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { useColumnCount } from '../../components/layout/paneContext';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { joinDetails } from '../../i18n/createFormatter';
import { useModules, useOpenModule } from '../useModules';
import { AccountCard } from './AccountCard';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings, adapters } = useServices();
  const { appearance, serverUrl, serverVersion } = useStore(settings.store);
  const { user, site } = useProfile();
  const { modules } = useModules();
  const openModule = useOpenModule();
  const columnCount = useColumnCount();

  return (
    <Screen title={t('common.tabs.more')} layout="wide">
      <Grid columnCount={columnCount} gap="md">
        <Column>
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
        </Column>
        <Column>
          <Card title={t('more.settings')}>
            <SegmentedChoice
              label={t('more.appearance.title')}
              options={APPEARANCES.map((value) => ({
                value,
                label: t(`more.appearance.${value}`),
              }))}
              value={appearance}
              onChange={(value) => void settings.update({ appearance: value })}
            />
          </Card>
          <AccountCard />
          <ListCard title={t('more.about')}>
            {serverUrl && <DetailRow label={t('more.server')} value={serverUrl} />}
            {serverVersion && <DetailRow label={t('more.serverVersion')} value={serverVersion} />}
            <DetailRow label={t('more.appVersion')} value={adapters.appVersion} />
          </ListCard>
        </Column>
      </Grid>
    </Screen>
  );
}
