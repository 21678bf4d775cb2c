import { useFormatters } from '@oriole/client/formatting';
import type { ChatEntry } from '@oriole/client/orders';
import type { Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Text } from '@/components';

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
  const bubbleClassName = isOwn ? 'rounded-br-plate bg-brand' : 'rounded-bl-plate bg-surface-muted';
  return (
    <View accessible className={`gap-1 px-gutter pb-3 ${isOwn ? 'items-end' : 'items-start'}`}>
      <View className={`max-w-[80%] rounded-bubble px-4 py-2.5 ${bubbleClassName}`}>
        <Text selectable>{text}</Text>
      </View>
      <Text variant="caption" tone="muted" className="px-1">
        {isPending ? t('tracking.chat.sending') : time}
      </Text>
    </View>
  );
}
