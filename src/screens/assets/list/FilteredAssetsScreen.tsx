import type { ReactElement } from 'react';

import type { ScreenProps } from '../../../navigation/types';
import { AssetBrowser } from './AssetBrowser';
import { AssetList } from './AssetList';

export function FilteredAssetsScreen({ route }: ScreenProps<'FilteredAssets'>): ReactElement {
  const { filter, ...browserProps } = route.params;
  return (
    <AssetBrowser
      {...browserProps}
      type="asset"
      renderRows={(search, selection) => (
        <AssetList filter={filter} search={search} {...selection} />
      )}
    />
  );
}
