import { createDeviceTransport } from '@/lib/services/transport/device-transport';
import type { Transport } from '@/lib/services/transport/transport';

/** The device transport with the browser's online and offline events, which NetInfo misses. */
export function createBrowserTransport(): Transport {
  return {
    ...createDeviceTransport(),
    subscribeToNetwork(listener) {
      const notifyListener = () => listener(navigator.onLine);
      notifyListener();
      window.addEventListener('online', notifyListener);
      window.addEventListener('offline', notifyListener);
      return () => {
        window.removeEventListener('online', notifyListener);
        window.removeEventListener('offline', notifyListener);
      };
    },
  };
}
