import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import type { Grant, SecurityApp } from '../api/types';
import type { EntryRouteName } from '../navigation/types';
import { assetMenuEntries } from './assets/menuEntries';
import { assignmentMenuEntries } from './assignments/menuEntries';
import { inventoryMenuEntries } from './inventory/menuEntries';
import { purchasingMenuEntries } from './purchasing/menuEntries';
import { reportMenuEntries } from './reports/menuEntries';
import { routeMenuEntries } from './routes/menuEntries';

export interface AppModule {
  /** The module is listed for the users whose `securityApps` include it. */
  app: SecurityApp;
  /** Narrows that to the users with this grant. */
  grant?: Grant;
  route: EntryRouteName;
  icon: LucideIcon;
  labelKey: ParseKeys;
  /** A shorter label, for the tab bar. */
  tabLabelKey?: ParseKeys;
}

/** In menu order. A user's first permitted module is their main module, and fills the second tab. */
export const MODULES: AppModule[] = [
  {
    app: 'workorders',
    route: 'WorkOrders',
    icon: ClipboardList,
    labelKey: 'workOrders.title',
    tabLabelKey: 'workOrders.tabLabel',
  },
  ...assignmentMenuEntries,
  ...inventoryMenuEntries,
  ...routeMenuEntries,
  ...assetMenuEntries,
  ...purchasingMenuEntries,
  ...reportMenuEntries,
];
