import type { FakeModule } from '../types';

export const assetsModule: FakeModule = { routes: {} };
