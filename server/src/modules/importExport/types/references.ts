import { assets, classifications, locations } from '../../../database/schema/assets.js';
import { items, storerooms } from '../../../database/schema/inventory.js';
import { purchaseOrders } from '../../../database/schema/purchasing.js';
import { routes } from '../../../database/schema/routes.js';
import { securityGroups, users } from '../../../database/schema/security.js';
import { workOrders } from '../../../database/schema/workOrders.js';
import type { Reference } from '../reference.js';

export const locationReference: Reference = {
  noun: 'a location',
  advice: 'Import locations first.',
  table: locations,
  code: locations.location,
  name: locations.description,
};

export const assetReference: Reference = {
  noun: 'an asset',
  advice: 'Import assets first.',
  table: assets,
  code: assets.assetnum,
};

export const classificationReference: Reference = {
  noun: 'a classification',
  advice: 'Import classifications first.',
  table: classifications,
  code: classifications.classification,
  name: classifications.description,
};

export const storeroomReference: Reference = {
  noun: 'a storeroom',
  advice: 'Import storerooms first.',
  table: storerooms,
  code: storerooms.storeroom,
  name: storerooms.description,
};

export const itemReference: Reference = {
  noun: 'an item',
  advice: 'Import items first.',
  table: items,
  code: items.itemnum,
};

export const routeReference: Reference = {
  noun: 'a route',
  advice: 'Import routes first.',
  table: routes,
  code: routes.routeId,
};

export const purchaseOrderReference: Reference = {
  noun: 'a purchase order',
  advice: 'Import purchaseorders first.',
  table: purchaseOrders,
  code: purchaseOrders.ponum,
};

export const userReference: Reference = {
  noun: 'a user',
  advice: 'Import users first.',
  table: users,
  code: users.username,
  name: users.displayName,
};

export const groupReference: Reference = {
  noun: 'a security group',
  advice: '"groups list" shows the groups.',
  table: securityGroups,
  code: securityGroups.groupId,
  name: securityGroups.name,
};

export const workOrderReference: Reference = {
  noun: 'a work order',
  advice: 'Import workorders first.',
  table: workOrders,
  code: workOrders.wonum,
};
