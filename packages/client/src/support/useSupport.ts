import { collectionPaths, type DomainError, type SupportRequest } from '@oriole/domain';
import { collection, query, where, type Firestore, type Query } from 'firebase/firestore';
import { useState } from 'react';
import {
  useCallableMutation,
  useClient,
  useLiveQuery,
  usePagedQuery,
  useRequestId,
  useUserId,
  type Loadable,
  type PagedList,
} from '../core';

function queryOwnRequests(firestore: Firestore, userId: string): Query {
  return query(collection(firestore, collectionPaths.supportRequests), where('userId', '==', userId));
}

/** The user's requests, most recently updated first. */
export function useSupportRequests(): PagedList<SupportRequest> {
  const userId = useUserId();
  return usePagedQuery<SupportRequest>({
    queryKey: ['supportRequests', userId],
    createQuery: (firestore) => queryOwnRequests(firestore, userId),
    orderField: 'updatedAt',
    isEnabled: userId !== '',
    isPersisted: true,
  });
}

/** With `requestId`, that request. With only `orderId`, that order's latest request. With neither, a new one. */
export interface SupportThreadTarget {
  requestId?: string;
  orderId?: string;
}

export interface SupportThread {
  /** Null until the first message is sent. */
  request: Loadable<SupportRequest | null>;
  sendMessage: (text: string, onSent: () => void) => void;
  isSending: boolean;
  sendError: DomainError | null;
}

export function useSupportThread({ requestId, orderId }: SupportThreadTarget): SupportThread {
  const userId = useUserId();
  const { createId } = useClient();
  const [newRequestId] = useState(createId);
  const { getRequestId, resetRequestId } = useRequestId();
  const mutation = useCallableMutation('sendSupportMessage');

  // A query, because the rules deny reading a document that does not exist yet.
  const [field, value] = !requestId && orderId ? ['orderId', orderId] : ['id', requestId ?? newRequestId];
  const requests = useLiveQuery<SupportRequest>({
    queryKey: ['supportThread', userId, field, value],
    createQuery: (firestore) => query(queryOwnRequests(firestore, userId), where(field, '==', value)),
    isEnabled: userId !== '',
    isPersisted: Boolean(requestId ?? orderId),
  });
  const request =
    requests.data && ([...requests.data].sort((first, second) => second.updatedAt - first.updatedAt)[0] ?? null);

  return {
    request: { ...requests, data: request },
    sendMessage: (text, onSent) => {
      const input = { requestId: request?.id ?? newRequestId, orderId: request?.orderId ?? orderId ?? null, text };
      mutation.mutate(
        { ...input, messageId: getRequestId(input) },
        {
          onSuccess: () => {
            resetRequestId();
            onSent();
          },
        },
      );
    },
    isSending: mutation.isPending,
    sendError: mutation.error,
  };
}
