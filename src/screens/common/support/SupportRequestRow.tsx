import { useFormatters } from '@oriole/client/formatting';
import type { Market, SupportRequest } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Text, Touchable, type StatusTone } from '@/components';

const STATUS_TONES: Record<SupportRequest['status'], StatusTone> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

interface SupportRequestRowProps {
  request: SupportRequest;
  market: Market;
  onPress: () => void;
}

export function SupportRequestRow({ request, market, onPress }: SupportRequestRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(market);
  const { orderReference, status, messages, updatedAt } = request;

  return (
    <Touchable onPress={onPress} className="gap-1 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text weight="semibold" className="shrink">
          {orderReference ? t('support.orderSubject', { reference: orderReference }) : t('support.generalSubject')}
        </Text>
        <Tag label={t(`support.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <Text variant="bodySmall" tone="secondary" numberOfLines={2}>
        {messages.at(-1)?.text ?? t('support.thread.refusedAction')}
      </Text>
      <Text variant="caption" tone="muted">
        {formatDayAndTime(updatedAt)}
      </Text>
    </Touchable>
  );
}
