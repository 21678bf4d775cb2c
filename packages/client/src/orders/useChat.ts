import { collectionPaths, isJobState, messageTextSchema, type EpochMs, type Message, type Order } from '@oriole/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { collection, doc, limit, orderBy, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { getCacheOptions, toDomainError, useClient, useLiveQuery, useUserId, type Loadable } from '../core';

const MAX_MESSAGE_COUNT = 200;

type ChatOrder = Pick<Order, 'id' | 'driverId' | 'state'>;

export interface ChatMessage extends Message {
  isOwn: boolean;
  /** True until the server has stored the message. */
  isPending: boolean;
}

export interface Chat extends Loadable<ChatMessage[]> {
  /** Shows the message at once. Resolves when it is stored, and rejects with a `DomainError` when it is refused. */
  sendMessage: (text: string) => Promise<void>;
}

/** The conversation with the current driver, newest first. It is closed unless a driver holds the order. */
function useMessages({ id, driverId, state }: ChatOrder): Loadable<Message[]> {
  return useLiveQuery<Message>({
    queryKey: ['messages', id, driverId],
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionPaths.messages(id)),
        where('driverId', '==', driverId),
        orderBy('sentAt', 'desc'),
        limit(MAX_MESSAGE_COUNT),
      ),
    isEnabled: isJobState(state),
    isPersisted: true,
  });
}

function getLastReadKey(orderId: string): string[] {
  return ['chatLastReadAt', orderId];
}

function useLastReadAt(orderId: string): EpochMs {
  const cacheOptions = getCacheOptions({ isPersisted: true });
  return useQuery<EpochMs>({ queryKey: getLastReadKey(orderId), queryFn: skipToken, ...cacheOptions }).data ?? 0;
}

export function useUnreadMessageCount(order: ChatOrder): number {
  const userId = useUserId();
  const lastReadAt = useLastReadAt(order.id);
  const messages = useMessages(order).data ?? [];
  return messages.filter(({ senderId, sentAt }) => senderId !== userId && sentAt > lastReadAt).length;
}

/** The open chat, oldest message first. While it is mounted, incoming messages count as read. */
export function useChat(order: ChatOrder): Chat {
  const { connection, createId, firestore, queryClient } = useClient();
  const userId = useUserId();
  const messages = useMessages(order);
  const [pendingMessages, setPendingMessages] = useState<Message[]>([]);
  const lastReadAt = useLastReadAt(order.id);
  const lastReceivedAt = messages.data?.find(({ senderId }) => senderId !== userId)?.sentAt ?? 0;

  useEffect(() => {
    if (lastReceivedAt > lastReadAt) {
      queryClient.setQueryData(getLastReadKey(order.id), lastReceivedAt);
    }
  }, [lastReadAt, lastReceivedAt, order.id, queryClient]);

  async function sendMessage(text: string): Promise<void> {
    const message: Message = {
      id: createId(),
      orderId: order.id,
      senderId: userId,
      driverId: order.driverId ?? '',
      text: messageTextSchema.parse(text),
      sentAt: connection.getServerTime(),
    };
    setPendingMessages((previous) => [...previous, message]);
    try {
      const reference = doc(firestore, collectionPaths.messages(order.id), message.id);
      await setDoc(reference, { ...message, sentAt: serverTimestamp() });
    } catch (error) {
      throw toDomainError(error);
    } finally {
      setPendingMessages((previous) => previous.filter(({ id }) => id !== message.id));
    }
  }

  function listMessages(storedMessages: Message[]): ChatMessage[] {
    const pendingIds = new Set(pendingMessages.map(({ id }) => id));
    const confirmedMessages = storedMessages.filter(({ id }) => !pendingIds.has(id)).reverse();
    return [...confirmedMessages, ...pendingMessages].map((message) => ({
      ...message,
      isOwn: message.senderId === userId,
      isPending: pendingIds.has(message.id),
    }));
  }

  return { ...messages, data: messages.data && listMessages(messages.data), sendMessage };
}
