import { useJobLedgerEntries } from '@oriole/client/driver';
import { joinDetails } from '@oriole/client/formatting';
import { useOrder } from '@oriole/client/orders';
import { joinLoadables } from '@oriole/client/core';
import type { DriverLedgerEntry, Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, QueryState, Screen, SectionHeader, SkeletonList, Tag, Text } from '@/components';
import type { DriverScreenProps } from '@/routes/driverRouteTypes';
import { useDriverContext } from '../DriverContext';
import { AmountRow } from '../shared/AmountRow';
import { EarningBreakdown } from '../shared/EarningBreakdown';
import { StopSummaryList } from '../shared/StopSummaryList';

function JobEarnings({ order, entries }: { order: Order; entries: DriverLedgerEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatDistance, formatSignedAmount } = useDriverContext().formatters;
  const isCompleted = order.state === 'completed';
  const oldestFirst = [...entries].sort((a, b) => a.createdAt - b.createdAt);

  return (
    <>
      <Card className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="bodySmall" tone="secondary">
            {joinDetails(formatDayAndTime(order.endedAt ?? order.createdAt), formatDistance(order.distanceM))}
          </Text>
          <Tag tone={isCompleted ? 'success' : 'neutral'} label={t(`catalog.orderStates.${order.state}`)} />
        </View>
        <StopSummaryList stops={order.stopSummaries} />
      </Card>
      {isCompleted && <EarningBreakdown order={order} />}
      <SectionHeader title={t('earnings.job.balanceChanges')} />
      <Card className="gap-2.5">
        {oldestFirst.map(({ id, type, amount }) => (
          <AmountRow key={id} label={t(`earnings.entries.${type}`)} value={formatSignedAmount(amount)} />
        ))}
        {entries.length === 0 && <Text tone="secondary">{t('earnings.job.noBalanceChanges')}</Text>}
      </Card>
    </>
  );
}

export function JobEarningsScreen({ navigation, route }: DriverScreenProps<'JobEarnings'>): ReactElement {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { driver } = useDriverContext();
  const query = joinLoadables(useOrder(orderId), useJobLedgerEntries(driver.userId, orderId), (order, entries) => ({
    order,
    entries,
  }));
  const orderReference = query.data?.order.reference;

  return (
    <Screen
      title={t('earnings.job.title')}
      subtitle={orderReference}
      onBack={navigation.goBack}
      contentClassName="gap-3"
      footer={
        <Button
          variant="secondary"
          label={t('onboarding.contactSupport')}
          onPress={() => navigation.navigate('SupportThread', { orderId, orderReference })}
        />
      }
    >
      <QueryState query={query} skeleton={<SkeletonList variant="card" rowCount={3} />}>
        {(data) => <JobEarnings {...data} />}
      </QueryState>
    </Screen>
  );
}
