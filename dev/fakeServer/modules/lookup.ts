import type { FakeModule } from '../types';

export const lookupModule: FakeModule = { routes: {} };
