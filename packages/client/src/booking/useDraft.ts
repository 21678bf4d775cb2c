import type { AddOnId, MarketCatalog } from '@oriole/domain';
import { useMemo } from 'react';
import { useAppSelector, useClient, useCurrentUser, type Loadable } from '../core';
import { useMarketCatalog } from '../markets';
import { bookingSlice, selectMarketBooking } from './bookingSlice';
import {
  EMPTY_DRAFT,
  listDraftStops,
  type BookingDraft,
  type DraftOptions,
  type DraftStop,
  type StopInput,
} from './draft';

/** The catalog of the user's city. It stays undefined until the stored draft is restored. */
export function useBookingCatalog(): Loadable<MarketCatalog> {
  const catalog = useMarketCatalog(useCurrentUser().data?.marketId);
  const isRestored = useAppSelector((state) => state.booking.isRestored);
  return { ...catalog, data: isRestored ? catalog.data : undefined };
}

export function useDraft(marketId: string): BookingDraft {
  return useAppSelector((state) => selectMarketBooking(state, marketId).draft);
}

export interface DraftActions {
  setPickup: (stop: StopInput) => void;
  addDropoff: (stop: StopInput) => void;
  replaceDropoffs: (stops: StopInput[]) => void;
  updateStop: (stopId: string, changes: Partial<StopInput>) => void;
  removeStop: (stopId: string) => void;
  /** When the draft has a pickup, the first id becomes the pickup. */
  reorderStops: (stopIds: string[]) => void;
  moveStop: (stopId: string, offset: -1 | 1) => void;
  setOptions: (options: Partial<DraftOptions>) => void;
  setAddOn: (addOnId: AddOnId, isSelected: boolean) => void;
  clearDraft: () => void;
}

export function moveId(ids: string[], id: string, offset: number): string[] {
  const reorderedIds = ids.filter((otherId) => otherId !== id);
  reorderedIds.splice(Math.max(0, ids.indexOf(id) + offset), 0, id);
  return reorderedIds;
}

export function useDraftActions(marketId: string): DraftActions {
  const { store, createId } = useClient();

  return useMemo((): DraftActions => {
    const { dispatch } = store;
    const { actions } = bookingSlice;
    const createStop = (stop: StopInput): DraftStop => ({ ...stop, id: createId() });
    const listStopIds = (): string[] =>
      listDraftStops(selectMarketBooking(store.getState(), marketId).draft).map(({ id }) => id);

    return {
      setPickup: (stop) => dispatch(actions.pickupSet({ marketId, stop: createStop(stop) })),
      addDropoff: (stop) => dispatch(actions.dropoffAdded({ marketId, stop: createStop(stop) })),
      replaceDropoffs: (stops) => dispatch(actions.dropoffsReplaced({ marketId, dropoffs: stops.map(createStop) })),
      updateStop: (stopId, changes) => dispatch(actions.stopUpdated({ marketId, stopId, changes })),
      removeStop: (stopId) => dispatch(actions.stopRemoved({ marketId, stopId })),
      reorderStops: (stopIds) => dispatch(actions.stopsReordered({ marketId, stopIds })),
      moveStop: (stopId, offset) =>
        dispatch(actions.stopsReordered({ marketId, stopIds: moveId(listStopIds(), stopId, offset) })),
      setOptions: (options) => dispatch(actions.optionsChanged({ marketId, options })),
      setAddOn: (addOnId, isSelected) => dispatch(actions.addOnToggled({ marketId, addOnId, isSelected })),
      clearDraft: () => dispatch(actions.draftReplaced({ marketId, draft: EMPTY_DRAFT })),
    };
  }, [store, createId, marketId]);
}
