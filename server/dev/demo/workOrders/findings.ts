import { subMinutes } from 'date-fns';

import type { recordHistory } from '../../../src/database/schema/sync.js';
import type { failureReports, workOrders } from '../../../src/database/schema/workOrders.js';
import { getDemoInstant } from '../demoContext.js';
import { getDemoUserId } from '../people/seedPeople.js';
import { createDemoId } from '../random.js';

const CODES_BY_JOB: Record<string, [problem: string, cause: string, remedy: string]> = {
  'Motor trips on overload': ['TRIP', 'ELECTRICAL', 'REPAIR'],
  'Replace chattering contactor': ['NOISE', 'ELECTRICAL', 'REPLACE'],
  'Analyzer reading drifts': ['READING', 'DEBRIS', 'CALIBRATE'],
  'Replace screen wash nozzle': ['BLOCKED', 'DEBRIS', 'REPLACE'],
  'Repair gearbox oil leak': ['LEAK', 'WEAR', 'REPAIR'],
  'Replace skimmer blade': ['DAMAGED', 'CORROSION', 'REPLACE'],
  'Repack leaking valve stem': ['LEAK', 'WEAR', 'REPAIR'],
  'Replace mechanical seal': ['LEAK', 'ALIGNMENT', 'REPLACE'],
  'Clear blocked suction': ['BLOCKED', 'DEBRIS', 'CLEAN'],
  'Replace diaphragm and valves': ['LOWOUTPUT', 'WEAR', 'REPLACE'],
  'Blower bearing running hot': ['OVERHEAT', 'LUBRICATION', 'LUBRICATE'],
  'Replace squealing fan belt': ['NOISE', 'WEAR', 'REPLACE'],
};

export function buildFailureReports(
  rows: (typeof workOrders.$inferInsert)[],
): (typeof failureReports.$inferInsert)[] {
  return rows.flatMap(({ id: woId, description, finishedAt }) => {
    const codes = CODES_BY_JOB[description];
    if (!woId || !finishedAt || !codes) return [];
    const [problemCode, causeCode, remedyCode] = codes;
    return [{ woId, problemCode, causeCode, remedyCode }];
  });
}

export function buildNotes(): (typeof recordHistory.$inferInsert)[] {
  const notes = [
    {
      wonum: 'WO-1042',
      username: 'sam',
      at: subMinutes(new Date(), 130).toISOString(),
      memo: 'Pump 1 is carrying the load. Operations need this one back by the afternoon peak.',
    },
    {
      wonum: 'WO-1038',
      username: 'dana',
      at: getDemoInstant(-2, 11),
      memo: 'Could not take the blower offline during the backwash. Trying again this week.',
    },
  ];
  return notes.map(({ wonum, username, ...note }) => ({
    ...note,
    recordType: 'workOrder',
    recordId: createDemoId(`workOrder/${wonum}`),
    localId: createDemoId(`note/${wonum}`),
    kind: 'note.create',
    userId: getDemoUserId(username),
  }));
}
