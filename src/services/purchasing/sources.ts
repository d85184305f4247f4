import { encodeFilter } from '../../api/encodeFilter';
import { buildDocumentQuery, type DocumentFilter } from '../../domain/purchasing/listQuery';
import type { DocumentSummary, DocumentType } from '../../domain/purchasing/types';
import type { ListSource, RecordFetchers } from '../records/sourceTypes';

export const purchasingFetchers: RecordFetchers<DocumentType | 'approvalLimit'> = {
  requisition: (api, id) =>
    api.fetchData((client) => client.GET('/requisitions/{id}', { params: { path: { id } } })),
  purchaseOrder: (api, id) =>
    api.fetchData((client) => client.GET('/purchaseorders/{id}', { params: { path: { id } } })),
  approvalLimit: (api, id) =>
    api.fetchData((client) => client.GET('/approvallimits/{id}', { params: { path: { id } } })),
};

export function createDocumentListSource(
  type: DocumentType,
  filter: DocumentFilter,
  username: string,
): ListSource<DocumentSummary> {
  return {
    query: buildDocumentQuery(type, filter, username),
    datasets: ['purchasing'],
    fetchPage(api, page, signal) {
      const params = { query: { ...encodeFilter(filter), ...page } };
      return type === 'requisition'
        ? api.fetchData((client) => client.GET('/requisitions', { params }), { signal })
        : api.fetchData((client) => client.GET('/purchaseorders', { params }), { signal });
    },
  };
}
