import { setItemAsync } from 'expo-secure-store';

import { secureStore } from '../secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores a value on this device only, readable while the screen is locked', async () => {
  await secureStore.setItem('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
