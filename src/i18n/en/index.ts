import { assets } from './assets';
import { assignments } from './assignments';
import { attachments } from './attachments';
import { audits } from './audits';
import { auth } from './auth';
import { common } from './common';
import { connection } from './connection';
import { counts } from './counts';
import { device } from './device';
import { home } from './home';
import { inventory } from './inventory';
import { map } from './map';
import { meters } from './meters';
import { more } from './more';
import { offlineData } from './offlineData';
import { position } from './position';
import { purchasing } from './purchasing';
import { reports } from './reports';
import { routes } from './routes';
import { saving } from './saving';
import { scan } from './scan';
import { sync } from './sync';
import { syncLog } from './syncLog';
import { workOrderChanges } from './workOrderChanges';
import { workOrders } from './workOrders';
import { workOrderStatus } from './workOrderStatus';

export const en = {
  assets,
  assignments,
  attachments,
  audits,
  auth,
  common,
  connection,
  counts,
  device,
  home,
  inventory,
  map,
  meters,
  more,
  offlineData,
  position,
  purchasing,
  reports,
  routes,
  saving,
  scan,
  sync,
  syncLog,
  workOrderChanges,
  workOrders,
  workOrderStatus,
} as const;
