import { difference, range, sortBy, zipWith } from 'es-toolkit';

import { insertRows } from '../../../src/database/queries.js';
import { recordHistory } from '../../../src/database/schema/sync.js';
import {
  failureReports,
  laborEntries,
  safetyItems,
  workOrders,
  workOrderTasks,
} from '../../../src/database/schema/workOrders.js';
import type { DemoContext } from '../demoContext.js';
import { buildRows } from './buildRows.js';
import { buildFailureReports, buildNotes } from './findings.js';
import { scheduleFixedWorkOrders } from './fixedWorkOrders.js';
import { scheduleGeneratedWorkOrders } from './generatedWorkOrders.js';

const FIRST_NUMBER = 1001;

export async function seedWorkOrders({ database, random }: DemoContext): Promise<void> {
  const fixedWorkOrders = scheduleFixedWorkOrders();
  const generatedWorkOrders = sortBy(scheduleGeneratedWorkOrders(random, fixedWorkOrders), [
    'reportedDay',
  ]);
  const unusedWonums = difference(
    range(fixedWorkOrders.length + generatedWorkOrders.length).map(
      (index) => `WO-${FIRST_NUMBER + index}`,
    ),
    fixedWorkOrders.map(({ wonum }) => wonum),
  );
  const rows = [
    ...fixedWorkOrders.map((workOrder) => buildRows(random, workOrder.wonum, workOrder)),
    ...zipWith(unusedWonums, generatedWorkOrders, (wonum, workOrder) =>
      buildRows(random, wonum, workOrder),
    ),
  ];

  const workOrderRows = rows.map(({ workOrder }) => workOrder);
  await insertRows(database, workOrders, workOrderRows);
  await insertRows(database, failureReports, buildFailureReports(workOrderRows));
  await insertRows(
    database,
    workOrderTasks,
    rows.flatMap(({ tasks }) => tasks),
  );
  await insertRows(
    database,
    safetyItems,
    rows.flatMap(({ safetyPlan }) => safetyPlan),
  );
  await insertRows(
    database,
    laborEntries,
    rows.flatMap(({ labor }) => labor),
  );
  await insertRows(database, recordHistory, [
    ...rows.flatMap(({ history }) => history),
    ...buildNotes(),
  ]);
}
