import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import { fetch } from 'expo/fetch';

import type { Transport } from './transport';

export function createDeviceTransport(): Transport {
  // NetInfo would otherwise poll a third-party URL. The app probes its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    adapter: getAdapter('xhr'),
    fetchStream: (url, request) => fetch(url, request),
    subscribeToNetwork: (listener) =>
      // isConnected is null while the state is unknown.
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
