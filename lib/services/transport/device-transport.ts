import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';

import type { Transport } from './transport';

function subscribeToNetwork(listener: (hasNetwork: boolean) => void): () => void {
  // isConnected is null while the state is unknown.
  const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  // iOS reports no network change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

export function createDeviceTransport(): Transport {
  // NetInfo would otherwise poll a third-party URL. The app probes its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    adapter: getAdapter('xhr'),
    fetchStream: (url, request) => fetch(url, request),
    subscribeToNetwork,
  };
}
