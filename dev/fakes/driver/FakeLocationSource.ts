import type { Coordinate } from '@oriole/domain';
import type { DevicePosition, LocationSource } from '@/services/driver';

/** Delivers `coordinate` once per start, and again on each `moveTo`. */
export class FakeLocationSource implements LocationSource {
  /** Null while stopped. */
  intervalMs: number | null = null;
  startCount = 0;
  private coordinate: Coordinate | null = null;
  private listener: ((position: DevicePosition) => Promise<void>) | null = null;

  async start({ intervalMs }: { intervalMs: number }): Promise<void> {
    this.intervalMs = intervalMs;
    this.startCount += 1;
    if (this.coordinate) {
      void this.moveTo(this.coordinate);
    }
  }

  async stop(): Promise<void> {
    this.intervalMs = null;
  }

  setListener(listener: (position: DevicePosition) => Promise<void>): void {
    this.listener = listener;
  }

  async moveTo({ lat, lng }: Coordinate): Promise<void> {
    this.coordinate = { lat, lng };
    if (this.intervalMs !== null) {
      await this.listener?.({ lat, lng, heading: null, measuredAt: Date.now() });
    }
  }
}
