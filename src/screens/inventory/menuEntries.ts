import type { AppModule } from '../modules';

export const inventoryMenuEntries: AppModule[] = [];
