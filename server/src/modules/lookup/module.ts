import type { ServerModule } from '../serverModule.js';

export const lookupModule: ServerModule = {};
