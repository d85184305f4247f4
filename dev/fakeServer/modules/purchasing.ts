import type { FakeModule } from '../types';

export const purchasingModule: FakeModule = { routes: {} };
