import { calculateRetryDelay } from './backoff';

/**
 * Tracks whether the app is online: the phone has a network and the server answers. While the
 * server does not, it probes with backoff, in the foreground only.
 */
export class Connectivity {
  private hasNetwork = true;
  private isServerReachable = true;
  private isForeground = false;
  private probeCount = 0;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  /** @param probeServer Sends a request whose outcome arrives through setServerReachable. */
  constructor(private readonly probeServer: () => void) {}

  readonly isOnline = (): boolean => this.hasNetwork && this.isServerReachable;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setHasNetwork(hasNetwork: boolean): void {
    if (hasNetwork === this.hasNetwork) return;
    const wasOnline = this.isOnline();
    this.hasNetwork = hasNetwork;
    this.restartProbing();
    this.notifyIfChanged(wasOnline);
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.restartProbing();
  }

  setServerReachable(isReachable: boolean): void {
    const wasOnline = this.isOnline();
    this.isServerReachable = isReachable;
    if (isReachable) this.stopProbing();
    else this.scheduleProbe();
    this.notifyIfChanged(wasOnline);
  }

  private shouldProbe(): boolean {
    return !this.isServerReachable && this.hasNetwork && this.isForeground;
  }

  private scheduleProbe(): void {
    if (!this.shouldProbe() || this.probeTimer !== undefined) return;
    this.probeTimer = setTimeout(() => {
      this.probeTimer = undefined;
      this.probeCount += 1;
      this.probeServer();
    }, calculateRetryDelay(this.probeCount));
  }

  private stopProbing(): void {
    clearTimeout(this.probeTimer);
    this.probeTimer = undefined;
    this.probeCount = 0;
  }

  private restartProbing(): void {
    this.stopProbing();
    if (this.shouldProbe()) this.probeServer();
  }

  private notifyIfChanged(wasOnline: boolean): void {
    if (this.isOnline() !== wasOnline) this.listeners.forEach((listener) => listener());
  }
}
