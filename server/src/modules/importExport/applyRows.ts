import { setImmediate } from 'node:timers/promises';

import { chunk, partition } from 'es-toolkit';

import type { ChangePlanner } from './ChangePlanner.js';
import { BATCH_SIZE, type ChangeWriter } from './ChangeWriter.js';
import type { TableRow } from './files/table.js';
import type { Change } from './importType.js';

/** Returns the result of `compute`, which runs while PostgreSQL executes `pendingSave`. */
async function computeDuringSave<Result>(
  pendingSave: Promise<void>,
  compute: () => Result,
): Promise<Result> {
  const pendingResult = setImmediate().then(compute);
  // Throwing before `pendingSave` settles would let its next statement run after the rollback.
  await Promise.allSettled([pendingSave, pendingResult]);
  await pendingSave;
  return pendingResult;
}

/**
 * Plans each batch of `rows` while the previous one is saved. A change that depends on other rows
 * waits for the end of the file. The caller must roll back if the report has a problem.
 */
export async function applyRows(
  planner: ChangePlanner,
  writer: ChangeWriter,
  rows: TableRow[],
): Promise<void> {
  const deferredChanges: Change[] = [];
  let readyChanges: Change[] = [];
  let unreadCount = rows.length;

  for (const batch of chunk(rows, BATCH_SIZE)) {
    const changes = await computeDuringSave(
      writer.saveBatch(readyChanges, unreadCount + deferredChanges.length),
      () => planner.planRows(batch),
    );
    unreadCount -= batch.length;
    const [dependentChanges, independentChanges] = partition(changes, (change) =>
      planner.dependsOnOtherRows(change),
    );
    deferredChanges.push(...dependentChanges);
    readyChanges = independentChanges;
  }
  const lastChanges = planner.resolveDependencies([...deferredChanges, ...readyChanges]);
  await writer.saveRemainder(lastChanges, planner.deletedRows);
}
