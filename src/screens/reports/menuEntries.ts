import type { AppModule } from '../modules';

export const reportMenuEntries: AppModule[] = [];
