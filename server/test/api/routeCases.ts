import { randomUUID } from 'node:crypto';

import type { Grant } from '../../src/modules/auth/grants.js';
import { buildTransaction } from '../sync.js';
import type { RequestInput } from './sendRequest.js';
import { KEYS, POSITION, UPLOAD } from './siteRecords.js';

interface RouteCase {
  /** The method and path, as in the OpenAPI document. */
  route: string;
  /** A user who has none of these is refused. Empty if every signed-in user is admitted. */
  grants: Grant[];
  /** What a user of another site gets: a 404, a 200 without this site's data, or neither. */
  otherSite: 'notFound' | 'filtered' | 'notApplicable';
  /** A valid request for the records of `createSiteRecords`. */
  input: RequestInput;
}

type Row = [RouteCase['route'], RouteCase['grants'], RouteCase['otherSite'], RequestInput?];

const { assetnum, location, itemnum, storeroom, routeId, woId, username } = KEYS;
const VIEWPORT = { layers: 'asset', south: 44, north: 46, west: 6, east: 8 };
const WORK_ORDER_READERS: Grant[] = ['workorders.read', 'inventory.findWorkOrder'];
const METER_READERS: Grant[] = ['assets.read', 'workorders.read', 'routes.read'];
const NOTE = buildTransaction('note.create', { woId, text: 'Checked' });

export const PUBLIC_ROUTES = ['GET /health', 'POST /auth/login'];

// prettier-ignore
const ROWS: Row[] = [
  ['GET /health', [], 'notApplicable'],
  ['POST /auth/login', [], 'notApplicable', { json: { username: 'nobody', password: 'incorrect' } }],
  ['GET /auth/session', [], 'filtered'],
  ['POST /auth/password', [], 'notApplicable', { json: { currentPassword: 'incorrect', newPassword: 'correct horse' } }],
  ['POST /auth/logout', [], 'notApplicable'],
  // TRANSACTION_CASES has the grant and site of each transaction kind.
  ['POST /sync', [], 'notApplicable', { json: { batchId: randomUUID(), transactions: [NOTE] } }],
  ['POST /sync/resolve', [], 'filtered', { json: { batchId: KEYS.batchId } }],
  ['GET /offline', [], 'filtered'],
  ['GET /offline/{dataset}', ['inventory.read'], 'filtered', { path: { dataset: 'storerooms' } }],
  ['POST /offline/{dataset}/records', ['assets.read', 'audits.read'], 'filtered', { path: { dataset: 'assets' }, json: { records: [{ type: 'asset', id: assetnum }] } }],
  ['GET /reference', [], 'filtered'],
  ['GET /workorders', WORK_ORDER_READERS, 'filtered'],
  ['GET /workorders/{id}', ['workorders.read'], 'notFound', { path: { id: woId } }],
  ['GET /workorders/{id}/summary', WORK_ORDER_READERS, 'notFound', { path: { id: woId } }],
  ['GET /assets', ['assets.read'], 'filtered'],
  ['GET /assets/{assetnum}', ['assets.read'], 'notFound', { path: { assetnum } }],
  ['GET /locations', ['assets.read'], 'filtered'],
  ['GET /locations/{location}', ['assets.read'], 'notFound', { path: { location } }],
  ['GET /classifications', ['assets.read'], 'filtered'],
  ['GET /classifications/{id}', ['assets.read'], 'notFound', { path: { id: KEYS.classification } }],
  ['GET /audits', ['audits.read'], 'filtered'],
  ['GET /audits/{id}', ['audits.read'], 'notFound', { path: { id: KEYS.auditId } }],
  ['GET /map/cells', ['map.read'], 'filtered', { query: VIEWPORT }],
  ['GET /map/nearest', ['map.read'], 'filtered', { query: { ...VIEWPORT, ...POSITION } }],
  ['GET /items', ['inventory.read'], 'filtered'],
  ['GET /items/{id}', ['inventory.read'], 'notFound', { path: { id: itemnum } }],
  ['GET /balances', ['inventory.read'], 'filtered'],
  ['GET /balances/{id}', ['inventory.read'], 'notFound', { path: { id: `${storeroom}|A-1|${itemnum}` } }],
  ['GET /movements', ['inventory.read'], 'filtered'],
  ['GET /movements/{id}', ['inventory.read'], 'notFound', { path: { id: `${KEYS.issueLocalId}:0` } }],
  ['GET /storerooms', ['inventory.read'], 'filtered'],
  ['GET /storerooms/{id}', ['inventory.read'], 'notFound', { path: { id: storeroom } }],
  ['GET /meters', METER_READERS, 'filtered'],
  ['GET /meters/{id}', METER_READERS, 'notFound', { path: { id: `${assetnum}:RUNHOURS` } }],
  ['GET /routes', ['routes.read'], 'filtered'],
  ['GET /routes/{routeId}', ['routes.read'], 'notFound', { path: { routeId } }],
  ['GET /inspections', ['routes.read'], 'filtered'],
  ['GET /inspections/{id}', ['routes.read'], 'notFound', { path: { id: KEYS.inspectionId } }],
  ['GET /requisitions', ['requisitions.read'], 'filtered'],
  ['GET /requisitions/{id}', ['requisitions.read'], 'notFound', { path: { id: KEYS.submittedPrId } }],
  ['GET /purchaseorders', ['purchaseorders.read'], 'filtered'],
  ['GET /purchaseorders/{id}', ['purchaseorders.read'], 'notFound', { path: { id: KEYS.poId } }],
  ['GET /approvallimits/{id}', ['requisitions.approve', 'purchaseorders.approve'], 'notApplicable', { path: { id: 'requisitions' } }],
  ['GET /assignments', ['assignments.read'], 'filtered', { query: { date: '2024-03-04' } }],
  ['GET /crew', ['assignments.read'], 'filtered'],
  ['GET /crew/{id}', ['assignments.read'], 'notFound', { path: { id: username } }],
  ['POST /attachments', ['workorders.update'], 'notFound', { form: UPLOAD }],
  ['GET /attachments/{remoteId}', ['workorders.read'], 'notFound', { path: { remoteId: KEYS.remoteId } }],
  ['GET /lookup', [...WORK_ORDER_READERS, 'assets.read', 'inventory.read'], 'filtered', { query: { code: assetnum } }],
  ['GET /portlets', [], 'filtered'],
  ['GET /portlets/{id}', [], 'filtered', { path: { id: 'supervisor.unassignedWork' } }],
  ['GET /reports', ['reports.read'], 'filtered'],
  ['GET /reports/{reportId}', ['reports.workOrders'], 'notFound', { path: { reportId: 'workOrder' }, query: { woId } }],
];

/** Every route of the API. `access.test.ts` fails until a new route has a row. */
export const ROUTE_CASES: RouteCase[] = ROWS.map(([route, grants, otherSite, input = {}]) => ({
  route,
  grants,
  otherSite,
  input,
}));
