import type { KeyValueStorage } from '@oriole/client/core';
import type { DriverPosition } from '@oriole/client/orders';
import { SECOND_MS, type EpochMs } from '@oriole/domain';
import type { DevicePosition, LocationSource, NotificationText } from '@/services/driver';

export const TRACKING_STORAGE_KEY = 'positionTracking';

/** Android delivers an update slightly early at times, and skipping it would double the interval. */
const INTERVAL_TOLERANCE_MS = 900;
/** Updates count as stopped once they are this much overdue. */
const UPDATE_TIMEOUT_MS = 10 * SECOND_MS;

export interface TrackingSettings {
  intervalMs: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
  notification: NotificationText;
}

export interface TrackingState {
  position: DriverPosition | null;
  /** True from when updates stop, or fail to start, until the next position. */
  isInterrupted: boolean;
}

interface PositionTrackerOptions {
  source: LocationSource;
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;
  writePosition: (position: DriverPosition) => Promise<void>;
}

/**
 * Reports the driver's position at an interval. The settings are stored, so that it also works
 * when the platform loads the app with no UI to deliver a position.
 */
export class PositionTracker {
  /** Undefined until `start` or `stop` runs, or the stored value is read. Null while tracking is off. */
  private settings: TrackingSettings | null | undefined;
  private state: TrackingState = { position: null, isInterrupted: false };
  private lastActivityAt: EpochMs = 0;
  private lastReportAt: EpochMs = 0;
  private runningIntervalMs: number | null = null;
  private sourceOperations: Promise<void> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: PositionTrackerOptions) {
    options.source.setListener((position) => this.handlePosition(position));
  }

  readonly getState = (): TrackingState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts tracking, or applies new settings to it. */
  async start(settings: TrackingSettings): Promise<void> {
    this.settings = settings;
    await this.options.storage.setItem(TRACKING_STORAGE_KEY, JSON.stringify(settings));
    await this.ensureUpdates();
  }

  async stop(): Promise<void> {
    this.settings = null;
    this.lastReportAt = 0;
    this.setState({ position: null, isInterrupted: false });
    await this.options.storage.removeItem(TRACKING_STORAGE_KEY);
    await this.runSourceOperation(() => {
      this.runningIntervalMs = null;
      return this.options.source.stop();
    });
  }

  /** Restarts the updates when they have stopped or run at another interval. Call it periodically. */
  ensureUpdates(): Promise<void> {
    return this.runSourceOperation(async () => {
      const { settings } = this;
      if (!settings) {
        return;
      }
      const isRunning = this.runningIntervalMs === settings.intervalMs;
      const isOverdue = Math.abs(Date.now() - this.lastActivityAt) > settings.intervalMs + UPDATE_TIMEOUT_MS;
      if (isRunning && !isOverdue) {
        return;
      }
      this.setState({ ...this.state, isInterrupted: this.state.isInterrupted || isRunning });
      await this.options.source.start(settings);
      this.runningIntervalMs = settings.intervalMs;
      this.lastActivityAt = Date.now();
    });
  }

  /** Runs one start or stop at a time. A failed start is repeated by the next `ensureUpdates`. */
  private runSourceOperation(operation: () => Promise<void>): Promise<void> {
    this.sourceOperations = this.sourceOperations
      .then(operation)
      .catch(() => this.setState({ ...this.state, isInterrupted: this.settings !== null }));
    return this.sourceOperations;
  }

  private async loadSettings(): Promise<TrackingSettings | null> {
    if (this.settings === undefined) {
      const storedSettings = await this.options.storage.getItem(TRACKING_STORAGE_KEY);
      // `start` or `stop` may have run during the read.
      if (this.settings === undefined) {
        this.settings = storedSettings === null ? null : (JSON.parse(storedSettings) as TrackingSettings);
      }
    }
    return this.settings;
  }

  private async handlePosition({ lat, lng, heading, measuredAt }: DevicePosition): Promise<void> {
    const settings = await this.loadSettings();
    if (!settings) {
      return this.stop();
    }
    const now = Date.now();
    const position: DriverPosition = {
      lat,
      lng,
      heading: heading ?? this.state.position?.heading ?? null,
      capturedAt: Math.round(Math.min(measuredAt, now) + settings.clockOffsetMs),
    };
    this.lastActivityAt = now;
    this.setState({ position, isInterrupted: false });

    // The absolute value covers a device clock that was set back.
    if (Math.abs(now - this.lastReportAt) >= settings.intervalMs - INTERVAL_TOLERANCE_MS) {
      this.lastReportAt = now;
      // A position that fails to send is dropped: the next one replaces it.
      await this.options.writePosition(position).catch(() => undefined);
    }
  }

  private setState(state: TrackingState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
