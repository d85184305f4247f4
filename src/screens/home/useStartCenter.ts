import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Portlet } from '../../api/types';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useStoredValue } from '../../hooks/useStoredValue';

interface StartCenterSelection {
  /** One for each of the user's groups that has portlets. */
  startCenters: { key: string; label: string }[];
  groupId: string;
  selectGroup: (groupId: string) => void;
  portlets: Portlet[];
}

/** Selects the start center that the user last chose, or else the server's first. */
export function useStartCenter(allPortlets: Portlet[] = []): StartCenterSelection {
  const runAction = useDeviceAction();
  const [storedGroupId, storeGroupId] = useStoredValue<string>('home.startCenter');
  const startCenters = uniqBy(allPortlets, (portlet) => portlet.groupId).map((portlet) => ({
    key: portlet.groupId,
    label: portlet.groupName,
  }));
  const groupId =
    (startCenters.find(({ key }) => key === storedGroupId) ?? startCenters[0])?.key ?? '';
  return {
    startCenters,
    groupId,
    selectGroup: (selectedId) => void runAction(() => storeGroupId(selectedId)),
    portlets: allPortlets.filter((portlet) => portlet.groupId === groupId),
  };
}
