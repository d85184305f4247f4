import type { MeterKey } from '../../domain/meters/types';
import type { PayloadOf } from '../../domain/transactions/types';
import { MeterDetailScreen } from '../../screens/meters/MeterDetailScreen';
import { MeterReadingFormScreen } from '../../screens/meters/MeterReadingFormScreen';
import { AnswersFormScreen } from '../../screens/routes/editors/AnswersFormScreen';
import { SkipReasonFormScreen } from '../../screens/routes/editors/SkipReasonFormScreen';
import { InspectionScreen } from '../../screens/routes/InspectionScreen';
import { PastResultsScreen } from '../../screens/routes/results/PastResultsScreen';
import { RouteDetailScreen } from '../../screens/routes/RouteDetailScreen';
import { RoutesScreen } from '../../screens/routes/RoutesScreen';
import type { RouteScreens } from '../types';

export type InspectionParamList = {
  MeterDetail: MeterKey;
  /** With `localId`, edits that queued reading. */
  MeterReadingForm: MeterKey & { localId?: string };
  Routes: undefined;
  RouteDetail: { routeId: string };
  PastResults: { routeId: string; routeDescription: string };
  /** Continues the user's own unfinished inspection, and shows the results of any other. */
  Inspection: { inspectionId: string };
  /** These two edit the queued change `localId`. */
  AnswersForm: { localId: string; payload: PayloadOf<'inspection.completeStop'> };
  SkipReasonForm: { localId: string; payload: PayloadOf<'inspection.skipStop'> };
};

export const inspectionRoutes: RouteScreens<InspectionParamList> = {
  MeterDetail: MeterDetailScreen,
  MeterReadingForm: MeterReadingFormScreen,
  Routes: RoutesScreen,
  RouteDetail: RouteDetailScreen,
  PastResults: PastResultsScreen,
  Inspection: InspectionScreen,
  AnswersForm: AnswersFormScreen,
  SkipReasonForm: SkipReasonFormScreen,
};
