import type { FakeModule } from '../types';

export const routesModule: FakeModule = { routes: {} };
