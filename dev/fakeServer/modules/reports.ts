import type { FakeModule } from '../types';

export const reportsModule: FakeModule = { routes: {} };
