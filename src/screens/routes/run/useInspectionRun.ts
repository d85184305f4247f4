import { noop } from 'es-toolkit/function/noop';
import { omit } from 'es-toolkit/object/omit';
import { useRef, useState } from 'react';

import { getDraftKey, type InspectionDraft, type StopInput } from '../../../domain/routes/draft';
import { findNextSeq } from '../../../domain/routes/progress';
import type { Inspection } from '../../../domain/routes/types';
import type { Change, PayloadOf } from '../../../domain/transactions/types';
import { useGpsStamp } from '../../../hooks/usePosition';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useStoredValue } from '../../../hooks/useStoredValue';

interface StopResult extends Pick<PayloadOf<'inspection.completeStop'>, 'seq' | 'answers'> {
  readings: PayloadOf<'meterReading.create'>[];
}

/** Each save resolves to whether it succeeded. A dialog shows a failure, and the input stays. */
export interface InspectionRun {
  inspection: Inspection;
  draft: InspectionDraft;
  /** `null` opens the list of all stops. */
  openStop: (seq: number | null) => void;
  setInput: (seq: number, input: StopInput) => void;
  completeStop: (result: StopResult) => Promise<boolean>;
  skipStop: (seq: number, reason: string) => Promise<boolean>;
  /** Skips any pending stops with `skipReason`. */
  finishInspection: (skipReason?: string) => Promise<boolean>;
}

/** The state and the actions of an unfinished inspection. */
export function useInspectionRun(inspection: Inspection): InspectionRun {
  const { id: inspectionId, routeId } = inspection;
  const draftKey = getDraftKey(inspectionId);
  const [storedDraft, storeDraft] = useStoredValue<InspectionDraft>(draftKey);
  // The screen has its own copy, so that a full disk does not undo what the user types.
  const [draft, setDraft] = useState<InspectionDraft>(
    storedDraft ?? { seq: findNextSeq(inspection), inputs: {} },
  );
  // A scan into a field restores its text and opens another stop before the next render.
  const latestDraft = useRef(draft);
  const getGpsStamp = useGpsStamp();
  const { saveChanges } = useSaveChanges();

  function showDraft(nextDraft: InspectionDraft): void {
    latestDraft.current = nextDraft;
    setDraft(nextDraft);
  }

  function updateDraft(changes: Partial<InspectionDraft>): void {
    showDraft({ ...latestDraft.current, ...changes });
    storeDraft(latestDraft.current).catch(noop);
  }

  async function saveWithDraft(
    changes: Change[],
    nextDraft: InspectionDraft | null,
  ): Promise<boolean> {
    const storedValues = { [draftKey]: nextDraft };
    const isSaved = await saveChanges(changes, { storedValues, isOneTapAction: true });
    if (isSaved && nextDraft) showDraft(nextDraft);
    return isSaved;
  }

  function completeStop({ seq, answers, readings }: StopResult): Promise<boolean> {
    const stop = { inspectionId, seq, ...getGpsStamp() };
    const readingChanges = readings.map((reading): Change => ({
      kind: 'meterReading.create',
      payload: { ...reading, ...stop },
    }));
    return saveWithDraft(
      [
        ...readingChanges,
        { kind: 'inspection.completeStop', payload: { ...stop, routeId, answers } },
      ],
      { seq: findNextSeq(inspection, seq), inputs: omit(draft.inputs, [seq]) },
    );
  }

  function buildSkipChange(seq: number, reason: string): Change {
    return { kind: 'inspection.skipStop', payload: { inspectionId, seq, reason } };
  }

  function finishInspection(skipReason = ''): Promise<boolean> {
    const skipChanges = inspection.stops
      .filter(({ status }) => status === 'pending')
      .map(({ seq }) => buildSkipChange(seq, skipReason));
    return saveWithDraft(
      [...skipChanges, { kind: 'inspection.finish', payload: { inspectionId, routeId } }],
      null,
    );
  }

  return {
    inspection,
    draft,
    openStop: (seq) => updateDraft({ seq }),
    setInput: (seq, input) => updateDraft({ inputs: { ...draft.inputs, [seq]: input } }),
    completeStop,
    skipStop: (seq, reason) =>
      saveWithDraft([buildSkipChange(seq, reason)], {
        ...draft,
        seq: findNextSeq(inspection, seq),
      }),
    finishInspection,
  };
}
