import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { EpochMs } from '@oriole/domain';
import type { Clock } from '../../functions/src/services/clock';

/** Real time plus an offset. The offset is a file, which the functions worker and the tests share. */
export class DevClock implements Clock {
  private readonly offsetPath: string;

  constructor(private readonly directory: string) {
    this.offsetPath = path.join(directory, 'clock-offset-ms');
  }

  now(): EpochMs {
    return Date.now() + this.readOffsetMs();
  }

  /** Has no effect when `time` has already passed. */
  advanceTo(time: EpochMs): void {
    this.writeOffsetMs(Math.max(this.readOffsetMs(), time - Date.now()));
  }

  reset(): void {
    this.writeOffsetMs(0);
  }

  private readOffsetMs(): number {
    return existsSync(this.offsetPath) ? Number(readFileSync(this.offsetPath, 'utf8')) : 0;
  }

  // A rename is atomic, so that another process never reads an empty file.
  private writeOffsetMs(offsetMs: number): void {
    const temporaryPath = `${this.offsetPath}.${process.pid}`;
    mkdirSync(this.directory, { recursive: true });
    writeFileSync(temporaryPath, String(offsetMs));
    renameSync(temporaryPath, this.offsetPath);
  }
}
