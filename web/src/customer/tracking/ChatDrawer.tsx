import { joinDetails, useErrorMessage, useFormatters } from '@oriole/client/formatting';
import { listChatEntries, useChat, type ChatEntry } from '@oriole/client/orders';
import type { OrderDriver } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Drawer, MessageList, QueryState, useDiscardGuard, type MessageListItem } from '../../components';
import { MessageComposer } from '../MessageComposer';
import type { JobViewProps } from '../orders/RequestedJob';

const QUICK_REPLIES = ['thanks', 'callMe', 'coming'] as const;

interface ChatDrawerProps extends JobViewProps {
  driver: OrderDriver;
  onClose: () => void;
}

export function ChatDrawer({ job: { order, stops }, market, driver, onClose }: ChatDrawerProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, localize } = useFormatters(market);
  const getErrorMessage = useErrorMessage(market);
  const chat = useChat(order);
  const [text, setText] = useState('');
  const [sendError, setSendError] = useState<string | null>(null);
  const { requestClose, discardDialog } = useDiscardGuard(text.trim() !== '', onClose);

  function sendMessage(messageText: string): void {
    setSendError(null);
    chat.sendMessage(messageText).catch((error: unknown) => {
      setSendError(getErrorMessage(error));
      setText((typedText) => typedText || messageText);
    });
  }

  function toListItem(entry: ChatEntry): MessageListItem {
    const time = formatTime(entry.time);
    if (entry.kind === 'stop') {
      const { failure, kind, seq } = entry.stop;
      return {
        id: entry.id,
        side: 'event',
        text: t(`tracking.chat.events.${failure ? 'failed' : kind}`, { time, number: seq }),
      };
    }
    const { isOwn, isPending } = entry.message;
    return {
      id: entry.id,
      side: isOwn ? 'own' : 'other',
      text: entry.message.text,
      caption: isPending ? t('tracking.chat.sending') : time,
    };
  }

  return (
    <Drawer
      title={driver.name}
      description={joinDetails(localize(order.vehicleName), driver.plate)}
      onClose={requestClose}
      footer={
        <div className="flex w-full flex-col gap-3">
          <MessageComposer
            label={t('tracking.chat.inputLabel', { name: driver.name })}
            text={text}
            error={sendError}
            onTextChange={setText}
            onSend={() => {
              sendMessage(text);
              setText('');
            }}
          />
          <div className="-order-1 flex flex-wrap gap-2">
            {QUICK_REPLIES.map((key) => t(`tracking.chat.quickReplies.customer.${key}`)).map((reply) => (
              <Button key={reply} variant="outline" size="small" className="!px-3" onClick={() => sendMessage(reply)}>
                {reply}
              </Button>
            ))}
          </div>
        </div>
      }
    >
      <QueryState query={chat}>
        {(messages) => (
          <div className="flex h-full flex-col">
            {messages.length === 0 && (
              <p className="m-auto max-w-64 text-center text-muted">{t('tracking.chat.empty')}</p>
            )}
            <MessageList
              label={t('tracking.chat.title')}
              messages={listChatEntries(messages, stops).map(toListItem)}
              className="mt-auto"
            />
          </div>
        )}
      </QueryState>
      {discardDialog}
    </Drawer>
  );
}
