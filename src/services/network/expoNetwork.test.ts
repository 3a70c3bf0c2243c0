import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createExpoNetwork } from './expoNetwork';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
  [{ isConnected: false }, false],
])('state %j counts as online: %s', async (state, isOnline) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await createExpoNetwork().isOnline()).toBe(isOnline);
});

test('keeps one native listener while subscribers come and go', () => {
  const network = createExpoNetwork();
  const [removedListener, listener] = [jest.fn(), jest.fn()];
  network.subscribe(removedListener)();
  network.subscribe(listener);
  addNetworkStateListener.mock.calls[0][0]({ isConnected: false });

  expect(addNetworkStateListener).toHaveBeenCalledTimes(1);
  expect(removedListener).not.toHaveBeenCalled();
  expect(listener).toHaveBeenCalledWith(false);
});
