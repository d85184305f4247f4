import { z } from '@hono/zod-openapi';

import { codeSchema } from '../../../http/schemas.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler, rowstampSchema, type BatchContext } from '../../sync/handler.js';
import { locationRecordType } from '../locationRecords.js';
import { assertCompletePosition, editableFieldsSchema } from './editableFields.js';
import { locationLock } from './locks.js';

/** Locks each new ancestor, so that two concurrent changes cannot form a cycle together. */
async function assertNoCycle(
  context: BatchContext,
  location: string,
  parentLocation: string | null | undefined,
): Promise<void> {
  const visited = new Set([location]);
  let ancestor = parentLocation;
  while (ancestor) {
    if (visited.has(ancestor)) {
      throw new BusinessRuleError(
        'invalidParent',
        'A location cannot be inside itself or one of its sublocations.',
      );
    }
    visited.add(ancestor);
    ancestor = (await context.rows.get(locationLock, ancestor)).parentLocation;
  }
}

export const updateLocationHandler = defineHandler({
  kind: 'location.update',
  grant: 'assets.update',
  payloadSchema: z.object({
    location: codeSchema,
    rowstamp: rowstampSchema,
    changedFields: editableFieldsSchema.extend({ parentLocation: codeSchema.nullable() }).partial(),
  }),
  getLocks: ({ location }) => [{ lock: locationLock, key: location }],
  async apply(context, { payload: { location, rowstamp, changedFields }, occurredAt }) {
    const row = await context.rows.get(locationLock, location);
    const identity = { id: row.id, naturalKey: location };
    context.history.assertRowstamp(locationRecordType, { ...row, ...identity }, rowstamp);
    assertCompletePosition({ ...row, ...changedFields });
    await assertNoCycle(context, location, changedFields.parentLocation);

    const newRowstamp = await context.rows.editFields(
      locationLock,
      location,
      changedFields,
      occurredAt,
    );
    return [{ recordType: locationRecordType, ...identity, rowstamp: newRowstamp }];
  },
});
