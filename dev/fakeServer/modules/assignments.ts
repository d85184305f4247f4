import type { FakeModule } from '../types';

export const assignmentsModule: FakeModule = { routes: {} };
