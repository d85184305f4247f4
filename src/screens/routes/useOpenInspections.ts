import { useMemo } from 'react';

import type { Inspection } from '../../domain/routes/types';
import { useAllRows } from '../../hooks/useAllRows';
import { useProfile } from '../../hooks/useProfile';
import type { ReadResult } from '../../hooks/useRead';
import { createInspectionListSource } from '../../services/routes/sources';

/** The inspections that the user has started and not finished, newest first. */
export function useOpenInspections(): ReadResult<Inspection[]> {
  const performedBy = useProfile().user.username;
  return useAllRows(
    useMemo(() => createInspectionListSource({ performedBy, unfinished: true }), [performedBy]),
  );
}
