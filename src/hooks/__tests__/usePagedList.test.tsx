import { act, renderHook, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { buildWorkOrder } from '../../../dev/fakeServer/fixtures/workOrders';
import { createOfflineDevice } from '../../../dev/testing/signedInDevice';
import { MAX_LOADED_PAGE_COUNT, PAGE_SIZE } from '../../constants/config';
import { invalidateReads } from '../../services/records/queryCache';
import { createWorkOrderListSource } from '../../services/workOrders/sources';
import { usePagedList } from '../usePagedList';
import { UserServicesContext } from '../useServices';

/** Returns an offline list whose first page was dropped and then loaded again. */
async function scrollDownAndBack() {
  const server = new FakeServer();
  const rowIndexes = range((MAX_LOADED_PAGE_COUNT + 1) * PAGE_SIZE);
  server.records.putRecords('workOrder', ...rowIndexes.map(() => buildWorkOrder({ priority: 3 })));
  const { user } = await createOfflineDevice(server);
  const source = createWorkOrderListSource({}, 'dana');
  const wrapper = ({ children }: { children: ReactNode }) => (
    <UserServicesContext value={user}>{children}</UserServicesContext>
  );
  const { result } = renderHook(() => usePagedList(source), { wrapper });
  await waitFor(() => expect(result.current.data).toBeDefined());

  for (const edgeName of ['next', 'previous'] as const) {
    while (result.current[edgeName].hasMore) {
      const previousRows = result.current.data;
      act(result.current[edgeName].loadPage);
      await waitFor(() => expect(result.current.data).not.toBe(previousRows));
    }
  }
  return { user, result };
}

it('shows a new first row after the user has scrolled back to the top', async () => {
  const { user, result } = await scrollDownAndBack();
  const data = buildWorkOrder({ priority: 1 });

  await user.recordStorage.storeRecords([{ type: 'workOrder', data }]);
  act(() => invalidateReads(user.queryClient, 'local'));

  await waitFor(() => expect(result.current.data?.[0]?.id).toBe(data.id));
});
