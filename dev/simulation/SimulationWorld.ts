import { getErrorCode, type CallableName, type EpochMs, type User } from '@oriole/domain';
import { scheduledFunctions, taskHandlers } from '../../functions/src/areas';
import type { ServerContext } from '../../functions/src/core';
import { createInProcessClient, createTestServerContext } from '../../test/harness/inProcess';
import { createCallableClient, type CallableClient } from '../stack/callableClient';
import { FaultyTaskQueue, type TaskDelivery } from './FaultyTaskQueue';
import type { Random } from './Random';

const LOST_RESPONSE_PERCENT = 5;
const MAX_CALL_ATTEMPT_COUNT = 4;

/** Something that an actor or the task queue does to one order. */
export interface Call {
  orderId: string;
  run(): Promise<unknown>;
}

/** The server, on a clock that moves only between ticks, and the counts of everything that happened to it. */
export class SimulationWorld {
  now: EpochMs = Date.now();
  readonly eventCounts = new Map<string, number>();
  readonly violations: string[] = [];
  readonly taskQueue: FaultyTaskQueue;
  readonly context: ServerContext;

  constructor(random: Random) {
    this.taskQueue = new FaultyTaskQueue(random, (name) => this.countEvent(name));
    this.context = createTestServerContext({ clock: { now: () => this.now }, taskScheduler: this.taskQueue });
  }

  countEvent(name: string): void {
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1);
  }

  /** A client that loses some responses and sends those requests again, as the apps do. */
  connectUser(user: User, random: Random): CallableClient {
    const client = createInProcessClient(user, this.context);
    return createCallableClient(async (name, input) => {
      const send = (): Promise<unknown> => client[name](input as never);
      if (random.rollPercent(LOST_RESPONSE_PERCENT)) {
        this.countEvent('response lost');
        await send().catch(() => undefined);
      }
      return this.sendWithRetries(name, send);
    });
  }

  async deliverTask({ name, payload }: TaskDelivery): Promise<void> {
    this.countEvent('task delivered');
    await taskHandlers.find((handler) => handler.name === name)?.run(this.context, payload);
  }

  async runScheduledFunctions(elapsedMinutes: number): Promise<void> {
    for (const { intervalMinutes, run } of scheduledFunctions) {
      if (elapsedMinutes % intervalMinutes === 0) {
        await run(this.context);
      }
    }
  }

  /** Contention can fail a transaction, so only an `internal` error that persists is a violation. */
  private async sendWithRetries(name: CallableName, send: () => Promise<unknown>, attempt = 1): Promise<unknown> {
    try {
      const result = await send();
      this.countEvent(name);
      return result;
    } catch (error) {
      const code = getErrorCode(error);
      this.countEvent(`${name}: ${code}`);
      if (code === 'internal' && attempt < MAX_CALL_ATTEMPT_COUNT) {
        return this.sendWithRetries(name, send, attempt + 1);
      }
      if (code === 'internal') {
        this.violations.push(`${name} failed ${attempt} times with an internal error`);
      }
      throw error;
    }
  }
}

/** Resolves to false when the server refused the call, which the world has already counted. */
export function isAccepted(call: Promise<unknown>): Promise<boolean> {
  return call.then(
    () => true,
    () => false,
  );
}
