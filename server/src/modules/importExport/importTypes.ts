import type { PortletSource } from '../portlets/portletSource.js';
import type { ImportType } from './importType.js';
import { assetsType, locationsType } from './types/assets.js';
import { createStartCentersType, workflowType } from './types/configuration.js';
import { usersType } from './types/users.js';
import { workOrdersType } from './types/workOrders.js';
import { safetyPlansType, tasksType } from './types/workPlans.js';

/** Returns every type, each after the types that it refers to. */
export function createImportTypes(portletSources: PortletSource[]): ImportType[] {
  return [
    usersType,
    locationsType,
    assetsType,
    workOrdersType,
    tasksType,
    safetyPlansType,
    workflowType,
    createStartCentersType(portletSources),
  ];
}
