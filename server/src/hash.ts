import { hash } from 'node:crypto';

import { isPlainObject, sortBy } from 'es-toolkit';

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

/** Returns a hash of `text` as an unsigned integer of 48 bits. */
export function calculateChecksum(text: string): number {
  return hash('sha256', text, 'buffer').readUIntBE(0, 6);
}

/** Returns a hash of the JSON form of `value` that does not depend on the order of object keys. */
export function hashJson(value: object): string {
  return hashText(
    JSON.stringify(value, (_key, child: unknown) =>
      isPlainObject(child)
        ? Object.fromEntries(sortBy(Object.entries(child), [([key]) => key]))
        : child,
    ),
  );
}
