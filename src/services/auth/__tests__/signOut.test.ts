import { delay } from 'es-toolkit/promise/delay';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { FAKE_PASSWORD } from '../../../../dev/fakeServer/fixtures/profile';
import { createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import { fetchSession } from '../../../api/fetchSession';

it('keeps a session that starts while the previous database is still closing', async () => {
  const device = await createSignedInDevice(new FakeServer());
  const { auth } = device.services;
  const slowQuery = device.user.database.runQuery(() => delay(300));

  await Promise.all([slowQuery, auth.signOut(), auth.signIn('dana', FAKE_PASSWORD)]);

  const session = await fetchSession(device.user.connection.api);
  expect(session.user.username).toBe('dana');
});
