import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import type { Transport } from '@/lib/services/transport/transport';

import { ApiClient } from './api-client';
import { Connectivity } from './connectivity';
import { LiveUpdates } from './live-updates';
import { createQueryClient } from './query-client';
import { QueryPersister } from './query-persister';

/** Builds the parts of the data layer and connects them to the network and the app's state. */
export class DataLayer {
  readonly api: ApiClient;
  readonly liveUpdates: LiveUpdates;
  readonly connectivity = new Connectivity(() => void this.api.probeServer());
  readonly queryClient = createQueryClient();
  readonly persister = new QueryPersister(this.queryClient);

  private readonly transport: Transport;
  private isForeground = false;

  constructor(apiUrl: string, transport: Transport) {
    this.transport = transport;
    this.api = new ApiClient({
      apiUrl,
      transport,
      onReachability: (isReachable) => this.connectivity.setServerReachable(isReachable),
    });
    this.liveUpdates = new LiveUpdates(this.api);
  }

  /** Returns the function that closes every connection and subscription. */
  start(): () => void {
    const cleanups = [
      this.persister.start(),
      this.connectivity.subscribe(() => this.applyState()),
      this.transport.subscribeToNetwork((hasNetwork) =>
        this.connectivity.setHasNetwork(hasNetwork),
      ),
    ];
    const appStateSubscription = AppState.addEventListener('change', (status) =>
      this.setAppState(status),
    );
    this.setAppState(AppState.currentState);

    return () => {
      appStateSubscription.remove();
      cleanups.forEach((cleanUp) => cleanUp());
      this.connectivity.setForeground(false);
      this.liveUpdates.disconnect();
    };
  }

  private setAppState(status: AppStateStatus): void {
    // On iOS, 'inactive' covers brief overlays such as a system dialog or Control Center.
    this.isForeground = status !== 'background';
    this.connectivity.setForeground(this.isForeground);
    this.applyState();
  }

  private applyState(): void {
    const isOnline = this.connectivity.isOnline();
    // Each manager refetches the stale queries on screen when its value becomes true.
    onlineManager.setOnline(isOnline);
    focusManager.setFocused(this.isForeground);

    if (isOnline && this.isForeground) this.liveUpdates.connect();
    else this.liveUpdates.disconnect();
  }
}
