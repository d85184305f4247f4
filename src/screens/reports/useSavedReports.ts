import type { SavedReport } from '../../domain/reports/types';
import { useStoredValue } from '../../hooks/useStoredValue';
import { SAVED_REPORTS_KEY } from '../../services/reports/savedReports';

/** Newest first. */
export function useSavedReports(): SavedReport[] {
  const [reports] = useStoredValue<SavedReport[]>(SAVED_REPORTS_KEY);
  return reports ?? [];
}
