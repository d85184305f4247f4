import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../../components/forms/SearchField';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import type { Location } from '../../../domain/assets/types';
import { AssetList } from '../list/AssetList';
import { useAssetSelection } from './useAssetSelection';

export function AssetsTab({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const filter = useMemo(() => ({ location: location.id }), [location.id]);
  const selection = useAssetSelection(location.description, filter);
  return (
    <>
      <ListToolbar>
        <SearchField placeholder={t('assets.list.searchAssets')} onSearch={setSearch} />
      </ListToolbar>
      <AssetList filter={filter} search={search} {...selection} />
    </>
  );
}
