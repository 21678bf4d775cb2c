import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../core/client';
import type { SessionState } from '../core/session';
import { bookingSlice, type BookingState } from './bookingSlice';
import { EMPTY_DRAFT } from './draft';

interface StoredSlices {
  session: SessionState;
  booking: BookingState;
}

export function getBookingStorageKey(userId: string): string {
  return `booking.${userId}`;
}

async function loadBookingState(storage: KeyValueStorage, userId: string): Promise<BookingState['markets']> {
  try {
    const markets = JSON.parse(
      (await storage.getItem(getBookingStorageKey(userId))) ?? '{}',
    ) as BookingState['markets'];
    // A field that was added after the draft was stored takes its default.
    return Object.fromEntries(
      Object.entries(markets).map(([id, stored]) => [id, { ...stored, draft: { ...EMPTY_DRAFT, ...stored.draft } }]),
    );
  } catch (error) {
    console.warn('the stored booking state is unreadable, so the draft starts empty', error);
    return {};
  }
}

/** Never rejects: a device with full storage can still place an order. */
export async function saveBookingState(storage: KeyValueStorage, { session, booking }: StoredSlices): Promise<void> {
  if (session.userId === null || !booking.isRestored) {
    return;
  }
  try {
    await storage.setItem(getBookingStorageKey(session.userId), JSON.stringify(booking.markets));
  } catch (error) {
    console.warn('the booking state was not stored', error);
  }
}

/** Loads the booking state of the user who signs in, stores every change, and removes it on sign-out. */
export function createBookingStorageMiddleware(storage: KeyValueStorage): Middleware {
  const listener = createListenerMiddleware<StoredSlices>();

  listener.startListening({
    predicate: (_action, state, previousState) => state.session.userId !== previousState.session.userId,
    effect: async (_action, { cancelActiveListeners, dispatch, getOriginalState, getState, pause }) => {
      cancelActiveListeners();
      const previousUserId = getOriginalState().session.userId;
      const { userId } = getState().session;
      if (userId !== null) {
        dispatch(bookingSlice.actions.restored(await pause(loadBookingState(storage, userId))));
      } else if (previousUserId !== null) {
        await storage.removeItem(getBookingStorageKey(previousUserId));
      }
    },
  });

  listener.startListening({
    predicate: (_action, state, { booking }) => booking.isRestored && state.booking !== booking,
    effect: (_action, { getState }) => saveBookingState(storage, getState()),
  });

  return listener.middleware;
}
