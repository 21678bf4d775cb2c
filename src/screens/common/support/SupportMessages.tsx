import { useFormatters } from '@oriole/client/formatting';
import type { Market, SupportRequest } from '@oriole/domain';
import { clsx } from 'clsx';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Notice, Text } from '@/components';

export function SupportMessages({ request, market }: { request: SupportRequest; market: Market }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(market);
  const scrollView = useRef<ScrollView>(null);
  const scrollToLatest = (): void => scrollView.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollView}
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      contentContainerClassName="grow justify-end gap-3 px-gutter py-2"
    >
      {request.kind === 'refused_action' && <Notice tone="neutral" message={t('support.thread.refusedAction')} />}
      {request.messages.map(({ id, author, text, sentAt }) => (
        <View
          key={id}
          accessible
          className={clsx('max-w-[82%] gap-1', author === 'user' ? 'items-end self-end' : 'items-start self-start')}
        >
          <View
            className={clsx(
              'max-w-full rounded-bubble px-3.5 py-2.5',
              author === 'user' ? 'rounded-br-plate bg-brand' : 'rounded-bl-plate bg-surface-muted',
            )}
          >
            <Text selectable>{text}</Text>
          </View>
          <Text variant="caption" tone="muted" className="px-1">
            {author === 'user'
              ? formatDayAndTime(sentAt)
              : `${t('support.thread.title')} · ${formatDayAndTime(sentAt)}`}
          </Text>
        </View>
      ))}
      {request.status !== 'answered' && request.messages.length > 0 && (
        <Text variant="caption" tone="muted" className="text-center">
          {t(`support.thread.${request.status}`)}
        </Text>
      )}
    </ScrollView>
  );
}
