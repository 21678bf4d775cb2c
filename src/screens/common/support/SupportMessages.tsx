import { joinDetails, useFormatters } from '@oriole/client/formatting';
import type { Market, SupportRequest } from '@oriole/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MessageBubble, Notice, Text, useAnnouncement } from '@/components';

export function SupportMessages({ request, market }: { request: SupportRequest; market: Market }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(market);
  const scrollView = useRef<ScrollView>(null);
  const scrollToLatest = (): void => scrollView.current?.scrollToEnd({ animated: false });
  const latestMessage = request.messages.at(-1);
  useAnnouncement(latestMessage?.author === 'user' ? null : latestMessage?.text);

  return (
    <ScrollView
      ref={scrollView}
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      contentContainerClassName="grow justify-end gap-3 px-gutter py-2"
    >
      {request.kind === 'refused_action' && <Notice tone="neutral" message={t('support.thread.refusedAction')} />}
      {request.messages.map(({ id, author, text, sentAt }) => (
        <MessageBubble
          key={id}
          text={text}
          caption={joinDetails(author !== 'user' && t('support.thread.title'), formatDayAndTime(sentAt))}
          isOwn={author === 'user'}
        />
      ))}
      {request.status !== 'answered' && request.messages.length > 0 && (
        <Text variant="caption" tone="muted" className="text-center">
          {t(`support.thread.${request.status}`)}
        </Text>
      )}
    </ScrollView>
  );
}
