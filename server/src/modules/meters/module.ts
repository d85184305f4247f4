import type { ServerModule } from '../serverModule.js';

export const metersModule: ServerModule = {};
