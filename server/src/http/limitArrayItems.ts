import type { MiddlewareHandler } from 'hono';

import { ApiError } from './errors.js';
import type { AppEnvironment } from './router.js';

const MAX_ARRAY_ITEM_COUNT = 200_000;

/** Counts at every depth, without recursion, because JSON can nest deeper than the call stack. */
function countArrayItems(json: unknown): number {
  let itemCount = 0;
  const pendingValues = [json];
  while (pendingValues.length > 0 && itemCount <= MAX_ARRAY_ITEM_COUNT) {
    const value = pendingValues.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value)) itemCount += value.length;
    for (const child of Object.values(value)) pendingValues.push(child);
  }
  return itemCount;
}

/** Validation builds an issue for each invalid item, and 10 MB of those would exhaust the heap. */
export const limitArrayItems: MiddlewareHandler<AppEnvironment> = async (context, next) => {
  // The route's validator reports malformed JSON.
  const json: unknown = await context.req.json().catch(() => null);
  if (countArrayItems(json) > MAX_ARRAY_ITEM_COUNT) {
    const limit = MAX_ARRAY_ITEM_COUNT.toLocaleString('en');
    throw new ApiError(413, 'bodyTooLarge', `The request lists more than ${limit} items.`);
  }
  await next();
};
