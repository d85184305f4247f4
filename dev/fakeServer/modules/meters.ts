import type { SyncRecord } from '../../../src/api/types';
import { buildMeterQuery } from '../../../src/domain/meters/listQuery';
import { createPageResponse, createRecordResponse } from '../responses';
import type { FakeModule } from '../types';

const isMeter = ({ type }: SyncRecord): boolean => type === 'meter';

export const metersModule: FakeModule = {
  routes: {
    'GET /meters': (request) =>
      createPageResponse(request, buildMeterQuery(request.query.assetnum ?? '')),
    'GET /meters/{id}': (request) => createRecordResponse(request, 'meter'),
  },
  datasets: { workorders: isMeter, assets: isMeter, routes: isMeter },
};
