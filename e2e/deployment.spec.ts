import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import getPort from 'get-port';

import { choosePassword, enterPassword } from './steps/auth';
import { getButton } from './steps/navigation';
import { completeWork, openWorkOrder } from './steps/workOrders';
import { copyDatabase, dropDatabase, getDatabaseUrl } from './support/databases';
import { ROOT_DIRECTORY } from './support/paths';
import { buildRelease, runReleaseScript, startRelease } from './support/release';
import { test as appTest, expect } from './support/test';

/** Replaces the dev server and the demo data with a production build and an empty database. */
const test = appTest.extend<{ releaseDirectory: string }>({
  databaseName: async ({}, provide) => {
    const databaseName = await copyDatabase('template0');
    await provide(databaseName);
    await dropDatabase(databaseName);
  },

  releaseDirectory: async ({}, provide) => {
    const directory = await buildRelease();
    await provide(directory);
    await rm(directory, { recursive: true });
  },

  server: async ({ releaseDirectory, databaseName }, provide) => {
    const port = await getPort();
    const settings = [
      `DATABASE_URL=${getDatabaseUrl(databaseName)}`,
      `PORT=${port}`,
      `CORS_ORIGINS=${process.env.E2E_PREVIEW_URL}`,
    ];
    await writeFile(path.join(releaseDirectory, '.env'), settings.join('\n'));
    const server = await startRelease(releaseDirectory, `http://127.0.0.1:${port}`);
    await provide(server);
    await server.stop();
  },
});

async function readDocumentedScript(heading: string): Promise<string> {
  const markdown = await readFile(path.join(ROOT_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const script = markdown.split(`## ${heading}\n`)[1]?.match(/```sh\n([^`]+)```/)?.[1];
  if (!script) throw new Error(`docs/deployment.md has no script under "${heading}"`);
  return script;
}

test('the deployment guide leads from an empty database to a completed job', async ({
  page,
  releaseDirectory,
  queryDatabase,
}) => {
  test.slow();
  expect(await queryDatabase('select username from users')).toEqual([]);
  const script = await readDocumentedScript('A first site');
  const output = await runReleaseScript(releaseDirectory, script, 'supervisor password');
  const generatedPassword = output.match(/^lee\b.*(\w{4}-\w{4}-\w{4})/m)?.[1] ?? '';

  await getButton(page, 'Test').click();
  await getButton(page, 'Continue').click();
  await page.getByLabel('Username').fill('lee');
  await enterPassword(page, generatedPassword);
  await choosePassword(page, 'battery staple');
  await openWorkOrder(page, 'WO-1');
  await getButton(page, 'Start work').click();
  await completeWork(page);

  await expect
    .poll(() => queryDatabase('select wonum, status, changed_by from work_orders'))
    .toEqual([{ wonum: 'WO-1', status: 'COMP', changed_by: 'lee' }]);
});
