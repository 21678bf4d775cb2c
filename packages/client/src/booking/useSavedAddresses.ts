import { collectionPaths, type DomainError, type SavedAddress, type StopAddress } from '@oriole/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { collection, deleteDoc, doc, query, setDoc, where, type DocumentReference } from 'firebase/firestore';
import { useMemo } from 'react';
import { awaitRequest, useClient, useLiveQuery, useRequestId, useUserId, type Loadable } from '../core';
import { pickStopAddress } from './draft';
import { getAddressKey } from './recentAddresses';

export function getSavedAddressName({ label, title }: Pick<SavedAddress, 'label' | 'title'>): string {
  return label || title;
}

/** The user's saved addresses in one city, sorted by name. */
export function useSavedAddresses(marketId: string): Loadable<SavedAddress[]> {
  const userId = useUserId();
  const addresses = useLiveQuery<SavedAddress>({
    queryKey: ['savedAddresses', userId, marketId],
    createQuery: (firestore) =>
      query(collection(firestore, collectionPaths.savedAddresses(userId)), where('marketId', '==', marketId)),
    isEnabled: userId !== '',
    isPersisted: true,
  });
  const data = useMemo(
    () => addresses.data?.slice().sort((a, b) => getSavedAddressName(a).localeCompare(getSavedAddressName(b))),
    [addresses.data],
  );
  return { ...addresses, data };
}

export interface SaveAddressInput {
  /** Omit it to add an address. An entry with the same building, unit and phone is then replaced. */
  id?: string;
  label: string;
  address: StopAddress;
}

export interface SavedAddressActions {
  save: UseMutationResult<void, DomainError, SaveAddressInput>;
  remove: UseMutationResult<void, DomainError, string>;
}

export function useSavedAddressActions(marketId: string): SavedAddressActions {
  const { firestore } = useClient();
  const userId = useUserId();
  const { getRequestId } = useRequestId();
  const savedAddresses = useSavedAddresses(marketId).data;
  const getReference = (id: string): DocumentReference => doc(firestore, collectionPaths.savedAddresses(userId), id);

  function getAddressId(address: StopAddress): string {
    const addressKey = getAddressKey(address);
    return savedAddresses?.find((saved) => getAddressKey(saved) === addressKey)?.id ?? getRequestId(addressKey);
  }

  return {
    save: useMutation({
      mutationFn: ({ address, label, id = getAddressId(address) }: SaveAddressInput) => {
        const savedAddress: SavedAddress = { ...pickStopAddress(address), id, marketId, label };
        return awaitRequest(setDoc(getReference(id), savedAddress));
      },
    }),
    remove: useMutation({ mutationFn: (id: string) => awaitRequest(deleteDoc(getReference(id))) }),
  };
}
