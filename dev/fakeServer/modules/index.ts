import type { FakeModule } from '../types';
import { portletsModule } from './portlets';
import { workOrdersModule } from './workOrders';

export const FAKE_MODULES: FakeModule[] = [portletsModule, workOrdersModule];
