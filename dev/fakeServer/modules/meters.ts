import type { FakeModule } from '../types';

export const metersModule: FakeModule = { routes: {} };
