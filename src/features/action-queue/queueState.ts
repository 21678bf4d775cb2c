import {
  applyJobAction,
  findJobActionRefusal,
  isActiveState,
  type EpochMs,
  type ErrorCode,
  type Job,
  type JobAction,
} from '@oriole/domain';

export interface QueuedAction {
  id: string;
  orderId: string;
  orderReference: string;
  stopTitle: string;
  /** Server time at the moment of the driver's tap. */
  occurredAt: EpochMs;
  /** Each image is the name of a file in `ImageFiles`. */
  action: JobAction<string>;
}

export interface RefusedQueuedAction extends QueuedAction {
  errorCode: ErrorCode;
}

/** Stored as JSON. Later releases must read this shape: add only fields that have a default in `EMPTY_QUEUE_STATE`. */
export interface QueueState {
  /** The job as the server last reported it. */
  serverJob: Job | null;
  /** True once the server has given `serverJob` to another driver or back to matching. */
  isJobRemoved: boolean;
  /** The last job whose end the driver has confirmed. A stale cache must not open it again. */
  closedOrderId: string | null;
  /** Accepted by the server. They stay until the job closes, because `serverJob` can lag behind them. */
  sentActions: QueuedAction[];
  /** Oldest first. */
  unsentActions: QueuedAction[];
  refusedActions: RefusedQueuedAction[];
}

export const EMPTY_QUEUE_STATE: QueueState = {
  serverJob: null,
  isJobRemoved: false,
  closedOrderId: null,
  sentActions: [],
  unsentActions: [],
  refusedActions: [],
};

/** The server's job plus the driver's own actions. One that the server's job already contains is out of sequence. */
export function projectJob({ serverJob, sentActions, unsentActions }: QueueState): Job | null {
  if (!serverJob) {
    return null;
  }
  return [...sentActions, ...unsentActions]
    .filter(({ orderId }) => orderId === serverJob.order.id)
    .reduce(
      (job, { action, occurredAt }) =>
        findJobActionRefusal(job, action) ? job : applyJobAction(job, action, occurredAt),
      serverJob,
    );
}

export function withServerJob(state: QueueState, job: Job): QueueState {
  const storedOrder = state.serverJob?.order;
  if (storedOrder?.id === job.order.id) {
    // After a restart, the query cache can still hold the job from before its end.
    return isActiveState(storedOrder.state) ? { ...state, serverJob: job } : state;
  }
  if (job.order.id === state.closedOrderId) {
    return state;
  }
  return { ...state, serverJob: job, isJobRemoved: false, sentActions: [] };
}

export function withSentAction(state: QueueState, queued: QueuedAction): QueueState {
  return {
    ...state,
    sentActions: [...state.sentActions, queued],
    unsentActions: state.unsentActions.filter(({ id }) => id !== queued.id),
  };
}

export function withRefusedAction(state: QueueState, queued: QueuedAction, errorCode: ErrorCode): QueueState {
  return {
    ...state,
    // The refusal can move a job that was completed offline back to an earlier step.
    closedOrderId: state.serverJob?.order.id === queued.orderId ? null : state.closedOrderId,
    unsentActions: state.unsentActions.filter(({ id }) => id !== queued.id),
    refusedActions: [...state.refusedActions, { ...queued, errorCode }],
  };
}

/** Erases a closed job, with its contact details, once nothing can reopen it. */
export function withoutClosedJob(state: QueueState): QueueState {
  const isErasable = state.serverJob?.order.id === state.closedOrderId && state.unsentActions.length === 0;
  return isErasable ? { ...state, serverJob: null, isJobRemoved: false, sentActions: [] } : state;
}
