import { collectionPaths, isTransientError, type Booking, type Order } from '@oriole/domain';
import { collection, getDocsFromServer, query, where, type Firestore, type Query } from 'firebase/firestore';
import { awaitRequest, readDocuments, type Client } from '../core';
import { bookingSlice, selectMarketBooking } from './bookingSlice';
import { saveBookingState } from './bookingStorage';
import type { BookingDraft } from './draft';

export const SUBMIT_ORDER_MUTATION_KEY = ['submitOrder'];

export interface OrderSubmission {
  /** The draft that `booking` was made from. */
  draft: BookingDraft;
  booking: Booking;
  expectedTotal: number;
}

export function getPendingOrderQueryKey(orderId: string | undefined): unknown[] {
  return ['pendingOrder', orderId];
}

/** A query, because the rules deny a direct read of an order that does not exist. */
export function createPendingOrderQuery(firestore: Firestore, customerId: string, orderId: string): Query {
  const orders = collection(firestore, collectionPaths.orders);
  return query(orders, where('customerId', '==', customerId), where('id', '==', orderId));
}

/** Asks the server, and hands the result to `useRecoveredOrder` through the cache. */
async function checkOrderExists({ firestore, queryClient, store }: Client, orderId: string): Promise<boolean> {
  const orderQuery = createPendingOrderQuery(firestore, store.getState().session.userId ?? '', orderId);
  const orders = readDocuments<Order>(await awaitRequest(getDocsFromServer(orderQuery)));
  queryClient.setQueryData(getPendingOrderQueryKey(orderId), orders);
  return orders.length > 0;
}

/** Returns the order's id, or null when nothing was sent because this draft's order already exists. */
export async function submitOrder(client: Client, submission: OrderSubmission): Promise<string | null> {
  const { store, storage, callFunction, createId } = client;
  const { booking, expectedTotal } = submission;
  const { marketId } = booking;
  const { draft, pendingOrder: earlierRequest } = selectMarketBooking(store.getState(), marketId);

  if (draft !== submission.draft) {
    return null;
  }
  // A replay returns the earlier order and ignores the edits, so the user must be told about that order instead.
  if (earlierRequest?.isDraftEdited && (await checkOrderExists(client, earlierRequest.orderId))) {
    return null;
  }

  const orderId = earlierRequest?.orderId ?? createId();
  const { pendingOrderChanged, orderConfirmed } = bookingSlice.actions;
  store.dispatch(pendingOrderChanged({ marketId, pendingOrder: { orderId, isDraftEdited: false } }));
  // The id is on the device before the request leaves, so a restart cannot lose it.
  await saveBookingState(storage, store.getState());

  try {
    await callFunction('createOrder', { orderId, booking, expectedTotal });
  } catch (error) {
    if (!isTransientError(error)) {
      store.dispatch(pendingOrderChanged({ marketId, pendingOrder: earlierRequest }));
    }
    throw error;
  }
  store.dispatch(orderConfirmed({ marketId, orderId }));
  return orderId;
}
