import { auth } from './auth';
import { common } from './common';
import { connection } from './connection';
import { device } from './device';
import { home } from './home';
import { more } from './more';
import { offlineData } from './offlineData';
import { saving } from './saving';
import { sync } from './sync';
import { syncLog } from './syncLog';
import { workOrderChanges } from './workOrderChanges';
import { workOrders } from './workOrders';
import { workOrderStatus } from './workOrderStatus';

export const en = {
  auth,
  common,
  connection,
  device,
  home,
  more,
  offlineData,
  saving,
  sync,
  syncLog,
  workOrderChanges,
  workOrders,
  workOrderStatus,
} as const;
