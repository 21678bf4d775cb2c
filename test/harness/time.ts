import type { EpochMs, User } from '@oriole/domain';
import { refreshDriverPosition } from '../../dev/seed/drivers';
import { getAdminContext } from '../../dev/stack/adminContext';
import { listPendingTasks, runTask } from '../../dev/stack/taskRunner';

interface AdvanceOptions {
  /** Drivers whose phones keep reporting. Every other position grows stale. */
  reportingDrivers?: Pick<User, 'id'>[];
}

export function getServerTime(): EpochMs {
  return getAdminContext().clock.now();
}

async function advanceTo(time: EpochMs, { reportingDrivers = [] }: AdvanceOptions): Promise<void> {
  getAdminContext().clock.advanceTo(time);
  await Promise.all(reportingDrivers.map(refreshDriverPosition));
}

/** Moves the clock forward, and runs each task on the way at its own time. Scheduled functions do not run. */
export async function advanceClock(durationMs: number, options: AdvanceOptions = {}): Promise<void> {
  const targetTime = getServerTime() + durationMs;
  for (let [task] = await listPendingTasks(targetTime); task; [task] = await listPendingTasks(targetTime)) {
    await advanceTo(task.runAt, options);
    await runTask(task);
  }
  await advanceTo(targetTime, options);
}

/** Moves the clock forward and leaves the tasks pending, as when the queue is late. */
export function advanceClockWithoutTasks(durationMs: number, options: AdvanceOptions = {}): Promise<void> {
  return advanceTo(getServerTime() + durationMs, options);
}
