import Users from 'lucide-react-native/icons/users';

import type { AppModule } from '../modules';

export const assignmentMenuEntries: AppModule[] = [
  { app: 'assignments', route: 'Assignments', icon: Users, labelKey: 'assignments.title' },
];
