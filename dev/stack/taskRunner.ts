import { MINUTE_MS, type EpochMs } from '@oriole/domain';
import { listData } from '../../functions/src/core/collections';
import { getStoredTasks, type StoredTask } from '../functions/StoredTaskScheduler';
import { getAdminContext } from './adminContext';
import { postToFunction } from './callableClient';
import { startPolling } from './startPolling';

export type PendingTask = StoredTask & { runAt: EpochMs };

const TASK_POLL_INTERVAL_MS = 250;

async function invokeFunction(name: string, data: object): Promise<void> {
  const response = await postToFunction(name, data);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`${name} returned status ${response.status}: ${body}`);
  }
}

/** The tasks that have not run and are due by `dueBy`, earliest first. */
export async function listPendingTasks(dueBy: EpochMs = Number.MAX_SAFE_INTEGER): Promise<PendingTask[]> {
  const query = getStoredTasks(getAdminContext().firestore).where('runAt', '<=', dueBy).orderBy('runAt');
  return listData(await query.get()) as PendingTask[];
}

/** Takes the task off the queue without running it. */
export async function dropTask({ key }: StoredTask): Promise<void> {
  await getStoredTasks(getAdminContext().firestore).doc(key).update({ runAt: null });
}

/** Delivers the task to its task function, whether or not it is due or has already run. */
export async function runTask(task: StoredTask): Promise<void> {
  await dropTask(task);
  await invokeFunction(task.name, task.payload);
}

/** Runs the scheduled function `name`, or all of them. */
export function runScheduledFunctions(name?: string): Promise<void> {
  return invokeFunction('devRunSchedules', { name });
}

/** Runs tasks when they are due, and the scheduled functions every minute. Returns a function that stops it. */
export function startTaskRunner(): () => Promise<void> {
  const stopTasks = startPolling('task runner', TASK_POLL_INTERVAL_MS, async () => {
    for (const task of await listPendingTasks(getAdminContext().clock.now())) {
      await runTask(task);
    }
  });
  const stopSchedules = startPolling('scheduled functions', MINUTE_MS, () => runScheduledFunctions());
  return async () => {
    await Promise.all([stopTasks(), stopSchedules()]);
  };
}
