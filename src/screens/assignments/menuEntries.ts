import type { AppModule } from '../modules';

export const assignmentMenuEntries: AppModule[] = [];
