import type { ServerModule } from '../serverModule.js';

export const purchasingModule: ServerModule = {};
