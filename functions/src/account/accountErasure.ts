import { documentIdSchema } from '@oriole/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { declareTask, getCollection, listData, sweepDocuments, type Collection, type ServerContext } from '../core';
import { eraseCustomerFromOrder, eraseDriverFromOrder } from './eraseOrderData';
import { eraseDriverData, eraseUserData } from './eraseUserData';

/** One run erases this many orders, which keeps `deleteAccount` well inside the client's timeout. */
export const ERASURE_PAGE_SIZE = 50;

/** `accountErasures/{userId}`. It exists from the closing of an account until its personal data is gone. */
export interface AccountErasure {
  userId: string;
  role: 'customer' | 'driver';
  lastErasedOrderId: string | null;
}

export const accountErasureTask = declareTask('continueAccountErasure', z.object({ userId: documentIdSchema }));

export function getAccountErasures({ firestore }: ServerContext): Collection<AccountErasure> {
  return getCollection(firestore, 'accountErasures');
}

/** Returns the last erased order's id when more orders may follow, and null otherwise. */
async function eraseOrderPage(
  context: ServerContext,
  { userId, role, lastErasedOrderId }: AccountErasure,
): Promise<string | null> {
  const page = context.collections.orders
    .where(role === 'driver' ? 'driverId' : 'customerId', '==', userId)
    .orderBy(FieldPath.documentId())
    .limit(ERASURE_PAGE_SIZE);
  const orders = listData(await (lastErasedOrderId ? page.startAfter(lastErasedOrderId) : page).get());
  const eraseFromOrder = role === 'driver' ? eraseDriverFromOrder : eraseCustomerFromOrder;
  await Promise.all(orders.map((order) => eraseFromOrder(context, order)));
  return orders[ERASURE_PAGE_SIZE - 1]?.id ?? null;
}

/** Erases the next part of a closed account, and schedules the part after it. Every step is safe to repeat. */
export async function continueAccountErasure(context: ServerContext, { userId }: { userId: string }): Promise<void> {
  const reference = getAccountErasures(context).doc(userId);
  const erasure = (await reference.get()).data();
  if (!erasure) {
    return;
  }
  if (erasure.lastErasedOrderId === null) {
    await eraseUserData(context, userId);
  }
  const lastErasedOrderId = await eraseOrderPage(context, erasure);
  if (lastErasedOrderId !== null) {
    await reference.set({ ...erasure, lastErasedOrderId });
    const options = { id: `${userId}-${lastErasedOrderId}`, runAt: context.clock.now() };
    await context.taskScheduler.schedule(accountErasureTask, { userId }, options);
    return;
  }
  if (erasure.role === 'driver') {
    await eraseDriverData(context, userId);
  }
  await reference.delete();
}

/** Picks up an erasure whose run failed or whose task was lost. */
export async function resumeAccountErasures(context: ServerContext): Promise<void> {
  const erasures = await getAccountErasures(context).get();
  await sweepDocuments(erasures.docs, ({ id }) => continueAccountErasure(context, { userId: id }));
}
