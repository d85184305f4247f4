import { useTranslation } from 'react-i18next';

import type { Change } from '../../../domain/transactions/types';
import {
  buildLaborPeriod,
  getTimerHours,
  removeTimer,
  type LaborPeriod,
} from '../../../domain/workOrders/laborTimers';
import { useAdapters } from '../../../hooks/useAdapters';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLaborTimer } from '../../../hooks/useLaborTimer';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { RootParamList } from '../../../navigation/types';

interface LaborEditor {
  /** What the form starts with; `undefined` for a new entry without a timer. */
  initialPeriod: LaborPeriod | undefined;
  savePeriod: (period: LaborPeriod) => Promise<boolean>;
  errorMessage: string | null;
}

/** Saves a new entry, the timer's time, a correction, or an edit of a queued change. */
export function useLaborEditor({
  woId,
  localId,
  correctedEntry,
  timerWoId,
}: RootParamList['LaborForm']): LaborEditor {
  const { t } = useTranslation();
  const { getCurrentTime } = useAdapters();
  const { formatHours } = useFormatter();
  const { saveChanges, errorMessage } = useSaveChanges();
  const { timer, buildStoredValues } = useLaborTimer(timerWoId ?? woId);
  const queuedCreation = useQueuedTransaction('labor.create', localId)?.payload;
  const queuedCorrection = useQueuedTransaction('labor.update', localId)?.payload;

  function getTimerPeriod(): LaborPeriod | undefined {
    const now = getCurrentTime();
    return timer && buildLaborPeriod(getTimerHours(timer, now), timer, now);
  }

  function buildChange(period: LaborPeriod): Change {
    const laborLocalId = queuedCorrection?.laborLocalId ?? correctedEntry?.localId;
    return laborLocalId
      ? { kind: 'labor.update', payload: { woId, laborLocalId, ...period } }
      : { kind: 'labor.create', payload: { ...queuedCreation, woId, ...period } };
  }

  return {
    initialPeriod: timerWoId
      ? getTimerPeriod()
      : (queuedCreation ?? queuedCorrection ?? correctedEntry),
    savePeriod: (period) =>
      saveChanges([buildChange(period)], {
        successMessage: t('workOrders.labor.saved', { hours: formatHours(period.hours) }),
        editedLocalId: localId,
        storedValues: timerWoId ? buildStoredValues(removeTimer) : undefined,
      }),
    errorMessage,
  };
}
