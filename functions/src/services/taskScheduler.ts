import type { EpochMs } from '@oriole/domain';
import type { TaskDeclaration } from '../core/tasks';

export interface TaskOptions {
  /** Scheduling the same task with the same id again has no effect, even after the first has run. */
  id: string;
  runAt: EpochMs;
}

/** Delivers each task at least once, in any order, and possibly late. */
export interface TaskScheduler {
  schedule<Payload extends object>(
    task: TaskDeclaration<Payload>,
    payload: Payload,
    options: TaskOptions,
  ): Promise<void>;
}
