import { useState } from 'react';

/** Returns the first defined `value`, and ignores later ones. */
export function useFirstValue<Value>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (value !== undefined && firstValue === undefined) setFirstValue(value);
  return firstValue ?? value;
}

/** Returns `value`, or the last defined one while it is `undefined`. Memoize `value`. */
export function useLastValue<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
