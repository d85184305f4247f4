import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/forms/SearchField';
import { ListDetailLayout, type ListSelection } from '../../components/layout/ListDetailLayout';
import { Screen } from '../../components/layout/Screen';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { PagedList } from '../../components/lists/PagedList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedList } from '../../hooks/usePagedList';
import { createRouteListSource } from '../../services/routes/sources';
import { RouteCard } from './RouteCard';
import { RouteDetail } from './RouteDetailScreen';
import { useOpenInspections } from './useOpenInspections';

function RouteList({ selectedId, onOpen }: ListSelection): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const list = usePagedList(useMemo(() => createRouteListSource(search), [search]));
  const openInspections = useOpenInspections().data;
  const searchLabel = t('routes.list.search');

  return (
    <Screen title={t('routes.title')} layout="fill">
      <ListToolbar>
        <SearchField
          accessibilityLabel={searchLabel}
          placeholder={searchLabel}
          onSearch={setSearch}
        />
      </ListToolbar>
      <PagedList
        accessibilityLabel={t('routes.title')}
        list={list}
        filter={{ search }}
        renderRow={(route) => (
          <RouteCard
            route={route}
            openInspection={openInspections?.find(({ routeId }) => routeId === route.id)}
            isSelected={route.id === selectedId}
            onPress={() => onOpen(route.id)}
          />
        )}
        emptyState={{
          icon: RouteIcon,
          title: t('routes.list.emptyTitle'),
          advice: t('routes.list.emptyAdvice'),
        }}
      />
    </Screen>
  );
}

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListDetailLayout
      renderList={(selection) => <RouteList {...selection} />}
      renderDetail={(routeId) => <RouteDetail routeId={routeId} />}
      onNavigate={(routeId) => navigation.navigate('RouteDetail', { routeId })}
      emptyDetail={{
        icon: RouteIcon,
        title: t('routes.list.selectTitle'),
        advice: t('routes.list.selectAdvice'),
      }}
    />
  );
}
