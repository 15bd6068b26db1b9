import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceTransport } from './device-transport';

jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as hasNetwork %s', (isConnected, hasNetwork) => {
  const listener = jest.fn();
  createDeviceTransport().subscribeToNetwork(listener);
  const [emitNetworkState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitNetworkState({ isConnected });

  expect(listener).toHaveBeenCalledWith(hasNetwork);
});

it('refreshes the network state when the app returns to the foreground', () => {
  createDeviceTransport().subscribeToNetwork(jest.fn());
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
