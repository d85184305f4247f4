import type { ServerModule } from '../serverModule.js';

export const inventoryModule: ServerModule = {};
