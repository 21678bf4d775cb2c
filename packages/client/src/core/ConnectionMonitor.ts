import { SECOND_MS, type EpochMs } from '@oriole/domain';
import type { KeyValueStorage } from './client';
import { isConnectionError, toDomainError } from './firebaseErrors';

const CLOCK_OFFSET_STORAGE_KEY = 'clockOffsetMs';
const PROBE_INTERVAL_MS = 3 * SECOND_MS;
const FAST_ROUND_TRIP_MS = SECOND_MS;
const MAX_CLOCK_SAMPLE_COUNT = 3;

/**
 * Knows whether the server is reachable, and the server's time.
 * A failed request means offline. Until a request succeeds again, it asks the server for the time.
 */
export class ConnectionMonitor {
  private isReachable = true;
  private isStarted = false;
  private clockOffsetMs = 0;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly fetchServerTime: () => Promise<EpochMs>,
    private readonly storage: KeyValueStorage,
  ) {}

  readonly isOnline = (): boolean => this.isReachable;

  /** The device's time, corrected by the last measured offset. */
  readonly getServerTime = (): EpochMs => Date.now() + this.clockOffsetMs;

  /** `listener` runs when `isOnline` or the clock offset changes. Returns the unsubscribe function. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async start(): Promise<void> {
    this.isStarted = true;
    this.clockOffsetMs = Number(await this.storage.getItem(CLOCK_OFFSET_STORAGE_KEY));
    await this.probe();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.probeTimer);
  }

  /** Takes the platform's network state as a hint. The next request decides. */
  reportNetworkState(isConnected: boolean): void {
    if (isConnected) {
      void this.probe();
    } else {
      this.setReachable(false);
    }
  }

  async observeRequest<Result>(request: Promise<Result>): Promise<Result> {
    try {
      const result = await request;
      this.setReachable(true);
      return result;
    } catch (error) {
      this.setReachable(!isConnectionError(toDomainError(error)));
      throw error;
    }
  }

  /** Checks reachability and measures the clock offset again, as after a return to the foreground. */
  async probe(): Promise<void> {
    try {
      this.clockOffsetMs = await this.measureClockOffset();
    } catch {
      // observeRequest has recorded the failure and scheduled the next probe.
      return;
    }
    this.notifyListeners();
    await this.storage.setItem(CLOCK_OFFSET_STORAGE_KEY, String(this.clockOffsetMs));
  }

  /** A cold start delays one direction only, so a slow sample is taken again. */
  private async measureClockOffset(): Promise<number> {
    for (let sampleCount = 1; ; sampleCount += 1) {
      const sentAt = Date.now();
      const serverTime = await this.observeRequest(this.fetchServerTime());
      const roundTripMs = Date.now() - sentAt;
      if (roundTripMs <= FAST_ROUND_TRIP_MS || sampleCount === MAX_CLOCK_SAMPLE_COUNT) {
        return Math.round(serverTime - (sentAt + roundTripMs / 2));
      }
    }
  }

  private setReachable(isReachable: boolean): void {
    clearTimeout(this.probeTimer);
    if (!isReachable && this.isStarted) {
      this.probeTimer = setTimeout(() => void this.probe(), PROBE_INTERVAL_MS);
    }
    if (isReachable !== this.isReachable) {
      this.isReachable = isReachable;
      this.notifyListeners();
    }
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
