import type { ServerModule } from '../serverModule.js';

export const attachmentsModule: ServerModule = {};
