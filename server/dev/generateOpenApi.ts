import { writeFile } from 'node:fs/promises';

import { createApiRouter } from '../src/app.js';
import { SERVER_VERSION } from '../src/version.js';

const document = createApiRouter().getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Keyway', version: SERVER_VERSION },
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
