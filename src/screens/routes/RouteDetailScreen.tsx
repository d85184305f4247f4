import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { RecordHeading } from '../../components/layout/RecordHeading';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { ReadFallback } from '../../components/ReadFallback';
import { StateView } from '../../components/StateView';
import type { Route } from '../../domain/routes/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasGrant } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { describeLastInspection, describeRoute, describeStopTarget } from './routeText';
import { StartRouteButton } from './StartRouteButton';
import { StopNumber } from './StopNumber';

function PastResultsLink({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { routeId, description: routeDescription } = route;
  return (
    <ListCard>
      <ListRow
        icon={ClipboardList}
        title={t('routes.results.title')}
        subtitle={describeLastInspection(route, formatter, t)}
        onPress={() => navigation.navigate('PastResults', { routeId, routeDescription })}
      />
    </ListCard>
  );
}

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
      <ListCard title={t('routes.detail.stops')}>
        {stops.map((stop, index) => (
          <ListRow
            key={stop.seq}
            leading={<StopNumber stopNumber={index + 1} />}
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
  const route = read.data;

  if (!route) {
    return (
      <Screen title={t('routes.route')}>
        <ReadFallback read={read} />
      </Screen>
    );
  }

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
      actionBar={canPerform && route.stops.length > 0 && <StartRouteButton routeId={routeId} />}
      onRefresh={read.refresh}
    >
      <PastResultsLink route={route} />
      <RouteStops route={route} />
    </Screen>
  );
}

export function RouteDetailScreen({ route }: ScreenProps<'RouteDetail'>): ReactElement {
  return <RouteDetail {...route.params} />;
}
