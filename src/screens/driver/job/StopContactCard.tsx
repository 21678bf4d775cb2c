import { getCashDue } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Tag, Text } from '@/components';
import { useActiveJob, useDriverContext } from '../DriverContext';

export function StopContactCard(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatTime } = useDriverContext().formatters;
  const { order, step } = useActiveJob();
  const { kind, contactName, note, requestedDeliveryAt } = step.stop;
  const cashDue = getCashDue(order, step.stop);
  const pickupAt = kind === 'pickup' ? order.scheduledAt : null;

  return (
    <Card variant="tinted" isPadded={false} className="gap-1.5 px-3.5 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="max-w-full grow flex-row items-center gap-2">
          <Icon name="person" size="sm" />
          <Text weight="semibold" className="shrink">
            {contactName}
          </Text>
        </View>
        {pickupAt !== null && (
          <Tag icon="time-outline" tone="warning" label={t('jobs.offer.pickupAt', { time: formatTime(pickupAt) })} />
        )}
        {requestedDeliveryAt !== null && (
          <Tag
            icon="time-outline"
            tone="warning"
            label={t('jobs.active.deliverAt', { time: formatTime(requestedDeliveryAt) })}
          />
        )}
        {cashDue > 0 && (
          <Tag icon="cash-outline" tone="warning" label={t('jobs.collect', { amount: formatAmount(cashDue) })} />
        )}
      </View>
      {kind === 'return' && <Text weight="medium">{t('jobs.active.returnNote')}</Text>}
      {note !== '' && <Text tone="secondary">{note}</Text>}
    </Card>
  );
}
