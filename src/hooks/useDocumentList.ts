import { useMemo } from 'react';

import type { DocumentFilter } from '../domain/purchasing/listQuery';
import type { DocumentSummary, DocumentType } from '../domain/purchasing/types';
import { createDocumentListSource } from '../services/purchasing/sources';
import { usePagedList, type PagedListResult } from './usePagedList';
import { useProfile } from './useProfile';

/** Requisitions or purchase orders. Memoize `filter`. */
export function useDocumentList(
  type: DocumentType,
  filter: DocumentFilter,
): PagedListResult<DocumentSummary> {
  const { username } = useProfile().user;
  return usePagedList(
    useMemo(() => createDocumentListSource(type, filter, username), [type, filter, username]),
  );
}
