import { auth } from './auth';
import { common } from './common';
import { connection } from './connection';
import { device } from './device';
import { home } from './home';
import { more } from './more';
import { offlineData } from './offlineData';
import { sync } from './sync';
import { syncLog } from './syncLog';
import { workOrders } from './workOrders';

export const en = {
  auth,
  common,
  connection,
  device,
  home,
  more,
  offlineData,
  sync,
  syncLog,
  workOrders,
} as const;
