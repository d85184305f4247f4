import FileChartColumn from 'lucide-react-native/icons/file-chart-column';

import type { AppModule } from '../modules';

export const reportMenuEntries: AppModule[] = [
  { app: 'reports', route: 'Reports', icon: FileChartColumn, labelKey: 'reports.title' },
];
