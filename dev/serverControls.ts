export const FAULT_LABELS = {
  unreachable: 'Unreachable',
  noResponse: 'Never answers',
  dropResponse: 'Commits, loses the answer',
  serverError: 'Error 500',
  expiredToken: 'Session expired',
  captivePortal: 'Captive portal',
} as const;

export interface FaultSettings {
  /** `null` ends the fault. */
  fault: keyof typeof FAULT_LABELS | null;
  /** Limits the fault to the paths that start with this text. */
  pathPrefix?: string | null;
  /** The number of requests to fail. By default all of them fail. */
  count?: number | null;
}

interface StatusChange {
  wonum: string;
  status: string;
  changedByName: string;
}

/** The control routes of the dev server. */
export interface ServerControls {
  getFault(): Promise<FaultSettings>;
  setFault(settings: FaultSettings): Promise<FaultSettings>;
  /** Changes the status of `wonum` as the supervisor, so that a queued change conflicts. */
  editAsOtherUser(wonum: string): Promise<StatusChange>;
}

export function createServerControls(serverUrl: string): ServerControls {
  async function callRoute<Result>(route: string, body?: object): Promise<Result> {
    const response = await fetch(`${serverUrl}/dev/${route}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const result = await response.json();
    if (!response.ok) throw new Error(result.message);
    return result;
  }

  return {
    getFault: () => callRoute('faults'),
    setFault: (settings) => callRoute('faults', settings),
    editAsOtherUser: (wonum) => callRoute('edit-as-other-user', { wonum }),
  };
}
