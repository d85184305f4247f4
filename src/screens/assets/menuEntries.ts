import type { AppModule } from '../modules';

export const assetMenuEntries: AppModule[] = [];
