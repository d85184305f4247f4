import Boxes from 'lucide-react-native/icons/boxes';
import Tally5 from 'lucide-react-native/icons/tally-5';

import type { AppModule } from '../modules';

export const inventoryMenuEntries: AppModule[] = [
  { app: 'inventory', route: 'Inventory', icon: Boxes, labelKey: 'inventory.title' },
  {
    app: 'inventory',
    grant: 'inventory.count',
    route: 'PhysicalCounts',
    icon: Tally5,
    labelKey: 'counts.menuLabel',
  },
];
