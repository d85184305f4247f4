import { compact } from 'es-toolkit/array/compact';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { useModules } from '../screens/useModules';
import { ROUTE_SCREENS } from './registry';
import type { TabName } from './types';

export interface Tab {
  name: TabName;
  label: string;
  icon: LucideIcon;
  screen: ComponentType;
}

/** The signed-in user's tabs, in display order. */
export function useTabs(): Tab[] {
  const { t } = useTranslation();
  const { mainModule } = useModules();

  return compact<Tab | undefined>([
    { name: 'Home', label: t('common.tabs.home'), icon: House, screen: HomeScreen },
    mainModule && {
      name: 'Main',
      label: t(mainModule.tabLabelKey ?? mainModule.labelKey),
      icon: mainModule.icon,
      screen: ROUTE_SCREENS[mainModule.route],
    },
    { name: 'Scan', label: t('common.tabs.scan'), icon: ScanLine, screen: ScanScreen },
    { name: 'Sync', label: t('common.tabs.sync'), icon: RefreshCw, screen: SyncScreen },
    { name: 'More', label: t('common.tabs.more'), icon: LayoutGrid, screen: MoreScreen },
  ]);
}
