import type { ApiClient } from './api-client';
import type { Schemas } from './api-types';
import { calculateRetryDelay } from './backoff';

export type LiveUpdate = Schemas['LiveUpdate'];

/** The app's one connection to the update stream. It reconnects until disconnect is called. */
export class LiveUpdates {
  private controller: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private hasMissedUpdates = false;
  private readonly updateListeners = new Set<(update: LiveUpdate) => void>();
  private readonly reconnectListeners = new Set<() => void>();

  constructor(private readonly api: ApiClient) {}

  subscribe(listener: (update: LiveUpdate) => void): () => void {
    this.updateListeners.add(listener);
    return () => this.updateListeners.delete(listener);
  }

  /** Calls listener when the stream is open again after a gap. Missed updates are not replayed. */
  subscribeToReconnect(listener: () => void): () => void {
    this.reconnectListeners.add(listener);
    return () => this.reconnectListeners.delete(listener);
  }

  connect(): void {
    if (this.controller) return;
    this.controller = new AbortController();
    this.retryCount = 0;
    void this.readStream(this.controller.signal);
  }

  disconnect(): void {
    clearTimeout(this.retryTimer);
    this.controller?.abort();
    this.controller = null;
    this.hasMissedUpdates = true;
  }

  private async readStream(signal: AbortSignal): Promise<void> {
    await this.api
      .streamEvents<LiveUpdate>('/updates/stream', {
        signal,
        onEvent: (update) => this.dispatchUpdate(update),
      })
      // Every way of ending has the same remedy: reconnect, then let the listeners refetch.
      .catch(() => undefined);
    if (signal.aborted) return;

    this.hasMissedUpdates = true;
    this.retryTimer = setTimeout(
      () => void this.readStream(signal),
      calculateRetryDelay(this.retryCount),
    );
    this.retryCount += 1;
  }

  private dispatchUpdate(update: LiveUpdate): void {
    // Only a connection that lasted until a heartbeat resets the backoff.
    if (update.type === 'heartbeat') this.retryCount = 0;
    if (update.type === 'ready' && this.hasMissedUpdates) {
      this.hasMissedUpdates = false;
      this.reconnectListeners.forEach((listener) => listener());
    }
    this.updateListeners.forEach((listener) => listener(update));
  }
}
