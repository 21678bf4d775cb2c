import type { KeyValueStorage } from '@oriole/client/core';
import { EMPTY_QUEUE_STATE, withoutClosedJob, type QueueState } from './queueState';

/** One user's `QueueState`. A change becomes visible only after it is stored. */
export class QueueStore {
  private state = EMPTY_QUEUE_STATE;
  private updates: Promise<unknown> = Promise.resolve();
  private readonly storageKey: string;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>,
    userId: string,
  ) {
    this.storageKey = `actionQueue:${userId}`;
  }

  readonly getState = (): QueueState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async load(): Promise<void> {
    const storedState = await this.storage.getItem(this.storageKey);
    this.state = { ...EMPTY_QUEUE_STATE, ...(JSON.parse(storedState ?? '{}') as Partial<QueueState>) };
  }

  /** Updates run one at a time. When `getNextState` or the write fails, the state is unchanged. */
  update(getNextState: (state: QueueState) => QueueState | Promise<QueueState>): Promise<void> {
    const update = this.updates.then(async () => {
      const nextState = withoutClosedJob(await getNextState(this.state));
      if (nextState !== this.state) {
        await this.storage.setItem(this.storageKey, JSON.stringify(nextState));
        this.state = nextState;
        this.listeners.forEach((listener) => listener());
      }
    });
    this.updates = update.catch(() => undefined);
    return update;
  }
}
