import type { ServerModule } from '../serverModule.js';

export const assignmentsModule: ServerModule = {};
