import type { FakeModule } from '../types';

export const attachmentsModule: FakeModule = { routes: {} };
