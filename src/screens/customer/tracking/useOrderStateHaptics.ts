import type { OrderState } from '@oriole/domain';
import { useEffect, useRef } from 'react';
import { useServices, type HapticEffect } from '@/services';

const STATE_EFFECTS: Partial<Record<OrderState, HapticEffect>> = {
  assigned: 'success',
  at_pickup: 'impact',
  completed: 'success',
  cancelled: 'warning',
  unmatched: 'error',
};

/** Plays when `state` changes, but not for the first state that loads. */
export function useOrderStateHaptics(state: OrderState | undefined): void {
  const { haptics } = useServices();
  const previousState = useRef(state);

  useEffect(() => {
    const effect = state && STATE_EFFECTS[state];
    if (effect && previousState.current && previousState.current !== state) {
      haptics.play(effect);
    }
    previousState.current = state;
  }, [haptics, state]);
}
