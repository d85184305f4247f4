import { findCodeMatch } from '../../../src/domain/scan/codeMatches';
import { createJsonResponse } from '../responses';
import type { FakeModule } from '../types';

export const lookupModule: FakeModule = {
  routes: {
    'GET /lookup': ({ query, records }) => {
      const matches = [...records.byKey.values()].flatMap(
        (record) => findCodeMatch(record, query.code ?? '') ?? [],
      );
      return createJsonResponse({ matches });
    },
  },
};
