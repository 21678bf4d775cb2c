import { useClient, type Loadable } from '@oriole/client/core';
import { useOrder, useStops } from '@oriole/client/orders';
import type { Driver, JobAction } from '@oriole/domain';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '@/services';
import { ActionQueue } from './ActionQueue';
import { getJobPhase, getWatchedOrderId, type JobPhase } from './jobPhase';
import { withServerJob, type RefusedQueuedAction } from './queueState';
import type { QueueStore } from './QueueStore';

export interface JobSession {
  phase: JobPhase;
  /** The job's listeners, for the `loading` phase. */
  jobQuery: Omit<Loadable<never>, 'data'>;
  unsentActionCount: number;
  refusedActions: RefusedQueuedAction[];
  submitAction: (action: JobAction) => Promise<void>;
  /** Leaves a job that has ended. Its unsent actions are still sent. */
  closeJob: (orderId: string) => Promise<void>;
  dismissRefusals: () => Promise<void>;
}

/** Copies the server's job into `store`, which alone decides what the driver sees. */
function useServerJob(store: QueueStore, orderId: string | null): JobSession['jobQuery'] {
  const { queryClient } = useClient();
  const order = useOrder(orderId);
  const stops = useStops(orderId);
  const isRemoved = order.error?.code === 'permission_denied';

  useEffect(() => {
    const serverOrder = order.data;
    if (serverOrder) {
      void store.update((state) => {
        // The rules deny the stops of an ended order, so its end must not wait for them.
        const storedStops = state.serverJob?.order.id === serverOrder.id ? state.serverJob.stops : undefined;
        const jobStops = stops.data ?? storedStops;
        return jobStops ? withServerJob(state, { order: serverOrder, stops: jobStops }) : state;
      });
    }
  }, [store, order.data, stops.data]);

  // Only the assigned driver may read an order.
  useEffect(() => {
    if (isRemoved) {
      void store.update((state) => (state.serverJob?.order.id === orderId ? { ...state, isJobRemoved: true } : state));
    }
  }, [store, orderId, isRemoved]);

  // The stops hold contact details, which the phone keeps only as long as the job.
  useEffect(() => () => queryClient.removeQueries({ queryKey: ['stops', orderId] }), [queryClient, orderId]);

  return { error: order.error ?? stops.error, refetch: () => [order.refetch(), stops.refetch()] };
}

/** Runs the action queue on a loaded `store`. Call it once, above the driver's screens. */
export function useJobSession(store: QueueStore, { activeOrderId }: Driver): JobSession {
  const { callFunction, createId, connection } = useClient();
  const { imageFiles } = useServices().driver;
  const queue = useMemo(
    () => new ActionQueue({ store, imageFiles, callFunction, createId, connection }),
    [store, imageFiles, callFunction, createId, connection],
  );
  useEffect(() => queue.start(), [queue]);

  const state = useSyncExternalStore(store.subscribe, store.getState);
  const jobQuery = useServerJob(store, getWatchedOrderId(state, activeOrderId));

  return {
    phase: useMemo(() => getJobPhase(state, activeOrderId), [state, activeOrderId]),
    jobQuery,
    unsentActionCount: state.unsentActions.length,
    refusedActions: state.refusedActions,
    submitAction: (action) => queue.enqueue(action),
    closeJob: (orderId) => store.update((currentState) => ({ ...currentState, closedOrderId: orderId })),
    dismissRefusals: () => store.update((currentState) => ({ ...currentState, refusedActions: [] })),
  };
}
