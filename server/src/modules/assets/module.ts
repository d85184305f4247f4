import type { ServerModule } from '../serverModule.js';

export const assetsModule: ServerModule = {};
