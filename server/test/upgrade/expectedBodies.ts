import { IDS } from './firstRelease.js';

/** Part of the response to a GET of each path, for the rows of `firstRelease.sql`. */
export const EXPECTED_BODIES_BY_PATH: Record<string, object> = {
  '/auth/session': { user: { username: 'kim' }, site: { timeZone: 'America/Chicago' } },
  [`/workorders/${IDS.workOrder}`]: {
    wonum: 'WO-1001',
    longDescription: 'Größe 2',
    status: 'INPRG',
    rowstamp: '4711',
    assetDescription: 'Raw water pump',
    assignedToName: 'Kim Adler',
    failureReport: { problemCode: 'CAVITATION' },
    tasks: [{ description: 'Drain the casing', status: 'COMP' }],
    safetyItems: [{ type: 'lockout', text: 'Lock breaker 4' }],
    labor: [{ laborCode: 'kim', hours: 1.25 }],
    materials: [{ itemnum: 'SEAL-2', qty: 3 }],
    plannedMaterials: [{ itemnum: 'SEAL-2', qty: 4 }],
    attachments: [{ fileName: 'manual.pdf' }],
    history: [{ userName: 'Kim Adler', memo: 'Seal is worn' }],
  },
  '/workorders?search=raw+water': { items: [{ wonum: 'WO-1001' }] },
  '/assets/P-101': {
    serialNumber: 'SN-77',
    attributes: [{ name: 'Flow', value: '120' }],
    moves: [{ fromDescription: 'Plant', toDescription: 'Intake station' }],
  },
  '/assets/M-101': { parentAssetnum: 'P-101' },
  '/locations/INTAKE': { parentLocation: 'PLANT', lat: 41.88, lon: -87.63 },
  '/classifications/PUMP': { attributes: [{ name: 'Flow', unit: 'm³/h' }] },
  [`/audits/${IDS.audit}`]: {
    results: [{ assetnum: 'P-101', outcome: 'found' }],
    unknownTags: ['X-9'],
  },
  '/storerooms/CENTRAL': { description: 'Central store' },
  '/items/SEAL-2': { unitCost: 12.5, totalBal: 7 },
  '/balances/CENTRAL|A-1|SEAL-2': { currentBal: 7, physicalCount: 6 },
  '/balances?search=shaft': { items: [{ bin: 'A-1' }] },
  [`/movements/${IDS.issue}:0`]: { type: 'issue', qty: -3 },
  '/meters/P-101:RUNHOURS': { readings: [{ value: '1520', readByName: 'Kim Adler' }] },
  '/routes/DAILY': {
    lastFinishedAt: '2024-03-02T09:00:00.000Z',
    stops: [{ meterNames: ['RUNHOURS'], questions: [{ failingChoices: ['Wet'] }] }],
  },
  [`/inspections/${IDS.inspection}`]: {
    stops: [{ answers: [{ value: 'Wet', isFailed: true }], readings: [{ value: '1520' }] }],
  },
  [`/requisitions/${IDS.requisition}`]: { prnum: 'PR-1001', total: 62.5, lines: [{ qty: 5 }] },
  [`/purchaseorders/${IDS.purchaseOrder}`]: { total: 225, lines: [{ unitCost: 11.25 }] },
  '/crew/kim': { craft: 'Mechanic' },
};
