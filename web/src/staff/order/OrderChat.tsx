import { useLiveQuery } from '@oriole/client/core';
import { joinDetails } from '@oriole/client/formatting';
import { collectionPaths, type Message, type Order } from '@oriole/domain';
import { collection, limitToLast, orderBy, query } from 'firebase/firestore';
import type { ReactElement } from 'react';
import { Drawer, EmptyState, MessageList, QueryState, type MessageListItem } from '../../components';
import { useStaffTranslate } from '../locales';
import { useScopedMarket } from '../shared/MarketScope';

const MAX_MESSAGE_COUNT = 500;

/** Read-only. Unlike `useChat`, it includes the conversations with earlier drivers and stays open after the order ends. */
export function OrderChat({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const messages = useLiveQuery<Message>({
    queryKey: ['orderMessages', order.id],
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionPaths.messages(order.id)),
        orderBy('sentAt'),
        limitToLast(MAX_MESSAGE_COUNT),
      ),
  });

  function getSenderName(senderId: string): string | undefined {
    if (senderId === order.customerId) {
      return order.customerName;
    }
    return senderId === order.driverId ? order.driver?.name : t('staff:chat.earlierDriver');
  }

  function toListItem({ id, senderId, text, sentAt }: Message): MessageListItem {
    const caption = joinDetails(getSenderName(senderId), formatters.formatTime(sentAt));
    return { id, text, caption, side: senderId === order.customerId ? 'other' : 'own' };
  }

  return (
    <Drawer
      title={t('staff:chat.title', { reference: order.reference })}
      description={t('staff:chat.description')}
      onClose={onClose}
    >
      <QueryState query={messages}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              artwork="state-no-orders"
              title={t('staff:chat.emptyTitle')}
              message={t('staff:chat.emptyMessage')}
            />
          ) : (
            <MessageList label={t('tracking.chat.title')} messages={data.map(toListItem)} className="max-h-full" />
          )
        }
      </QueryState>
    </Drawer>
  );
}
