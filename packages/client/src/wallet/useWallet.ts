import { collectionPaths, getWalletId, type Wallet, type WalletTransaction } from '@oriole/domain';
import { collection, query, where } from 'firebase/firestore';
import { useLiveDocument, usePagedQuery, useUserId, type Loadable, type PagedList } from '../core';

/** The signed-in customer's balance in `currency`, live. */
export function useWalletBalance(currency: string | undefined): Loadable<number> {
  const userId = useUserId();
  const path = userId && currency ? `${collectionPaths.wallets}/${getWalletId(userId, currency)}` : null;
  const wallet = useLiveDocument<Wallet>(path, { isPersisted: true });
  return { ...wallet, data: wallet.data === null ? 0 : wallet.data?.balance };
}

export function useWalletTransactions(currency: string): PagedList<WalletTransaction> {
  const userId = useUserId();
  return usePagedQuery<WalletTransaction>({
    queryKey: ['walletTransactions', userId, currency],
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionPaths.walletTransactions),
        where('userId', '==', userId),
        where('currency', '==', currency),
      ),
    orderField: 'createdAt',
    isPersisted: true,
  });
}

export function useWalletTransaction(transactionId: string | null): Loadable<WalletTransaction | null> {
  return useLiveDocument(transactionId && `${collectionPaths.walletTransactions}/${transactionId}`);
}
