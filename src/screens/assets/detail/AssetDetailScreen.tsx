import type { ReactElement } from 'react';

import type { Asset } from '../../../domain/assets/types';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { AssetOverview } from './AssetOverview';
import { TabbedDetail, type DetailTab } from './TabbedDetail';
import { WorkTab } from './WorkTab';

const TABS: DetailTab<Asset>[] = [
  { key: 'details', renderContent: (asset) => <AssetOverview asset={asset} /> },
  {
    key: 'work',
    grant: 'workorders.read',
    isList: true,
    renderContent: ({ assetnum }) => <WorkTab assetnum={assetnum} />,
  },
];

export function AssetDetail({ assetnum, tab }: RootParamList['AssetDetail']): ReactElement {
  return (
    <TabbedDetail
      type="asset"
      id={assetnum}
      tabs={TABS}
      initialTab={tab}
      renderActionBar={() => null}
    />
  );
}

export function AssetDetailScreen({ route }: ScreenProps<'AssetDetail'>): ReactElement {
  return <AssetDetail key={route.params.assetnum} {...route.params} />;
}
