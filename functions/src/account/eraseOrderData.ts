import type { Order, RefusedAction, Stop } from '@oriole/domain';
import type { ServerContext } from '../core';
import { getTrackingLinks } from '../tracking/trackingLinks';
import { deleteMatchingDocuments, updateMatchingDocuments } from './bulkWrites';

function anonymiseStop({ failure }: Stop): Partial<Stop> {
  return {
    title: '',
    address: '',
    unit: '',
    contactName: '',
    contactPhone: '',
    note: '',
    lat: 0,
    lng: 0,
    leg: null,
    failure: failure && { reason: failure.reason, note: '', photoUrl: null },
  };
}

export function anonymiseAction(action: RefusedAction['action']): RefusedAction['action'] {
  switch (action.type) {
    case 'arrive':
      return action;
    case 'pick_up':
      return { ...action, purchase: action.purchase && { cost: action.purchase.cost, receipt: null } };
    case 'complete_stop':
      return { ...action, signerName: '', signature: null, photo: null, position: null };
    case 'fail_stop':
      return { ...action, note: '', photo: null };
  }
}

/** The text that staff wrote and the rating's comment can name either party. */
async function eraseFreeText({ collections }: ServerContext, order: Order): Promise<void> {
  if (order.cancelledBy === 'staff') {
    await collections.orders.doc(order.id).update({ cancelReason: null });
  }
  if (order.ratingStars !== null) {
    await collections.ratings.doc(order.id).update({ comment: null });
  }
}

/** Keeps the order's prices, states and times. Its events hold only ids and times, and stay. */
export async function eraseCustomerFromOrder(context: ServerContext, order: Order): Promise<void> {
  const { collections } = context;
  const { id: orderId, stopSummaries, purchaseRequest, purchase } = order;
  await Promise.all([
    collections.orders.doc(orderId).update({
      customerName: '',
      stopSummaries: stopSummaries.map((summary) => ({ ...summary, title: '' })),
      pickupPosition: null,
      moving: null,
      purchaseRequest: purchaseRequest && { budget: purchaseRequest.budget, items: '' },
      purchase: purchase && { cost: purchase.cost, receiptUrl: null },
    }),
    eraseFreeText(context, order),
    updateMatchingDocuments(collections.stops(orderId), anonymiseStop),
    updateMatchingDocuments(collections.proofs(orderId), () => ({
      signerName: '',
      signatureUrl: null,
      photoUrl: null,
      lat: null,
      lng: null,
    })),
    updateMatchingDocuments(collections.refusedActions.where('orderId', '==', orderId), ({ action }) => ({
      action: anonymiseAction(action),
    })),
    deleteMatchingDocuments(collections.messages(orderId)),
    deleteMatchingDocuments(collections.images.where('orderId', '==', orderId)),
    deleteMatchingDocuments(collections.offers.where('orderId', '==', orderId)),
    deleteMatchingDocuments(getTrackingLinks(context).where('orderId', '==', orderId)),
  ]);
}

/** The signatures and photos stay: they are the customer's proof of delivery. */
export async function eraseDriverFromOrder(context: ServerContext, order: Order): Promise<void> {
  const { collections } = context;
  await Promise.all([
    collections.orders.doc(order.id).update({ driver: { name: '', plate: '', rating: null, phone: null } }),
    eraseFreeText(context, order),
    // The pickup's leg starts where the driver was at acceptance.
    updateMatchingDocuments(collections.stops(order.id).where('seq', '==', 0), () => ({ leg: null })),
    updateMatchingDocuments(collections.proofs(order.id), () => ({ lat: null, lng: null })),
  ]);
}
