import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '../../../domain/assets/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { AssetsTab } from './AssetsTab';
import { AuditsTab } from './AuditsTab';
import { LocationOverview } from './LocationOverview';
import { TabbedDetail, type DetailAction, type DetailTab } from './TabbedDetail';
import { WorkTab } from './WorkTab';

const TABS: DetailTab<Location>[] = [
  { key: 'details', renderContent: (location) => <LocationOverview location={location} /> },
  { key: 'assets', isList: true, renderContent: (location) => <AssetsTab location={location} /> },
  {
    key: 'work',
    grant: 'workorders.read',
    isList: true,
    renderContent: ({ id, description }) => <WorkTab title={description} location={id} />,
  },
  {
    key: 'audits',
    grant: 'audits.read',
    isList: true,
    renderContent: (location) => <AuditsTab location={location} />,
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
      buttonLabel: t('assets.detail.auditLocation'),
      onPress: () => navigation.navigate('Audit', { location }),
    },
    {
      grant: 'assets.update',
      icon: Pencil,
      label: t('assets.detail.edit'),
      buttonLabel: t('assets.form.editLocation'),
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
