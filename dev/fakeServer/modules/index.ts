import type { FakeModule } from '../types';
import { portletsModule } from './portlets';
import { workOrdersModule } from './workOrders';
import { assetsModule } from './assets';
import { inventoryModule } from './inventory';
import { metersModule } from './meters';
import { routesModule } from './routes';
import { purchasingModule } from './purchasing';
import { assignmentsModule } from './assignments';
import { attachmentsModule } from './attachments';
import { lookupModule } from './lookup';
import { reportsModule } from './reports';

export const FAKE_MODULES: FakeModule[] = [
  portletsModule,
  assetsModule,
  inventoryModule,
  metersModule,
  routesModule,
  purchasingModule,
  assignmentsModule,
  attachmentsModule,
  lookupModule,
  reportsModule,
  workOrdersModule,
];
