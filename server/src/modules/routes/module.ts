import type { ServerModule } from '../serverModule.js';

export const routesModule: ServerModule = {};
