import { useFormatters } from '@oriole/client/formatting';
import { describePayment, listOtherAmounts } from '@oriole/client/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow, Divider, FareBreakdown, Tag, Text } from '@/components';
import type { JobViewProps } from '../tracking/types';

export function ReceiptPayment({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(market);
  const { order } = job;

  return (
    <View className="gap-3 px-1">
      <FareBreakdown fare={order} market={market} />
      <Divider />
      <View accessible className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading">{t('catalog.fare.total')}</Text>
          <Tag tone="success" label={describePayment(order, t)} />
        </View>
        <Text variant="titleSmall" isTabular>
          {formatters.formatAmount(order.total)}
        </Text>
      </View>
      <View className="gap-1.5">
        {listOtherAmounts(job, { t, formatters }).map((row) => (
          <AmountRow key={row.label} {...row} />
        ))}
      </View>
    </View>
  );
}
