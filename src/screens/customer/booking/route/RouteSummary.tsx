import { describeRoute, type BookingPlan } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup, Text, useAnnouncement } from '@/components';
import { PromiseTag } from '../PromiseTag';

/** The distance and travel time, or nothing when the route cannot be planned. */
export function RouteSummary({ plan }: { plan: BookingPlan }): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters(plan.market);
  const description = plan.route && describeRoute(plan.route, formatters);
  useAnnouncement(description);

  if (plan.isLoading) {
    return (
      <SkeletonGroup className="gap-2">
        <Skeleton className="h-4 w-28" />
        <Skeleton className="h-4 w-20" />
      </SkeletonGroup>
    );
  }
  if (!description) {
    return null;
  }
  return (
    <View accessible className="gap-0.5">
      <Text variant="bodySmall" weight="bold" isTabular>
        {description}
      </Text>
      {plan.fitsPromise ? (
        <PromiseTag />
      ) : (
        <Text variant="caption" tone="muted">
          {t('catalog.dropoffCount', { count: plan.draft.dropoffs.length })}
        </Text>
      )}
    </View>
  );
}
