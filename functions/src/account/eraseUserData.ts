import { FirebaseAuthError } from 'firebase-admin/auth';
import { requireData, runInTransaction, type ServerContext } from '../core';
import { withdrawDriverOffers } from '../matching/withdrawDriverOffers';
import { saveSupportRequest } from '../support/saveSupportRequest';
import { deleteMatchingDocuments, updateMatchingDocuments } from './bulkWrites';

async function deleteAuthUser({ auth }: ServerContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
}

/** A request about a refused action keeps its status, because staff may still have cash to account for. */
async function eraseSupportText(context: ServerContext, userId: string): Promise<void> {
  const { docs } = await context.collections.supportRequests.where('userId', '==', userId).get();
  for (const { ref } of docs) {
    await runInTransaction(context, async (context) => {
      const request = requireData(await context.transaction.get(ref));
      const status = request.kind === 'question' ? 'closed' : request.status;
      await saveSupportRequest(context, { ...request, status, messages: [] });
    });
  }
}

/** Erases what either role stores outside orders. */
export async function eraseUserData(context: ServerContext, userId: string): Promise<void> {
  const { collections } = context;
  const withdrawals = collections.walletTransactions.where('userId', '==', userId).where('type', '==', 'withdrawal');
  await Promise.all([
    deleteAuthUser(context, userId),
    eraseSupportText(context, userId),
    deleteMatchingDocuments(collections.savedAddresses(userId)),
    deleteMatchingDocuments(collections.notifications(userId)),
    updateMatchingDocuments(withdrawals, () => ({ bankAccount: null })),
  ]);
}

/** Erases what carries the driver's own id, which includes orders that the driver declined or released. */
export async function eraseDriverData(context: ServerContext, driverId: string): Promise<void> {
  const { firestore, collections } = context;
  // Matching still updates a pending offer, so it must be closed before it is deleted.
  await withdrawDriverOffers(context, driverId);
  await Promise.all([
    deleteMatchingDocuments(collections.offers.where('driverId', '==', driverId)),
    deleteMatchingDocuments(firestore.collectionGroup('messages').where('driverId', '==', driverId)),
    deleteMatchingDocuments(collections.images.where('ownerId', '==', driverId).where('orderId', '==', null)),
    updateMatchingDocuments(collections.refusedActions.where('driverId', '==', driverId), ({ action }) => ({
      action: action.type === 'complete_stop' ? { ...action, position: null } : action,
    })),
  ]);
}
