import Cog from 'lucide-react-native/icons/cog';

import type { AppModule } from '../modules';

export const assetMenuEntries: AppModule[] = [
  { app: 'assets', route: 'Assets', icon: Cog, labelKey: 'assets.title' },
];
