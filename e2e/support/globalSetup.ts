import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { createDatabaseName } from './databases';
import { deleteServerData, startDevServer } from './devServer';
import { exportPreview } from './exportPreview';

/** Serves the preview and seeds the template that each test copies. Returns the teardown. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  const templateName = createDatabaseName();
  const [seeding, previewExport] = await Promise.allSettled([
    startDevServer(templateName).then((server) => server.stop()),
    exportPreview(),
  ]);
  if (seeding.status === 'rejected') throw seeding.reason;
  if (previewExport.status === 'rejected') {
    await deleteServerData(templateName);
    throw previewExport.reason;
  }

  // With `maxAge`, a restart of the app reuses the browser's compiled bundle.
  const previewServer = createServer(sirv(previewExport.value, { maxAge: 3600 }));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');

  // Workers inherit the environment.
  process.env.E2E_TEMPLATE_NAME = templateName;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await deleteServerData(templateName);
  };
}
