import { useMemo, type ReactElement } from 'react';

import type { Location } from '../../../domain/assets/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { AssetList } from '../list/AssetList';
import { LocationOverview } from './LocationOverview';
import { TabbedDetail, type DetailTab } from './TabbedDetail';
import { WorkTab } from './WorkTab';

function AssetsTab({ location }: { location: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <AssetList
      filter={useMemo(() => ({ location }), [location])}
      search=""
      selectedId={null}
      onOpen={(assetnum) => navigation.push('AssetDetail', { assetnum })}
    />
  );
}

const TABS: DetailTab<Location>[] = [
  { key: 'details', renderContent: (location) => <LocationOverview location={location} /> },
  { key: 'assets', isList: true, renderContent: ({ id }) => <AssetsTab location={id} /> },
  {
    key: 'work',
    grant: 'workorders.read',
    isList: true,
    renderContent: ({ id }) => <WorkTab location={id} />,
  },
];

export function LocationDetail({ location, tab }: RootParamList['LocationDetail']): ReactElement {
  return (
    <TabbedDetail
      type="location"
      id={location}
      tabs={TABS}
      initialTab={tab}
      renderActionBar={() => null}
    />
  );
}

export function LocationDetailScreen({ route }: ScreenProps<'LocationDetail'>): ReactElement {
  return <LocationDetail key={route.params.location} {...route.params} />;
}
