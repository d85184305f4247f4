import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { FAKE_SERVER_URL, FakeServer } from '../dev/fakeServer/FakeServer';
import { FAKE_PASSWORD } from '../dev/fakeServer/fixtures/profile';
import { createSqliteAdapter } from '../dev/testing/createSqliteAdapter';
import { fillField, pressButton } from '../dev/testing/renderApp';
import type { SqlValue } from '../src/platform/coreAdapters';

const mockSqlite = createSqliteAdapter();
const mockKeychain = new Map<string, string>();

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(fileName: string) {
    const connection = await mockSqlite.openDatabase(fileName);
    return {
      execAsync: connection.executeScript,
      closeAsync: connection.close,
      prepareAsync: async (sql: string) => ({
        async executeForRawResultAsync(parameters: SqlValue[]) {
          const rows = await connection.executeStatement(sql, parameters);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: jest.fn(),
      }),
    };
  },
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('../assets/generated/pdf-viewer.html', () => 1, { virtual: true });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');
const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main')!;
const RootComponent = getRootComponent();

async function signIn() {
  await fillField('Server address', FAKE_SERVER_URL);
  await pressButton('Test');
  await pressButton('Continue');
  await fillField('Username', 'dana');
  await fillField('Password', FAKE_PASSWORD);
  await pressButton('Sign in');
  await screen.findByText(/^Good \w+, Dana/);
}

beforeEach(async () => {
  Object.assign(globalThis, { fetch: new FakeServer().fetch, IS_REACT_ACT_ENVIRONMENT: false });
  mockKeychain.clear();
  await AsyncStorage.clear();
  render(<RootComponent />);
  await signIn();
  screen.unmount();
});

it('opens on the Start Center after a restart', async () => {
  render(<RootComponent />);

  expect(await screen.findByText(/^Good \w+, Dana/)).toBeOnTheScreen();
});

it('deletes the token that the keychain kept through a reinstall', async () => {
  await AsyncStorage.clear();
  expect(mockKeychain.size).toBe(1);

  render(<RootComponent />);

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('');
  expect(mockKeychain.size).toBe(0);
});
