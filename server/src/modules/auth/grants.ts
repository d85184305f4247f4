import { ApiError } from '../../http/errors.js';

export const SECURITY_APPS = [
  'workorders',
  'inventory',
  'assets',
  'audits',
  'routes',
  'requisitions',
  'purchaseorders',
  'assignments',
  'reports',
  'map',
] as const;

/** Every `<app>.<action>` that a security group can grant. `<app>.read` shows the application. */
export const GRANTS = [
  'workorders.read',
  'workorders.create',
  'workorders.update',
  'workorders.selfApprove',
  'workorders.approve',
  'workorders.close',
  'workorders.cancel',
  'inventory.read',
  'inventory.issue',
  'inventory.return',
  'inventory.transfer',
  'inventory.count',
  'inventory.reconcile',
  'inventory.findWorkOrder',
  'assets.read',
  'assets.update',
  'assets.move',
  'assets.photograph',
  'assets.recordReading',
  'audits.read',
  'audits.perform',
  'routes.read',
  'routes.perform',
  'requisitions.read',
  'requisitions.create',
  'requisitions.approve',
  'purchaseorders.read',
  'purchaseorders.approve',
  'assignments.read',
  'assignments.assign',
  'reports.read',
  'reports.workOrders',
  'reports.inspections',
  'reports.inventory',
  'reports.binLabels',
  'reports.audits',
  'reports.assetLabels',
  'map.read',
] as const satisfies `${(typeof SECURITY_APPS)[number]}.${string}`[];

export type Grant = (typeof GRANTS)[number];

/** One grant, a list of which any one suffices, or `null` for every signed-in user. */
export type GrantRequirement = Grant | Grant[] | null;

export const FORBIDDEN_MESSAGE = 'You do not have permission to do this.';

export function hasGrant(user: { grants: Grant[] }, requirement: GrantRequirement): boolean {
  if (Array.isArray(requirement)) return requirement.some((grant) => user.grants.includes(grant));
  return requirement === null || user.grants.includes(requirement);
}

/** Throws a 403 unless `user` meets `requirement`. */
export function assertGrant(user: { grants: Grant[] }, requirement: GrantRequirement): void {
  if (!hasGrant(user, requirement)) throw new ApiError(403, 'forbidden', FORBIDDEN_MESSAGE);
}
