import type { Schemas } from '../../api/types';

export type Meter = Schemas['Meter'];
export type MeterReading = Schemas['MeterReading'];

/** Names one meter of one asset. */
export type MeterKey = Pick<Meter, 'assetnum' | 'meterName'>;

export type Limits = Pick<Meter, 'min' | 'max'>;

/** What the user has entered for one meter. Inspection drafts store it. */
export interface ReadingInput {
  text: string;
  isRollover: boolean;
}
