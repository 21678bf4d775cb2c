import { useErrorMessage, useFormatters } from '@oriole/client/formatting';
import { useOrder } from '@oriole/client/orders';
import { useSupportThread, type SupportThreadTarget } from '@oriole/client/support';
import type { Market } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, MessageList, NavigationGuard, QueryState, SkeletonList } from '../../components';
import { MessageComposer } from '../MessageComposer';

export function SupportConversation({ market, target }: { market: Market; target: SupportThreadTarget }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(market);
  const getErrorMessage = useErrorMessage(market);
  const thread = useSupportThread(target);
  const order = useOrder(target.orderId ?? null).data;
  const [text, setText] = useState('');
  const reference = thread.request.data?.orderReference ?? order?.reference;
  const status = thread.request.data?.status;

  return (
    <section
      aria-label={t('support.thread.title')}
      className="flex h-[42rem] flex-col rounded-sheet border shadow-card"
    >
      <header className="border-b px-6 py-4">
        <h2 className="text-heading">{t('support.thread.title')}</h2>
        <p className="text-muted">
          {reference ? t('support.orderSubject', { reference }) : t('support.generalSubject')}
        </p>
      </header>
      <QueryState query={thread.request} skeleton={<SkeletonList rowCount={3} className="flex-1 px-6" />}>
        {(request) =>
          request ? (
            <MessageList
              label={t('support.thread.title')}
              className="flex-1 px-6 py-4"
              messages={request.messages.map(({ id, author, sentAt, ...message }) => ({
                id,
                side: author === 'user' ? 'own' : 'other',
                text: message.text,
                caption: formatDayAndTime(sentAt),
              }))}
            />
          ) : (
            <EmptyState
              artwork="state-review-pending"
              title={t('support.thread.emptyTitle')}
              message={t('support.thread.emptyMessage')}
            />
          )
        }
      </QueryState>
      <div className="space-y-2 border-t px-6 py-4">
        {status && status !== 'answered' && (
          <p className="text-center text-caption text-muted">{t(`support.thread.${status}`)}</p>
        )}
        <MessageComposer
          label={t('support.thread.label')}
          text={text}
          isSending={thread.isSending}
          error={thread.sendError && getErrorMessage(thread.sendError)}
          onTextChange={setText}
          onSend={() => thread.sendMessage(text, () => setText(''))}
        />
      </div>
      <NavigationGuard isDirty={text.trim() !== ''} />
    </section>
  );
}
