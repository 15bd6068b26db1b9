import { calculateRetryDelay } from './backoff';

/** A server that fails again within this time of a recovery is flapping. */
const FLAPPING_WINDOW_MS = 10_000;

/**
 * Tracks whether the app is online: the phone has a network and the server answers. While the
 * server does not, it probes with backoff, in the foreground only.
 */
export class Connectivity {
  private hasNetwork = true;
  private isServerReachable = true;
  private isForeground = false;
  private isFlapping = false;
  private recoveryTime = -Infinity;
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
    if (isReachable) this.recordAnswer();
    else this.recordFailure();
    this.notifyIfChanged(wasOnline);
  }

  private recordAnswer(): void {
    // Each recovery refetches, so a flapping server would be asked again in a tight loop.
    const isBackingOff = this.isFlapping && this.probeTimer !== undefined;
    if (this.isServerReachable || isBackingOff) return;
    this.isServerReachable = true;
    this.recoveryTime = Date.now();
    this.cancelProbe();
  }

  private recordFailure(): void {
    if (this.isServerReachable) {
      this.isFlapping = Date.now() - this.recoveryTime < FLAPPING_WINDOW_MS;
      if (!this.isFlapping) this.probeCount = 0;
    }
    this.isServerReachable = false;
    this.scheduleProbe();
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

  private cancelProbe(): void {
    clearTimeout(this.probeTimer);
    this.probeTimer = undefined;
  }

  private restartProbing(): void {
    this.cancelProbe();
    this.probeCount = 0;
    if (this.shouldProbe()) this.probeServer();
  }

  private notifyIfChanged(wasOnline: boolean): void {
    if (this.isOnline() !== wasOnline) this.listeners.forEach((listener) => listener());
  }
}
