import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../../components/forms/SearchField';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Location } from '../../../domain/assets/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { PastAuditList } from '../../audits/PastAuditList';
import { AssetList } from '../list/AssetList';
import { LocationOverview } from './LocationOverview';
import { TabbedDetail, type DetailAction, type DetailTab } from './TabbedDetail';
import { WorkTab } from './WorkTab';

function AssetsTab({ location }: { location: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const filter = useMemo(() => ({ location }), [location]);
  return (
    <>
      <ListToolbar>
        <SearchField placeholder={t('assets.list.searchAssets')} onSearch={setSearch} />
      </ListToolbar>
      <AssetList
        filter={filter}
        search={search}
        selectedId={null}
        onOpen={(assetnum) => navigation.push('AssetDetail', { assetnum })}
      />
    </>
  );
}

function AuditsTab({ location }: { location: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <ListToolbar>
        <SectionLabel title={t('audits.list.past')} />
      </ListToolbar>
      <PastAuditList
        location={location}
        selectedId={null}
        onOpen={(auditId) => navigation.push('AuditSummary', { auditId })}
      />
    </>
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
  {
    key: 'audits',
    grant: 'audits.read',
    isList: true,
    renderContent: ({ id }) => <AuditsTab location={id} />,
  },
];

export function LocationDetail({ location, tab }: RootParamList['LocationDetail']): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions: DetailAction[] = [
    {
      grant: 'workorders.create',
      icon: Plus,
      label: t('assets.detail.createWorkOrder'),
      onPress: () => navigation.navigate('WorkOrderForm', { location }),
    },
    {
      grant: 'audits.perform',
      icon: ScanSearch,
      label: t('assets.detail.audit'),
      onPress: () => navigation.navigate('Audit', { location }),
    },
    {
      grant: 'assets.update',
      icon: Pencil,
      label: t('assets.detail.edit'),
      onPress: () => navigation.navigate('LocationForm', { location }),
    },
  ];
  return (
    <TabbedDetail type="location" id={location} tabs={TABS} initialTab={tab} actions={actions} />
  );
}

export function LocationDetailScreen({ route }: ScreenProps<'LocationDetail'>): ReactElement {
  return <LocationDetail key={route.params.location} {...route.params} />;
}
