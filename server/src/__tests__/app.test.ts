import { expect, it, vi } from 'vitest';

import { createUser } from '../../test/factories.js';
import { app, database, getJson, logger, mediaDirectory, postJson } from '../../test/testServer.js';
import { createApp } from '../app.js';
import { openDatabase } from '../database/client.js';

it('reports its name and version at /health', async () => {
  const response = await getJson(null, '/health');

  expect(response.body).toEqual({
    name: 'keyway',
    version: expect.stringMatching(/^\d+\.\d+\.\d+$/),
  });
});

it('fails /health when the database is unavailable', async () => {
  const closedDatabase = openDatabase(database.$client.options.connectionString!, logger);
  await closedDatabase.$client.end();

  const response = await createApp({ database: closedDatabase, logger, mediaDirectory }).request(
    '/health',
  );

  expect(response.status).toBe(503);
});

it('answers an unknown path with a JSON error', async () => {
  expect(await getJson(null, '/missing')).toMatchObject({
    status: 404,
    body: { code: 'notFound' },
  });
});

it('answers malformed JSON with a JSON error', async () => {
  const headers = { 'Content-Type': 'application/json' };

  const response = await app.request('/auth/login', { method: 'POST', headers, body: '{' });

  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ code: 'invalidRequest' });
});

it.each([
  ['/sync', 11_000_000],
  ['/auth/login', 17_000],
])('refuses a body to %s of %i bytes with a JSON error', async (path, byteCount) => {
  const response = await postJson(null, path, 'x'.repeat(byteCount));

  expect(response).toMatchObject({ status: 413, body: { code: 'bodyTooLarge' } });
});

it('keeps the text of an unexpected error out of the response', async () => {
  const technician = await createUser('technician');
  vi.spyOn(database, 'select').mockImplementationOnce(() => {
    throw new Error('select password_hash from users');
  });

  const response = await getJson(technician, '/workorders');

  expect(response.status).toBe(500);
  expect(response.body).toEqual({
    code: 'internalError',
    message: 'The server had a problem. Try again.',
  });
});
