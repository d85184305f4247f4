import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { createServerControls, FAULT_LABELS, type FaultSettings } from '../../serverControls';
import { serverUrl } from '../config';

const FAULT_QUERY_KEY = ['fault'];
const FAULT_REFRESH_INTERVAL_MS = 2000;
const PATH_PREFIX_LABELS = {
  '/sync': 'Sync',
  '/offline': 'Downloads',
  '/attachments': 'Attachments',
};

const controls = createServerControls(serverUrl);
const queryClient = new QueryClient();

function renderOptions(labels: Record<string, string>): ReactElement[] {
  return Object.entries(labels).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

export function FaultForm(): ReactElement {
  // The server ends some faults by itself, so the form polls for the current one.
  const { data: settings = { fault: null } } = useQuery(
    {
      queryKey: FAULT_QUERY_KEY,
      queryFn: controls.getFault,
      refetchInterval: FAULT_REFRESH_INTERVAL_MS,
    },
    queryClient,
  );
  const { mutate: updateFault, error } = useMutation(
    {
      mutationFn: (changes: Partial<FaultSettings>) =>
        controls.setFault({ ...settings, ...changes }),
      onSuccess: (newSettings) => queryClient.setQueryData(FAULT_QUERY_KEY, newSettings),
    },
    queryClient,
  );

  return (
    <section>
      <h3>Force a server fault</h3>
      <label className="preview-field">
        Fault
        <select
          value={settings.fault ?? ''}
          onChange={({ target }) =>
            updateFault({ fault: (target.value || null) as FaultSettings['fault'] })
          }
        >
          {renderOptions({ '': 'None', ...FAULT_LABELS })}
        </select>
      </label>
      <label className="preview-field">
        Requests
        <select
          value={settings.pathPrefix ?? ''}
          onChange={({ target }) => updateFault({ pathPrefix: target.value })}
        >
          {renderOptions({ '': 'All', ...PATH_PREFIX_LABELS })}
        </select>
      </label>
      <label className="preview-field">
        Only the next one
        <input
          type="checkbox"
          checked={settings.count === 1}
          onChange={({ target }) => updateFault({ count: target.checked ? 1 : null })}
        />
      </label>
      {error && <output>{error.message}</output>}
    </section>
  );
}

export function EditRecordForm(): ReactElement {
  const [wonum, setWonum] = useState('WO-1042');
  const {
    mutate: editRecord,
    data,
    error,
  } = useMutation({ mutationFn: controls.editAsOtherUser }, queryClient);

  return (
    <form action={() => editRecord(wonum)}>
      <h3>Edit as another user</h3>
      <label className="preview-field">
        Work order
        <input
          type="text"
          required
          value={wonum}
          onChange={({ target }) => setWonum(target.value)}
        />
      </label>
      <button className="preview-button">Change its status</button>
      {data && <output>{`${data.changedByName} set ${data.wonum} to ${data.status}.`}</output>}
      {error && <output>{error.message}</output>}
    </form>
  );
}
