import { setItemAsync } from 'expo-secure-store';

import { secureKeyValueStore } from './secureKeyValueStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('secrets are stored for this device only', async () => {
  await secureKeyValueStore.setItem('token', 'secret');
  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
