import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '../hooks/useConnectionStatus';
import { useUnsentUploadCount } from '../hooks/useUploads';
import { useModules } from '../screens/useModules';
import { ROUTE_SCREENS, TAB_SCREENS } from './registry';
import type { TabName } from './types';

export interface Tab {
  name: TabName;
  label: string;
  icon: LucideIcon;
  screen: ComponentType;
  badgeCount?: number;
}

/** The signed-in user's tabs, in display order. */
export function useTabs(): Tab[] {
  const { t } = useTranslation();
  const { mainModule } = useModules();
  const { queuedCount } = useConnectionStatus();
  const uploadCount = useUnsentUploadCount();
  const screens = { ...TAB_SCREENS, Main: mainModule && ROUTE_SCREENS[mainModule.route] };

  const tabs: (Omit<Tab, 'screen'> | undefined)[] = [
    { name: 'Home', label: t('common.tabs.home'), icon: House },
    mainModule && {
      name: 'Main',
      label: t(mainModule.tabLabelKey ?? mainModule.labelKey),
      icon: mainModule.icon,
    },
    { name: 'Scan', label: t('common.tabs.scan'), icon: ScanLine },
    {
      name: 'Sync',
      label: t('common.tabs.sync'),
      icon: RefreshCw,
      badgeCount: queuedCount + uploadCount,
    },
    { name: 'More', label: t('common.tabs.more'), icon: LayoutGrid },
  ];
  return tabs.flatMap((tab) => {
    const screen = tab && screens[tab.name];
    return screen ? [{ ...tab, screen }] : [];
  });
}
