import { useEndedJobs } from '@oriole/client/driver';
import { joinDetails } from '@oriole/client/formatting';
import { countDropoffs, type DayKey, type Order } from '@oriole/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, IconBadge, QueryState, SkeletonList, Text, Touchable } from '@/components';
import type { EarningsDay } from '@/features/earnings/earningsWeek';
import type { DriverNavigation } from '@/routes/driverRouteTypes';
import { useDriverContext } from '../DriverContext';

const STATE_ARTWORK_WIDTH = 100;

function JobRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  const { formatAmount, formatDistance, formatTime } = useDriverContext().formatters;
  const isCompleted = order.state === 'completed';
  const lastDropoff = order.stopSummaries.filter(({ kind }) => kind === 'dropoff').at(-1);

  return (
    <Touchable
      onPress={() => navigation.navigate('JobEarnings', { orderId: order.id })}
      className="min-h-list-row flex-row items-center gap-3 py-1.5"
    >
      <IconBadge name={isCompleted ? 'checkmark' : 'close'} tone={isCompleted ? 'success' : 'neutral'} />
      <View className="flex-1">
        <Text variant="bodySmall" weight="semibold" numberOfLines={1}>
          {lastDropoff?.title || order.reference}
        </Text>
        <Text variant="caption" tone="muted">
          {joinDetails(
            formatTime(order.endedAt ?? order.createdAt),
            t('catalog.dropoffCount', { count: countDropoffs(order.stopSummaries) }),
            formatDistance(order.distanceM),
          )}
        </Text>
      </View>
      <Text
        isTabular
        weight="semibold"
        variant={isCompleted ? 'body' : 'bodySmall'}
        tone={isCompleted ? 'default' : 'muted'}
      >
        {isCompleted ? formatAmount(order.driverEarning ?? 0) : t('catalog.orderStates.cancelled')}
      </Text>
    </Touchable>
  );
}

function DayJobs({ dayKey }: { dayKey: DayKey }): ReactElement {
  const { t } = useTranslation();
  const { driver, market } = useDriverContext();
  const jobsQuery = useEndedJobs(driver.userId, dayKey, market.timeZone);

  return (
    <View className="pb-2">
      <QueryState query={jobsQuery} artworkWidth={STATE_ARTWORK_WIDTH} skeleton={<SkeletonList rowCount={2} />}>
        {(orders) => orders.map((order) => <JobRow key={order.id} order={order} />)}
      </QueryState>
      {jobsQuery.hasMore && (
        <Button
          variant="ghost"
          size="compact"
          label={t('earnings.showMore')}
          isLoading={jobsQuery.isLoadingMore}
          onPress={jobsQuery.loadMore}
        />
      )}
    </View>
  );
}

interface DaySectionProps {
  day: EarningsDay;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export function DaySection({ day, isExpanded, onExpandedChange }: DaySectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useDriverContext().formatters;

  return (
    <View className="border-b border-hairline">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
        className="min-h-touch-target flex-row items-center gap-2"
      >
        <Text weight={isExpanded ? 'bold' : 'semibold'} className="flex-1">
          {joinDetails(formatDay(day.startAt), t('earnings.jobCount', { count: day.jobCount }))}
        </Text>
        <Text isTabular weight={isExpanded ? 'bold' : 'semibold'}>
          {formatAmount(day.earning)}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Touchable>
      {isExpanded && <DayJobs dayKey={day.dayKey} />}
    </View>
  );
}
