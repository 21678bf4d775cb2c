import { MINUTE_MS, SECOND_MS, type EpochMs } from '@oriole/domain';
import { getTaskKey, type TaskDeclaration } from '../../functions/src/core/tasks';
import type { TaskOptions, TaskScheduler } from '../../functions/src/services/taskScheduler';
import type { Random } from './Random';

const LOST_PERCENT = 5;
const REPEATED_PERCENT = 5;
const LATE_PERCENT = 5;
const MAX_DELAY_MS = 3 * MINUTE_MS;

export interface TaskDelivery {
  name: string;
  payload: object;
  deliverAt: EpochMs;
}

/** Deduplicates ids as Cloud Tasks does, and loses, repeats and delays a share of the tasks. */
export class FaultyTaskQueue implements TaskScheduler {
  private readonly scheduledKeys = new Set<string>();
  private deliveries: TaskDelivery[] = [];

  constructor(
    private readonly random: Random,
    private readonly countEvent: (name: string) => void,
  ) {}

  async schedule<Payload extends object>(
    { name }: TaskDeclaration<Payload>,
    payload: Payload,
    { id, runAt }: TaskOptions,
  ): Promise<void> {
    const key = getTaskKey(name, id);
    if (!this.scheduledKeys.has(key)) {
      this.scheduledKeys.add(key);
      this.deliveries.push(...this.pickDelaysMs().map((delayMs) => ({ name, payload, deliverAt: runAt + delayMs })));
    }
  }

  takeDueDeliveries(now: EpochMs): TaskDelivery[] {
    const dueDeliveries = this.deliveries.filter(({ deliverAt }) => deliverAt <= now);
    this.deliveries = this.deliveries.filter(({ deliverAt }) => deliverAt > now);
    return dueDeliveries;
  }

  /** One delay for each delivery of the task. */
  private pickDelaysMs(): number[] {
    if (this.random.rollPercent(LOST_PERCENT)) {
      this.countEvent('task lost');
      return [];
    }
    if (this.random.rollPercent(REPEATED_PERCENT)) {
      this.countEvent('task repeated');
      return [0, this.random.pickItem([0, this.random.getInteger(0, MAX_DELAY_MS)])];
    }
    if (this.random.rollPercent(LATE_PERCENT)) {
      this.countEvent('task late');
      return [this.random.getInteger(10 * SECOND_MS, MAX_DELAY_MS)];
    }
    return [0];
  }
}
