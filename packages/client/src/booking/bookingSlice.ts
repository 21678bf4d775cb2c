import { MAX_DROPOFF_COUNT, type AddOnId, type StopAddress } from '@oriole/domain';
import { createSlice, type CaseReducer, type PayloadAction } from '@reduxjs/toolkit';
import { sessionSlice } from '../core/session';
import {
  createFollowUpDraft,
  EMPTY_DRAFT,
  listDraftStops,
  type BookingDraft,
  type DraftOptions,
  type DraftStop,
  type StopInput,
} from './draft';
import { addRecentAddresses } from './recentAddresses';

/** A `createOrder` request with an unknown outcome. Every retry reuses its id, so at most one order exists. */
export interface PendingOrder {
  orderId: string;
  /** True when the draft has changed since the request was sent. */
  isDraftEdited: boolean;
}

export interface MarketBookingState {
  draft: BookingDraft;
  pendingOrder: PendingOrder | null;
  recentAddresses: StopAddress[];
}

export interface BookingState {
  /** False until the signed-in user's stored state is loaded. */
  isRestored: boolean;
  markets: Record<string, MarketBookingState>;
}

type MarketReducer<Payload> = CaseReducer<BookingState, PayloadAction<Payload & { marketId: string }>>;

const EMPTY_MARKET_STATE: MarketBookingState = { draft: EMPTY_DRAFT, pendingOrder: null, recentAddresses: [] };
const initialState: BookingState = { isRestored: false, markets: {} };

export function selectMarketBooking({ booking }: { booking: BookingState }, marketId: string): MarketBookingState {
  return booking.markets[marketId] ?? EMPTY_MARKET_STATE;
}

function createMarketReducer<Payload>(
  getChanges: (marketState: MarketBookingState, payload: Payload) => Partial<MarketBookingState>,
): MarketReducer<Payload> {
  return (booking, { payload }) => {
    const marketState = selectMarketBooking({ booking }, payload.marketId);
    booking.markets[payload.marketId] = { ...marketState, ...getChanges(marketState, payload) };
  };
}

function createDraftReducer<Payload>(
  getChanges: (draft: BookingDraft, payload: Payload) => Partial<BookingDraft>,
): MarketReducer<Payload> {
  return createMarketReducer<Payload>(({ draft, pendingOrder }, payload) => ({
    draft: { ...draft, ...getChanges(draft, payload) },
    pendingOrder: pendingOrder && { ...pendingOrder, isDraftEdited: true },
  }));
}

function toggleAddOn(addOnIds: AddOnId[], addOnId: AddOnId, isSelected: boolean): AddOnId[] {
  const otherIds = addOnIds.filter((id) => id !== addOnId);
  return isSelected ? [...otherIds, addOnId] : otherIds;
}

/** Entering a cash amount selects cash on delivery. */
function selectCodForAmounts({ addOnIds }: BookingDraft, stops: Partial<StopInput>[]): AddOnId[] {
  return stops.some(({ codAmountText }) => codAmountText?.trim()) ? toggleAddOn(addOnIds, 'cod', true) : addOnIds;
}

function assertDropoffCount(dropoffs: DraftStop[]): void {
  if (dropoffs.length > MAX_DROPOFF_COUNT) {
    throw new RangeError(`dropoffs.length must be at most ${MAX_DROPOFF_COUNT}, received ${dropoffs.length}`);
  }
}

export const bookingSlice = createSlice({
  name: 'booking',
  initialState,
  reducers: {
    restored: (_state, { payload: markets }: PayloadAction<BookingState['markets']>): BookingState => ({
      isRestored: true,
      markets,
    }),

    pickupSet: createDraftReducer<{ stop: DraftStop }>((_draft, { stop }) => ({ pickup: stop })),

    dropoffAdded: createDraftReducer<{ stop: DraftStop }>((draft, { stop }) => {
      const dropoffs = [...draft.dropoffs, stop];
      assertDropoffCount(dropoffs);
      return { dropoffs, addOnIds: selectCodForAmounts(draft, [stop]) };
    }),

    dropoffsReplaced: createDraftReducer<{ dropoffs: DraftStop[] }>((draft, { dropoffs }) => {
      assertDropoffCount(dropoffs);
      const addOnIds = toggleAddOn(draft.addOnIds, 'cod', false);
      return { dropoffs, addOnIds: selectCodForAmounts({ ...draft, addOnIds }, dropoffs) };
    }),

    stopUpdated: createDraftReducer<{ stopId: string; changes: Partial<StopInput> }>((draft, { stopId, changes }) => {
      const applyChanges = (stop: DraftStop): DraftStop => (stop.id === stopId ? { ...stop, ...changes } : stop);
      return {
        pickup: draft.pickup && applyChanges(draft.pickup),
        dropoffs: draft.dropoffs.map(applyChanges),
        addOnIds: selectCodForAmounts(draft, [changes]),
      };
    }),

    stopRemoved: createDraftReducer<{ stopId: string }>(({ pickup, dropoffs }, { stopId }) => ({
      pickup: pickup?.id === stopId ? null : pickup,
      dropoffs: dropoffs.filter(({ id }) => id !== stopId),
    })),

    stopsReordered: createDraftReducer<{ stopIds: string[] }>((draft, { stopIds }) => {
      const stops = [...listDraftStops(draft)].sort((a, b) => stopIds.indexOf(a.id) - stopIds.indexOf(b.id));
      return draft.pickup ? { pickup: stops[0], dropoffs: stops.slice(1) } : { dropoffs: stops };
    }),

    optionsChanged: createDraftReducer<{ options: Partial<DraftOptions> }>((_draft, { options }) => options),

    addOnToggled: createDraftReducer<{ addOnId: AddOnId; isSelected: boolean }>((draft, { addOnId, isSelected }) => ({
      addOnIds: toggleAddOn(draft.addOnIds, addOnId, isSelected),
    })),

    draftReplaced: createDraftReducer<{ draft: BookingDraft }>((_draft, { draft }) => draft),

    pendingOrderChanged: createMarketReducer<{ pendingOrder: PendingOrder | null }>((_state, { pendingOrder }) => ({
      pendingOrder,
    })),

    /** The server has the pending order. An edited draft differs from that order, so it is kept. */
    orderConfirmed: createMarketReducer<{ orderId: string }>(({ draft, pendingOrder, recentAddresses }, { orderId }) =>
      pendingOrder?.orderId === orderId
        ? {
            draft: pendingOrder.isDraftEdited ? draft : createFollowUpDraft(draft),
            pendingOrder: null,
            recentAddresses: addRecentAddresses(recentAddresses, listDraftStops(draft)),
          }
        : {},
    ),
  },
  extraReducers: (builder) => builder.addCase(sessionSlice.actions.signedOut, () => initialState),
});
