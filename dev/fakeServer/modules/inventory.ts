import type { FakeModule } from '../types';

export const inventoryModule: FakeModule = { routes: {} };
