import type { Schemas } from '../../api/types';

export type Report = Schemas['Report'];
export type ReportParameter = Schemas['ReportParameter'];

export interface ParameterValue {
  /** What the server receives. */
  value: string;
  /** Set when `value` is the ID of a record. */
  record?: { code: string; description: string };
}

export interface ReportRequest {
  reportId: string;
  name: string;
  /** The chosen parameters, in words. */
  summary: string;
  query: Record<string, string>;
}

/** A report's PDF on this device. This is a stored format. */
export interface SavedReport extends ReportRequest {
  id: string;
  path: string;
  byteCount: number;
  createdAt: string;
}
