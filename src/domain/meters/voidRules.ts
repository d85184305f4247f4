import type { SessionProfile } from '../../api/types';
import type { Meter, MeterReading } from './types';

/** Returns why a user who may record readings cannot void `reading`, or `null` if they can. */
export function findVoidError(
  { readings }: Meter,
  reading: MeterReading,
  { user, grants }: SessionProfile,
): 'notPermitted' | 'hasLaterReadings' | null {
  if (reading.readBy !== user.username && !grants.includes('assets.update')) return 'notPermitted';
  const isLastReading = reading.localId === readings.at(-1)?.localId;
  return reading.isRollover && !isLastReading ? 'hasLaterReadings' : null;
}
