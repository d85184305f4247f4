import type { AppModule } from '../modules';

export const purchasingMenuEntries: AppModule[] = [];
