import { useFormatters } from '@oriole/client/formatting';
import type { ChatEntry } from '@oriole/client/orders';
import type { Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageBubble, Tag } from '@/components';

export function ChatEntryRow({ entry, market }: { entry: ChatEntry; market: Market }): ReactElement {
  const { t } = useTranslation();
  const time = useFormatters(market).formatTime(entry.time);

  if (entry.kind === 'stop') {
    const { failure, kind, seq } = entry.stop;
    return (
      <View className="flex-row justify-center px-gutter pb-3">
        <Tag
          icon={failure ? 'close-circle' : 'checkmark-circle'}
          label={t(`tracking.chat.events.${failure ? 'failed' : kind}`, { number: seq, time })}
        />
      </View>
    );
  }

  const { isOwn, isPending, text } = entry.message;
  return (
    <MessageBubble
      text={text}
      caption={isPending ? t('tracking.chat.sending') : time}
      isOwn={isOwn}
      className="px-gutter pb-3"
    />
  );
}
