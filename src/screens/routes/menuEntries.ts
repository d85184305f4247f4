import Route from 'lucide-react-native/icons/route';

import type { AppModule } from '../modules';

export const routeMenuEntries: AppModule[] = [
  { app: 'routes', route: 'Routes', icon: Route, labelKey: 'routes.title' },
];
