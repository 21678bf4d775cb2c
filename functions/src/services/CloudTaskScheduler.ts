import { FUNCTIONS_REGION } from '@oriole/domain';
import type { Functions } from 'firebase-admin/functions';
import { getTaskKey, type TaskDeclaration } from '../core/tasks';
import type { TaskOptions, TaskScheduler } from './taskScheduler';

/** Enqueues in the Cloud Tasks queue that the Firebase CLI creates for each task function. */
export class CloudTaskScheduler implements TaskScheduler {
  constructor(private readonly functions: Functions) {}

  async schedule<Payload extends object>(
    { name }: TaskDeclaration<Payload>,
    payload: Payload,
    { id, runAt }: TaskOptions,
  ): Promise<void> {
    // A bare function name would mean us-central1.
    const queue = this.functions.taskQueue<Payload>(`locations/${FUNCTIONS_REGION}/functions/${name}`);
    try {
      await queue.enqueue(payload, { id: getTaskKey(name, id), scheduleTime: new Date(runAt) });
    } catch (error) {
      if ((error as { code?: string }).code !== 'functions/task-already-exists') {
        throw error;
      }
    }
  }
}
