import { REQUEST_TIMEOUT_MS, type Client, type ConnectionMonitor } from '@oriole/client/core';
import {
  DomainError,
  findCurrentStop,
  findJobActionRefusal,
  getErrorCode,
  JOB_ACTION_REFUSAL_CODES,
  MINUTE_MS,
  SECOND_MS,
  throwIfRefused,
  type ErrorCode,
  type JobAction,
} from '@oriole/domain';
import type { ImageFiles } from '@/services/driver';
import { readActionImages, removeActionImages, writeActionImages } from './actionImages';
import { projectJob, withRefusedAction, withSentAction, type QueuedAction } from './queueState';
import type { QueueStore } from './QueueStore';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
/** Two images of 700 KB take this long at about 125 kbit/s. */
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_SMALL_REQUEST_LENGTH = 100_000;

export interface ActionQueueOptions extends Pick<Client, 'callFunction' | 'createId'> {
  store: QueueStore;
  imageFiles: ImageFiles;
  connection: Pick<ConnectionMonitor, 'getServerTime' | 'isOnline' | 'subscribe'>;
}

/** Stores the driver's actions, and sends them one at a time until the server accepts or refuses each. */
export class ActionQueue {
  private isStarted = false;
  private isSending = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ActionQueueOptions) {}

  /** Returns the function that stops sending. */
  start(): () => void {
    const { connection } = this.options;
    this.isStarted = true;
    void this.flush();

    let wasOnline = connection.isOnline();
    const unsubscribe = connection.subscribe(() => {
      const hasReconnected = connection.isOnline() && !wasOnline;
      wasOnline = connection.isOnline();
      if (hasReconnected) {
        void this.flush();
      }
    });
    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
      unsubscribe();
    };
  }

  /** Resolves once the action is on the device's storage. Rejects when the job's rules refuse it. */
  async enqueue(action: JobAction): Promise<void> {
    const { store, imageFiles, connection, createId } = this.options;
    const occurredAt = connection.getServerTime();

    await store.update(async (state) => {
      const job = projectJob(state);
      if (!job) {
        throw new DomainError('job_not_assigned', `${action.type} requires a current job`);
      }
      throwIfRefused(findJobActionRefusal(job, action));
      const id = createId();
      const queued: QueuedAction = {
        id,
        orderId: job.order.id,
        orderReference: job.order.reference,
        stopTitle: findCurrentStop(job.stops)?.title ?? '',
        occurredAt,
        action: await writeActionImages(imageFiles, id, action),
      };
      return { ...state, unsentActions: [...state.unsentActions, queued] };
    });
    void this.flush();
  }

  private async flush(): Promise<void> {
    if (this.isSending) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.isSending = true;
    try {
      for (let queued = this.getNextAction(); queued; queued = this.getNextAction()) {
        await this.deliverAction(queued);
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch {
      // The action stays first in the queue. Its id makes a repeated request harmless.
      this.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  private getNextAction(): QueuedAction | undefined {
    return this.isStarted ? this.options.store.getState().unsentActions[0] : undefined;
  }

  private async deliverAction(queued: QueuedAction): Promise<void> {
    const { store, imageFiles } = this.options;
    const refusalCode = await this.sendAction(queued);
    // A stopped queue must not write: another instance may own the stored state by now.
    if (!this.isStarted) {
      return;
    }
    await store.update((state) =>
      refusalCode === null ? withSentAction(state, queued) : withRefusedAction(state, queued, refusalCode),
    );
    await removeActionImages(imageFiles, queued.action);
  }

  /** Resolves to the refusal's code, or to null on success. Rejects when the action must be retried. */
  private async sendAction({ id, orderId, occurredAt, action }: QueuedAction): Promise<ErrorCode | null> {
    const { callFunction, imageFiles } = this.options;
    try {
      const input = { actionId: id, orderId, occurredAt, action: await readActionImages(imageFiles, action) };
      const isSmallRequest = JSON.stringify(input).length <= MAX_SMALL_REQUEST_LENGTH;
      await callFunction('submitJobAction', input, {
        timeoutMs: isSmallRequest ? REQUEST_TIMEOUT_MS : UPLOAD_TIMEOUT_MS,
      });
      return null;
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (JOB_ACTION_REFUSAL_CODES.includes(errorCode)) {
        return errorCode;
      }
      throw error;
    }
  }

  private scheduleRetry(): void {
    if (this.isStarted) {
      this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
}
