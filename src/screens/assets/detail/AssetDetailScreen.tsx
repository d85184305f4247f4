import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetersPanel } from '../../../components/meters/MetersPanel';
import type { Asset } from '../../../domain/assets/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { AssetOverview } from './AssetOverview';
import { TabbedDetail, type DetailAction, type DetailTab } from './TabbedDetail';
import { WorkTab } from './WorkTab';

const TABS: DetailTab<Asset>[] = [
  { key: 'details', renderContent: (asset) => <AssetOverview asset={asset} /> },
  {
    key: 'work',
    grant: 'workorders.read',
    isList: true,
    renderContent: ({ assetnum, description }) => (
      <WorkTab title={description} assetnum={assetnum} />
    ),
  },
  { key: 'meters', renderContent: ({ assetnum }) => <MetersPanel assetnum={assetnum} /> },
];

export function AssetDetail({ assetnum, tab }: RootParamList['AssetDetail']): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions: DetailAction[] = [
    {
      grant: 'workorders.create',
      icon: Plus,
      label: t('assets.detail.createWorkOrder'),
      onPress: () => navigation.navigate('WorkOrderForm', { assetnum }),
    },
    {
      grant: 'assets.update',
      icon: Pencil,
      label: t('assets.detail.edit'),
      buttonLabel: t('assets.form.editAsset'),
      onPress: () => navigation.navigate('AssetForm', { assetnum }),
    },
    {
      grant: 'assets.move',
      icon: ArrowRightLeft,
      label: t('assets.detail.move'),
      onPress: () => navigation.navigate('MoveAsset', { assetnum }),
    },
  ];
  return <TabbedDetail type="asset" id={assetnum} tabs={TABS} initialTab={tab} actions={actions} />;
}

export function AssetDetailScreen({ route }: ScreenProps<'AssetDetail'>): ReactElement {
  return <AssetDetail key={route.params.assetnum} {...route.params} />;
}
