import { joinDetails } from '@oriole/client/formatting';
import { countDropoffs, getCashDue, sumAmounts, type Job, type Order } from '@oriole/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, EmptyState, Notice, Screen, SuccessTick, Text, useAnnouncement } from '@/components';
import type { JobOutcome } from '@/features/action-queue/jobPhase';
import { useMutedNotifications } from '@/features/notifications/useMutedNotifications';
import { useIncomingOffers } from '@/features/offer-alert/useIncomingOffers';
import type { DriverScreenProps } from '@/routes/driverRouteTypes';
import { useServices } from '@/services';
import { useDriverContext } from '../DriverContext';
import { AmountRow } from '../shared/AmountRow';
import { DriverBanners } from '../shared/DriverBanners';
import { EarningBreakdown } from '../shared/EarningBreakdown';
import { ReviewReasonCard } from '../shared/ReviewReasonCard';
import { useArtworkWidth } from '../shared/useArtworkWidth';

/** The status comes from the order, because the driver may no longer read the stops once it has ended. */
function getCollectedCash({ order, stops }: Job): number {
  const completedStops = stops.filter(({ seq }) => order.stopSummaries[seq]?.status === 'done');
  return sumAmounts(completedStops.map((stop) => getCashDue(order, stop)));
}

function CompletionSummary({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDistance } = useDriverContext().formatters;
  const { order, stops } = job;
  const collectedCash = getCollectedCash(job);

  return (
    <View className="grow justify-center gap-3">
      <View className="mb-3 items-center gap-1">
        <SuccessTick size={132} />
        <Text role="heading" variant="title">
          {t('jobs.ended.completed.title')}
        </Text>
        <Text isTabular variant="display" weight="heavy">
          {formatAmount(order.driverEarning ?? 0)}
        </Text>
        <Text variant="bodySmall" tone="muted" className="text-center">
          {joinDetails(
            order.reference,
            t('catalog.dropoffCount', { count: countDropoffs(stops) }),
            formatDistance(order.distanceM),
          )}
        </Text>
      </View>
      <EarningBreakdown order={order} />
      {collectedCash + (order.purchase?.cost ?? 0) > 0 && (
        <Card className="gap-2.5">
          {collectedCash > 0 && <AmountRow label={t('jobs.ended.cashCollected')} value={formatAmount(collectedCash)} />}
          {order.purchase && (
            <AmountRow label={t('earnings.entries.purchase')} value={formatAmount(order.purchase.cost)} />
          )}
        </Card>
      )}
    </View>
  );
}

function InterruptionSummary({
  order,
  outcome,
}: {
  order: Order;
  outcome: Exclude<JobOutcome, 'completed'>;
}): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const artworkWidth = useArtworkWidth();

  // The driver did not cause this change, and may not be looking at the screen.
  useEffect(() => haptics.play('warning'), [haptics]);

  return (
    <EmptyState
      artwork="parcels"
      artworkWidth={artworkWidth}
      title={t(`jobs.ended.${outcome}.title`)}
      message={t(`jobs.ended.${outcome}.message`)}
    >
      <ReviewReasonCard reason={order.cancelledBy === 'staff' ? order.cancelReason : null} />
      <Notice tone="neutral" className="mt-2 self-stretch" message={t('jobs.ended.holdingGoods')} />
    </EmptyState>
  );
}

export function JobEndedScreen({ navigation }: DriverScreenProps<'JobEnded'>): ReactElement | null {
  const { t } = useTranslation();
  const { driver, session } = useDriverContext();
  const { phase, closeJob } = session;
  // The server counts the driver as available as soon as the job ends.
  useIncomingOffers(driver.userId, (offerId) => navigation.navigate('Offer', { offerId }));
  useMutedNotifications(({ type }) => type === 'job_removed');
  useAnnouncement(phase.kind === 'ended' ? t(`jobs.ended.${phase.outcome}.title`) : null);

  if (phase.kind !== 'ended') {
    return null;
  }
  const { job, outcome } = phase;
  const { id: orderId, reference: orderReference } = job.order;

  return (
    <Screen
      hasOfflineBanner={false}
      contentClassName="gap-2"
      footer={
        <>
          <Button label={t('jobs.backToJobs')} onPress={() => void closeJob(orderId)} />
          {outcome !== 'completed' && (
            <Button
              variant="ghost"
              label={t('onboarding.contactSupport')}
              onPress={() =>
                outcome === 'cancelled'
                  ? navigation.navigate('SupportThread', { orderId, orderReference })
                  : navigation.navigate('Help')
              }
            />
          )}
        </>
      }
    >
      <DriverBanners />
      {outcome === 'completed' ? (
        <CompletionSummary job={job} />
      ) : (
        <InterruptionSummary order={job.order} outcome={outcome} />
      )}
    </Screen>
  );
}
