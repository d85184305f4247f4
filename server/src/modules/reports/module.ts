import type { ServerModule } from '../serverModule.js';

export const reportsModule: ServerModule = {};
