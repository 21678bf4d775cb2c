import { findCurrentStop, getNextJobStep, type Job, type JobStep } from '@oriole/domain';
import { projectJob, type QueueState } from './queueState';

export type JobOutcome = 'completed' | 'cancelled' | 'removed';

export type JobPhase =
  | { kind: 'idle' }
  | { kind: 'loading' }
  | { kind: 'active'; job: Job; step: JobStep }
  | { kind: 'ended'; job: Job; outcome: JobOutcome };

function getOutcome({ order, stops }: Job): JobOutcome {
  // The stops and the order arrive through separate listeners, so either can report the completion first.
  if (order.state === 'completed' || findCurrentStop(stops) === null) {
    return 'completed';
  }
  return order.state === 'cancelled' ? 'cancelled' : 'removed';
}

/** `activeOrderId` comes from the driver document, which can be older or newer than `state`. */
export function getJobPhase(state: QueueState, activeOrderId: string | null): JobPhase {
  const job = projectJob(state);
  if (activeOrderId !== null && activeOrderId !== job?.order.id && activeOrderId !== state.closedOrderId) {
    return { kind: 'loading' };
  }
  if (!job || job.order.id === state.closedOrderId) {
    return { kind: 'idle' };
  }
  const step = getNextJobStep(job);
  return step && !state.isJobRemoved ? { kind: 'active', job, step } : { kind: 'ended', job, outcome: getOutcome(job) };
}

/** The order to listen to: the stored job stays watched, so that the driver learns how it ended. */
export function getWatchedOrderId(state: QueueState, activeOrderId: string | null): string | null {
  const isNewJob = activeOrderId !== null && activeOrderId !== state.closedOrderId;
  return isNewJob ? activeOrderId : (state.serverJob?.order.id ?? null);
}
