import type { Schemas } from '../../api/types';

export type Route = Schemas['Route'];
export type RouteStop = Schemas['RouteStop'];
export type Question = Schemas['RouteQuestion'];
export type Inspection = Schemas['Inspection'];
export type InspectionStop = Schemas['InspectionStop'];
export type Answer = Schemas['InspectionAnswer'];

/** Names one stop of one inspection. */
export interface StopKey {
  inspectionId: string;
  seq: number;
}

/** What the user has entered for one question. Inspection drafts store it. */
export interface AnswerInput {
  text: string;
  note: string;
}

/** What a stop inspects: its asset, or its location if it has no asset. */
export type StopTarget = Pick<RouteStop, 'assetnum' | 'location'>;
