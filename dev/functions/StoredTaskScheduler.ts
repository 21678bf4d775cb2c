import type { EpochMs } from '@oriole/domain';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../functions/src/core/collections';
import { getTaskKey, type TaskDeclaration } from '../../functions/src/core/tasks';
import type { TaskOptions, TaskScheduler } from '../../functions/src/services/taskScheduler';

export interface StoredTask {
  key: string;
  name: string;
  payload: object;
  /** Null once the task has run. The document stays, so that its id cannot be scheduled again. */
  runAt: EpochMs | null;
}

export function getStoredTasks(firestore: Firestore): Collection<StoredTask> {
  return getCollection(firestore, 'devTasks');
}

/** The Functions emulator ignores a task's delay, so tasks wait in Firestore for dev/stack/taskRunner.ts. */
export class StoredTaskScheduler implements TaskScheduler {
  constructor(private readonly firestore: Firestore) {}

  async schedule<Payload extends object>(
    { name }: TaskDeclaration<Payload>,
    payload: Payload,
    { id, runAt }: TaskOptions,
  ): Promise<void> {
    const key = getTaskKey(name, id);
    try {
      await getStoredTasks(this.firestore).doc(key).create({ key, name, payload, runAt });
    } catch (error) {
      if ((error as { code?: number }).code !== GrpcStatus.ALREADY_EXISTS) {
        throw error;
      }
    }
  }
}
