import { buildDocumentQuery, parseDocumentFilter } from '../../../src/domain/purchasing/listQuery';
import type { DocumentType } from '../../../src/domain/purchasing/types';
import { createPageResponse, createRecordResponse } from '../responses';
import type { FakeModule, FakeRequest } from '../types';

function listDocuments(request: FakeRequest, type: DocumentType): Response {
  const filter = parseDocumentFilter(request.query);
  return createPageResponse(
    request,
    buildDocumentQuery(type, filter, request.profile.user.username),
  );
}

export const purchasingModule: FakeModule = {
  routes: {
    'GET /requisitions': (request) => listDocuments(request, 'requisition'),
    'GET /requisitions/{id}': (request) => createRecordResponse(request, 'requisition'),
    'GET /purchaseorders': (request) => listDocuments(request, 'purchaseOrder'),
    'GET /purchaseorders/{id}': (request) => createRecordResponse(request, 'purchaseOrder'),
    'GET /approvallimits/{id}': (request) => createRecordResponse(request, 'approvalLimit'),
  },
  datasets: {
    purchasing: ({ type }) =>
      ['requisition', 'purchaseOrder', 'approvalLimit', 'item'].includes(type),
  },
};
