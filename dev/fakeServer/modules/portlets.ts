import { createJsonResponse } from '../responses';
import type { FakeModule } from '../types';

export const portletsModule: FakeModule = {
  routes: {
    'GET /portlets': ({ records }) =>
      createJsonResponse({
        items: records.findRows({
          type: 'portlet',
          conditions: [],
          orderBy: [{ field: 'position' }],
        }),
      }),
  },
  datasets: { reference: ({ type }) => type === 'portlet' },
};
