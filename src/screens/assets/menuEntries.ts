import Cog from 'lucide-react-native/icons/cog';
import MapIcon from 'lucide-react-native/icons/map';
import ScanSearch from 'lucide-react-native/icons/scan-search';

import type { AppModule } from '../modules';

export const assetMenuEntries: AppModule[] = [
  { app: 'audits', route: 'Audits', icon: ScanSearch, labelKey: 'audits.title' },
  { app: 'assets', route: 'Assets', icon: Cog, labelKey: 'assets.title' },
  { app: 'map', route: 'Map', icon: MapIcon, labelKey: 'map.title' },
];
