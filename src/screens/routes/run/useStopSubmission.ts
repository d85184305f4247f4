import { useTranslation } from 'react-i18next';

import { useReadingPrompts } from '../../../components/meters/useReadingPrompts';
import { buildReadingPayload } from '../../../domain/meters/readingRules';
import type { Meter } from '../../../domain/meters/types';
import {
  buildAnswerPayloads,
  findUnreadMeters,
  getReadingInput,
  hasNewReading,
  type StopInput,
} from '../../../domain/routes/draft';
import type { InspectionStop, RouteStop } from '../../../domain/routes/types';
import { useAdapters } from '../../../hooks/useAdapters';
import { useConfirm } from '../../../hooks/useOverlays';
import type { InspectionRun } from './useInspectionRun';

export interface OpenStop {
  run: InspectionRun;
  stop: InspectionStop;
  definition: RouteStop;
  meters: Meter[];
}

/** Returns a function that saves a valid input, after asking about blank or unusual readings. */
export function useStopSubmission(openStop: OpenStop): (input: StopInput) => Promise<void> {
  const { run, stop, definition, meters } = openStop;
  const { t } = useTranslation();
  const { getCurrentTime } = useAdapters();
  const confirm = useConfirm();
  const { confirmReadings, offerWorkOrder } = useReadingPrompts();

  async function confirmUnreadMeters(input: StopInput): Promise<boolean> {
    const unreadMeters = findUnreadMeters(input, meters);
    if (unreadMeters.length === 0) return true;
    return confirm({
      title: t('routes.stop.blankTitle', { count: unreadMeters.length }),
      message: unreadMeters
        .map(({ description }) => t('routes.stop.blankLine', { meter: description }))
        .join('\n'),
      confirmLabel: t('routes.stop.blankConfirm'),
      cancelLabel: t('routes.stop.blankCancel'),
    });
  }

  return async (input) => {
    const readings = meters
      .filter((meter) => hasNewReading(stop, input, meter))
      .map((meter) => {
        const payload = buildReadingPayload(meter, getReadingInput(input, meter), getCurrentTime());
        return { meter, payload, value: payload.value };
      });
    if (!(await confirmUnreadMeters(input)) || !(await confirmReadings(readings))) return;

    const isSaved = await run.completeStop({
      seq: stop.seq,
      readings: readings.map(({ payload }) => payload),
      answers: buildAnswerPayloads(definition.questions, input.answers),
    });
    if (isSaved) offerWorkOrder(readings);
  };
}
