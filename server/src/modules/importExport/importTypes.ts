import type { PortletSource } from '../portlets/portletSource.js';
import type { ImportType } from './importType.js';
import { assetAttributesType } from './types/assetAttributes.js';
import { assetsType, classificationsType, locationsType } from './types/assets.js';
import { absencesType, shiftsType } from './types/availability.js';
import { balancesType } from './types/balances.js';
import { classAttributesType } from './types/classAttributes.js';
import { createStartCentersType, failureCodesType, workflowType } from './types/configuration.js';
import { itemsType, storeroomsType } from './types/inventory.js';
import { metersType } from './types/meters.js';
import { purchaseOrderLinesType, purchaseOrdersType } from './types/purchaseOrders.js';
import { questionsType } from './types/questions.js';
import { routeStopsType, routesType } from './types/routes.js';
import { usersType } from './types/users.js';
import { workOrdersType } from './types/workOrders.js';
import { plannedMaterialsType, safetyPlansType, tasksType } from './types/workPlans.js';

/** Returns every type, each after the types that it refers to. */
export function createImportTypes(portletSources: PortletSource[]): ImportType[] {
  return [
    usersType,
    shiftsType,
    absencesType,
    locationsType,
    classificationsType,
    classAttributesType,
    assetsType,
    assetAttributesType,
    metersType,
    storeroomsType,
    itemsType,
    balancesType,
    workOrdersType,
    tasksType,
    plannedMaterialsType,
    safetyPlansType,
    routesType,
    routeStopsType,
    questionsType,
    purchaseOrdersType,
    purchaseOrderLinesType,
    failureCodesType,
    workflowType,
    createStartCentersType(portletSources),
  ];
}
