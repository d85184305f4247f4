import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_SERVER_URL, FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { FAKE_PASSWORD } from '../../../../dev/fakeServer/fixtures/profile';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import {
  createDevice,
  createOfflineDevice,
  createSignedInDevice,
} from '../../../../dev/testing/signedInDevice';
import { fetchSession } from '../../../api/fetchSession';

const NEW_PASSWORD = 'battery staple';
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
});

async function fillNewPassword(password = NEW_PASSWORD, repeatedPassword = password) {
  await fillField('New password', password);
  await fillField('Repeat new password', repeatedPassword);
}

describe('Change password', () => {
  async function openForm(currentPassword = FAKE_PASSWORD) {
    const device = await createSignedInDevice(server);
    await renderApp(device, { route: { name: 'ChangePassword' } });
    await fillField('Current password', currentPassword);
    return device;
  }

  it('keeps this device signed in', async () => {
    const device = await openForm();
    await fillNewPassword();

    await pressButton('Save password');

    await screen.findByText('Password changed');
    expect((await fetchSession(device.user.api)).user.username).toBe('dana');
  });

  it.each([
    ['incorrect', NEW_PASSWORD, NEW_PASSWORD, 'Wrong password.'],
    [FAKE_PASSWORD, 'short', 'short', 'Use at least 10 characters.'],
    [FAKE_PASSWORD, NEW_PASSWORD, 'battery stapel', 'The two passwords are not the same.'],
  ])('refuses "%s", "%s", "%s"', async (current, password, repeated, expectedMessage) => {
    await openForm(current);
    await fillNewPassword(password, repeated);

    await pressButton('Save password');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('validates the form on Enter in its last field', async () => {
    await openForm();

    fireEvent(screen.getByLabelText('Repeat new password'), 'submitEditing');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 10 characters.');
  });

  it('keeps the input when the server is unreachable', async () => {
    await openForm();
    await fillNewPassword();
    server.injectFault({ fault: 'unreachable' });

    await pressButton('Save password');

    await screen.findByText(/^Server unreachable\. Check/);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  it('asks a user who works offline to go online first', async () => {
    await renderApp(await createOfflineDevice(server), { route: { name: 'ChangePassword' } });

    await pressButton('Go online');

    expect(await screen.findByLabelText('Current password')).toBeVisible();
  });
});

describe('a temporary password', () => {
  it('leaves the user signed out after a restart until it is replaced', async () => {
    server.mustChangePassword = true;
    const device = createDevice(server);
    await device.signIn(FAKE_SERVER_URL, 'dana', FAKE_PASSWORD);

    await device.restartApp();

    expect(device.services.auth.store.getState().userServices).toBeNull();
  });

  it('is replaced after a reset without losing the open form, the queue or the download', async () => {
    const workOrder = buildWorkOrder();
    server.records.putRecords('workOrder', workOrder);
    const device = await createOfflineDevice(server);
    const { sync, connection, queueStore, offlineDataStore, sessionStore } = device.user;
    await sync.saveChanges([{ kind: 'note.create', payload: { woId: workOrder.id, text: 'Dry' } }]);
    await renderApp(device, { route: { name: 'LaborForm', params: { woId: workOrder.id } } });
    await fillField('Hours', '1:30');
    server.mustChangePassword = true;
    server.expireTokens();
    connection.dispatchEvent('workOfflineEnded');

    await fillField('Password', FAKE_PASSWORD);
    await pressButton('Sign in');
    await fillNewPassword();
    await pressButton('Save and continue');

    await waitFor(() => expect(screen.queryByText('Choose a password')).toBeNull());
    expect(sessionStore.getState().isExpired).toBe(false);
    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1:30');
    expect(queueStore.getState().transactions).toMatchObject([{ state: 'queued' }]);
    expect(offlineDataStore.getState().lastDownloadAt).not.toBeNull();
  });
});
