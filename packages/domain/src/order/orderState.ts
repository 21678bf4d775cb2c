/** A scheduled order waits in `draft`. */
export const ACTIVE_ORDER_STATES = ['draft', 'matching', 'assigned', 'at_pickup', 'in_transit'] as const;
export const ENDED_ORDER_STATES = ['completed', 'cancelled', 'unmatched'] as const;
export type OrderState = (typeof ACTIVE_ORDER_STATES)[number] | (typeof ENDED_ORDER_STATES)[number];

/** The states in which a driver holds the order. */
export const JOB_STATES = ['assigned', 'at_pickup', 'in_transit'] as const;

const NEXT_STATES: Record<OrderState, readonly OrderState[]> = {
  draft: ['matching', 'cancelled'],
  matching: ['assigned', 'unmatched', 'cancelled'],
  assigned: ['at_pickup', 'matching', 'cancelled'],
  at_pickup: ['in_transit', 'matching', 'cancelled'],
  in_transit: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
  unmatched: [],
};

export function canTransition(from: OrderState, to: OrderState): boolean {
  return NEXT_STATES[from].includes(to);
}

export function isActiveState(state: OrderState): boolean {
  return ACTIVE_ORDER_STATES.some((activeState) => activeState === state);
}

export function isJobState(state: OrderState): boolean {
  return JOB_STATES.some((jobState) => jobState === state);
}

export function canCustomerCancel(state: OrderState): boolean {
  return state === 'draft' || state === 'matching' || state === 'assigned';
}

/** True before pickup, while the driver can release the job and staff can rematch it. */
export function canReturnToMatching(state: OrderState): boolean {
  return isJobState(state) && canTransition(state, 'matching');
}
