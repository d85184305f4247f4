import Cog from 'lucide-react-native/icons/cog';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListDetailLayout, type ListSelection } from '../../../components/layout/ListDetailLayout';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { ScanSearchField } from '../../../components/scan/ScanSearchField';
import { useCodeLookup } from '../../../components/scan/useCodeLookup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { AssetDetail } from '../detail/AssetDetailScreen';
import { LocationDetail } from '../detail/LocationDetailScreen';

const RECORD_TYPES = ['asset', 'location'] as const;

export type BrowsedType = (typeof RECORD_TYPES)[number];

interface AssetBrowserProps {
  type: BrowsedType;
  title: string;
  tabs?: ReactNode;
  filterChips?: ReactNode;
  renderRows: (search: string, selection: ListSelection) => ReactNode;
}

/** Assets or locations with search and scan, beside the open record on a wide window. */
export function AssetBrowser({
  type,
  title,
  tabs,
  filterChips,
  renderRows,
}: AssetBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const lookup = useCodeLookup(RECORD_TYPES, (match) => openRecord(match.type, match.id));
  const searchLabel = t(
    type === 'asset' ? 'assets.list.searchAssets' : 'assets.list.searchLocations',
  );

  function openRecord(recordType: BrowsedType, id: string): void {
    if (recordType === 'asset') navigation.push('AssetDetail', { assetnum: id });
    else navigation.push('LocationDetail', { location: id });
  }

  return (
    <ListDetailLayout
      renderList={(selection) => (
        <Screen title={title} tabs={tabs} layout="fill">
          <ListToolbar>
            <ScanSearchField
              placeholder={searchLabel}
              scanHint={t('assets.list.scanHint')}
              onSearch={setSearch}
              onScan={lookup.handleCode}
            />
            {filterChips}
          </ListToolbar>
          {renderRows(search, selection)}
          {lookup.sheet}
        </Screen>
      )}
      renderDetail={(id) =>
        type === 'asset' ? <AssetDetail assetnum={id} /> : <LocationDetail location={id} />
      }
      onNavigate={(id) => openRecord(type, id)}
      emptyDetail={{
        icon: Cog,
        title: t('assets.list.selectTitle'),
        advice: t('assets.list.selectAdvice'),
      }}
    />
  );
}
