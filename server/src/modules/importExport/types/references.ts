import { assets, locations } from '../../../database/schema/assets.js';
import { securityGroups, users } from '../../../database/schema/security.js';
import { workOrders } from '../../../database/schema/workOrders.js';
import type { Reference } from '../values/references.js';

export const locationReference: Reference = {
  noun: 'a location',
  advice: 'Import locations first.',
  table: locations,
  code: locations.location,
};

export const assetReference: Reference = {
  noun: 'an asset',
  advice: 'Import assets first.',
  table: assets,
  code: assets.assetnum,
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
