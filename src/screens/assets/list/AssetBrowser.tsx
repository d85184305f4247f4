import Cog from 'lucide-react-native/icons/cog';
import MapPin from 'lucide-react-native/icons/map-pin';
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
  initialSelectedId?: string;
  renderRows: (search: string, selection: ListSelection) => ReactNode;
}

function useOpenDetailScreen(): (type: BrowsedType, id: string) => void {
  const navigation = useAppNavigation();
  return (type, id) =>
    type === 'asset'
      ? navigation.push('AssetDetail', { assetnum: id })
      : navigation.push('LocationDetail', { location: id });
}

function ListPane({
  type,
  title,
  tabs,
  filterChips,
  renderRows,
  selection,
}: AssetBrowserProps & { selection: ListSelection }): ReactElement {
  const { t } = useTranslation();
  const openDetailScreen = useOpenDetailScreen();
  const [search, setSearch] = useState('');
  const lookup = useCodeLookup(RECORD_TYPES, (match) =>
    match.type === type ? selection.onOpen(match.id) : openDetailScreen(match.type, match.id),
  );
  return (
    <Screen title={title} tabs={tabs} layout="fill">
      <ListToolbar>
        <ScanSearchField
          placeholder={t(
            type === 'asset' ? 'assets.list.searchAssets' : 'assets.list.searchLocations',
          )}
          scanHint={t('assets.list.scanHint')}
          onSearch={setSearch}
          onScan={lookup.handleCode}
        />
        {filterChips}
      </ListToolbar>
      {renderRows(search, selection)}
      {lookup.sheet}
    </Screen>
  );
}

/** Assets or locations with search and scan, beside the open record on a wide window. */
export function AssetBrowser(props: AssetBrowserProps): ReactElement {
  const { type, initialSelectedId } = props;
  const { t } = useTranslation();
  const openDetailScreen = useOpenDetailScreen();
  return (
    <ListDetailLayout
      initialSelectedId={initialSelectedId}
      renderList={(selection) => <ListPane {...props} selection={selection} />}
      renderDetail={(id) =>
        type === 'asset' ? <AssetDetail assetnum={id} /> : <LocationDetail location={id} />
      }
      onNavigate={(id) => openDetailScreen(type, id)}
      emptyDetail={{
        icon: type === 'asset' ? Cog : MapPin,
        title: t(`assets.picker.${type}`),
        advice: t('assets.list.selectAdvice'),
      }}
    />
  );
}
