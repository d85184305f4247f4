import Info from 'lucide-react-native/icons/info';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { RecordHeading } from '../../components/layout/RecordHeading';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { ReadFallback } from '../../components/ReadFallback';
import { StateView } from '../../components/StateView';
import { TopTabs } from '../../components/TopTabs';
import type { Route } from '../../domain/routes/types';
import { useHasGrant } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { PastResults } from './results/PastResults';
import { describeRoute, describeStopTarget } from './routeText';
import { StartRouteButton } from './StartRouteButton';
import { StopNumber } from './StopNumber';

const TAB_KEYS = ['stops', 'results'] as const;

function RouteStops({ route: { instructions, stops } }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  if (stops.length === 0) {
    return (
      <StateView
        icon={RouteOff}
        title={t('routes.detail.noStopsTitle')}
        advice={t('routes.detail.noStopsAdvice')}
      />
    );
  }
  return (
    <>
      {instructions ? (
        <NoticeCard
          tone="info"
          icon={Info}
          title={t('routes.detail.instructions')}
          message={instructions}
        />
      ) : null}
      <ListCard>
        {stops.map((stop, index) => (
          <ListRow
            key={stop.seq}
            leading={<StopNumber position={index + 1} />}
            title={stop.description}
            subtitle={describeStopTarget(stop)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function RouteDetail({ routeId }: { routeId: string }): ReactElement {
  const { t } = useTranslation();
  const read = useRecord('route', routeId);
  const canPerform = useHasGrant('routes.perform');
  const [tabKey, setTabKey] = useState<(typeof TAB_KEYS)[number]>('stops');
  const route = read.data;

  if (!route) {
    return (
      <Screen title={t('routes.route')}>
        <ReadFallback read={read} />
      </Screen>
    );
  }

  const tabs = TAB_KEYS.map((key) => ({ key, label: t(`routes.detail.${key}`) }));
  const heading = (
    <RecordHeading title={route.description}>
      <AppText variant="caption" color="onHeaderMuted">
        {describeRoute(route, t)}
      </AppText>
    </RecordHeading>
  );
  return (
    <Screen
      title={t('routes.route')}
      headerContent={heading}
      tabs={<TopTabs tabs={tabs} selectedKey={tabKey} onSelect={setTabKey} />}
      layout={tabKey === 'stops' ? 'column' : 'fill'}
      actionBar={canPerform && route.stops.length > 0 && <StartRouteButton routeId={routeId} />}
      onRefresh={read.refresh}
    >
      {tabKey === 'stops' ? <RouteStops route={route} /> : <PastResults routeId={routeId} />}
    </Screen>
  );
}

export function RouteDetailScreen({ route }: ScreenProps<'RouteDetail'>): ReactElement {
  return <RouteDetail {...route.params} />;
}
