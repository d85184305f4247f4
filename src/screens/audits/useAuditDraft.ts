import { omit } from 'es-toolkit/object/omit';

import type { ValuesByKey } from '../../database/storedValueTable';
import type { LocationSummary } from '../../domain/assets/types';
import type { AuditDraft } from '../../domain/audits/auditDraft';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useUserServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';

const STORAGE_KEY = 'auditDrafts';

type DraftsByLocation = Record<string, AuditDraft>;

export interface AuditDraftControls {
  /** `undefined` until the first update. */
  draft: AuditDraft | undefined;
  /** Resolves to whether the result was stored. */
  updateDraft: (update: (draft: AuditDraft) => AuditDraft) => Promise<boolean>;
  discardDraft: () => Promise<boolean>;
  /** Returns the stored values that delete the draft, to commit with the finished audit. */
  buildDeletion: () => ValuesByKey;
}

export function useAuditDrafts(): DraftsByLocation {
  return useStoredValue<DraftsByLocation>(STORAGE_KEY)[0] ?? {};
}

/** The audit in progress at `location`. Each update is written to SQLite. */
export function useAuditDraft({ id, description }: LocationSummary): AuditDraftControls {
  const { storedValues, adapters } = useUserServices();
  const runAction = useDeviceAction();
  const getDrafts = (): DraftsByLocation => storedValues.getValue(STORAGE_KEY) ?? {};

  function storeDrafts(drafts: DraftsByLocation): Promise<boolean> {
    return runAction(() => storedValues.setValue(STORAGE_KEY, drafts));
  }

  function createDraft(): AuditDraft {
    const startedAt = adapters.getCurrentTime().toISOString();
    return { locationDescription: description, startedAt, found: [], moved: [], unknownTags: [] };
  }

  return {
    draft: useAuditDrafts()[id],
    updateDraft: (update) =>
      storeDrafts({ ...getDrafts(), [id]: update(getDrafts()[id] ?? createDraft()) }),
    discardDraft: () => storeDrafts(omit(getDrafts(), [id])),
    buildDeletion: () => ({ [STORAGE_KEY]: omit(getDrafts(), [id]) }),
  };
}
