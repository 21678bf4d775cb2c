import { randomUUID } from 'node:crypto';
import type { CallFunction } from '@oriole/client/core';
import { getNextJobStep, type Job } from '@oriole/domain';
import { FakeImageFiles } from '../../dev/fakes/driver/FakeImageFiles';
import { MemoryStorage } from './MemoryStorage';
import { ActionQueue } from '@/features/action-queue/ActionQueue';
import { projectJob, withServerJob } from '@/features/action-queue/queueState';
import { QueueStore } from '@/features/action-queue/QueueStore';

/** A queue with its storage and files. `restart` keeps only those two, as killing the app does. */
export class FakePhone {
  readonly storage = new MemoryStorage();
  readonly imageFiles = new FakeImageFiles();
  store!: QueueStore;
  queue!: ActionQueue;
  stop = () => {};
  private isOnline = true;
  private readonly connectionListeners = new Set<() => void>();

  constructor(
    private readonly callFunction: CallFunction,
    private readonly getServerTime: () => number = Date.now,
  ) {}

  async restart(userId = 'driver') {
    this.stop();
    this.store = new QueueStore(this.storage, userId);
    await this.store.load();
    this.queue = new ActionQueue({
      store: this.store,
      imageFiles: this.imageFiles,
      callFunction: this.callFunction,
      createId: randomUUID,
      connection: {
        getServerTime: this.getServerTime,
        isOnline: () => this.isOnline,
        subscribe: (listener) => {
          this.connectionListeners.add(listener);
          return () => this.connectionListeners.delete(listener);
        },
      },
    });
    this.stop = this.queue.start();
  }

  reportConnection(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectionListeners.forEach((listener) => listener());
  }

  receiveJob(job: Job) {
    return this.store.update((state) => withServerJob(state, job));
  }

  getStep() {
    const job = projectJob(this.store.getState());
    return job && getNextJobStep(job);
  }

  countUnsentActions() {
    return this.store.getState().unsentActions.length;
  }
}
