import { randomUUID } from 'node:crypto';

import { ATTACHMENT_CONTENT } from '../fixtures/attachments';
import { createJsonResponse } from '../responses';
import type { FakeModule } from '../types';

export const attachmentsModule: FakeModule = {
  routes: {
    'POST /attachments': () => createJsonResponse({ remoteId: randomUUID() }),
    'GET /attachments/{remoteId}': () => new Response(ATTACHMENT_CONTENT),
  },
};
