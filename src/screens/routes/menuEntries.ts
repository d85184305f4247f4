import type { AppModule } from '../modules';

export const routeMenuEntries: AppModule[] = [];
