import { createDatabaseName } from './databases';
import { deleteServerData, startDevServer } from './devServer';
import { exportPreview, servePreview } from './exportPreview';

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

  const previewServer = await servePreview(previewExport.value);

  // Workers inherit the environment.
  process.env.E2E_TEMPLATE_NAME = templateName;
  process.env.E2E_PREVIEW_URL = previewServer.url;

  return async () => {
    previewServer.close();
    await deleteServerData(templateName);
  };
}
