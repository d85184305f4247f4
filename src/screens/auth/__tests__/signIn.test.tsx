import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { FAKE_PASSWORD } from '../../../../dev/fakeServer/fixtures/profile';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createDevice } from '../../../../dev/testing/signedInDevice';

async function openSignIn(server: FakeServer) {
  await renderApp(createDevice(server));
  await fillField('Server address', 'keyway.test');
  await pressButton('Test');
  await pressButton('Continue');
}

async function submitCredentials(password: string) {
  await fillField('Username', 'dana');
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('Server setup', () => {
  it('shows the version of the server that answered', async () => {
    await renderApp(createDevice(new FakeServer()));
    await fillField('Server address', ' keyway.test/ ');

    await pressButton('Test');

    expect(await screen.findByText('Version 1.0.0')).toBeVisible();
  });

  it('requires a new test after the address changes', async () => {
    await renderApp(createDevice(new FakeServer()));
    await fillField('Server address', 'keyway.test');
    await pressButton('Test');
    await screen.findByText('Server found');

    await fillField('Server address', 'other.test');

    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  it('starts with the previous address after Change server', async () => {
    await openSignIn(new FakeServer());

    await pressButton('Change server');

    expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(
      'https://keyway.test',
    );
  });

  it('says that a release build needs HTTPS', async () => {
    const device = createDevice(new FakeServer());
    Object.assign(device.adapters, { isHttpsRequired: true });

    await renderApp(device);

    expect(await screen.findByText(/only over a secure \(HTTPS\) connection/)).toBeVisible();
  });

  it.each([
    [' ', 'Enter the server address.'],
    ['what?', 'Enter an address such as keyway.example.com.'],
  ])('explains why "%s" is not an address', async (address, expectedMessage) => {
    await renderApp(createDevice(new FakeServer()));
    await fillField('Server address', address);

    await pressButton('Test');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('Sign-in', () => {
  it('opens the Start Center', async () => {
    await openSignIn(new FakeServer());

    await submitCredentials(FAKE_PASSWORD);

    expect(await screen.findByRole('heading', { name: /^Good \w+, Dana$/ })).toBeVisible();
  });

  it("shows the server's error text verbatim", async () => {
    await openSignIn(new FakeServer());

    await submitCredentials('incorrect');

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong username or password.');
  });

  it('says that the server is unreachable', async () => {
    const server = new FakeServer();
    await openSignIn(server);
    server.injectFault({ fault: 'unreachable' });

    await submitCredentials(FAKE_PASSWORD);

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Server unreachable/);
  });
});
