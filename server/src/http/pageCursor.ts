import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { ApiError } from './errors.js';

/** A `null` boundary is the start of the list, or its end when `isBackward`. */
const cursorSchema = z.object({
  isBackward: z.boolean(),
  boundary: z.array(z.string()).nullable(),
});
type Cursor = z.infer<typeof cursorSchema>;

export const START_CURSOR: Cursor = { isBackward: false, boundary: null };

export function createCursorError(): ApiError {
  return new ApiError(400, 'invalidCursor', 'This page is no longer valid. Refresh the list.');
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string, keyCount: number): Cursor {
  const [, cursor] = attempt(() =>
    cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString())),
  );
  if (!cursor || (cursor.boundary && cursor.boundary.length !== keyCount))
    throw createCursorError();
  return cursor;
}
