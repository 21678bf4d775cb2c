import { joinDetails } from '@oriole/client/formatting';
import { getCashToCollect, SECOND_MS, type Offer, type OfferStop } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, DrainingBar, Icon, StopRow, Tag, Text, VehicleArtwork } from '@/components';
import { useDriverContext } from '../DriverContext';
import { getOfferStopBadge } from './offerStopBadge';

function OfferTags({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatTime } = useDriverContext().formatters;
  const { category, addOns, hours, purchaseBudget, scheduledAt } = offer;
  const cashAmount = getCashToCollect(offer);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Tag icon="cube-outline" label={t(`catalog.categories.${category}`)} />
      {scheduledAt !== null && (
        <Tag icon="time-outline" tone="warning" label={t('jobs.offer.pickupAt', { time: formatTime(scheduledAt) })} />
      )}
      {cashAmount > 0 && (
        <Tag icon="cash-outline" tone="warning" label={t('jobs.collect', { amount: formatAmount(cashAmount) })} />
      )}
      {purchaseBudget !== null && (
        <Tag
          icon="bag-handle-outline"
          tone="warning"
          label={t('jobs.offer.purchase', { amount: formatAmount(purchaseBudget) })}
        />
      )}
      {hours !== null && <Tag icon="hourglass-outline" label={t('jobs.offer.rental', { hours })} />}
      {addOns.includes('moving') && <Tag icon="barbell-outline" label={t('catalog.addOns.moving')} />}
      {addOns.includes('pet') && <Tag icon="paw-outline" label={t('catalog.addOns.pet')} />}
      {offer.podRequired && <Tag icon="create-outline" label={t('jobs.signature')} />}
    </View>
  );
}

function LegDistance({ stop: { leg }, isPickup }: { stop: OfferStop; isPickup: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useDriverContext().formatters;
  return (
    <View accessible className="items-end">
      <Text isTabular variant="bodySmall" weight={isPickup ? 'bold' : 'regular'} tone={isPickup ? 'default' : 'muted'}>
        {formatDistance(leg.distanceM)}
      </Text>
      {isPickup && (
        <Text variant="caption" tone="muted">
          {t('jobs.offer.away', { duration: formatDuration(leg.durationS) })}
        </Text>
      )}
    </View>
  );
}

export function OfferDetails({ offer, remainingMs }: { offer: Offer; remainingMs: number }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDistance, formatDuration, localize } = useDriverContext().formatters;
  const { stops } = offer;

  return (
    <View className="gap-3">
      <View className="gap-2">
        <View className="flex-row items-center gap-1">
          <Text role="heading" variant="bodySmall" weight="semibold" tone="secondary" className="flex-1">
            {joinDetails(t('jobs.offer.title'), localize(offer.vehicleName))}
          </Text>
          <Icon name="timer-outline" size="sm" />
          <Text isTabular variant="bodySmall" weight="bold">
            {t('jobs.offer.secondsLeft', { seconds: Math.ceil(remainingMs / SECOND_MS) })}
          </Text>
        </View>
        <DrainingBar
          remainingMs={remainingMs}
          totalMs={offer.expiresAt - offer.sentAt}
          label={t('jobs.offer.timeToAnswer')}
        />
      </View>
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text isTabular variant="display" weight="heavy">
              {formatAmount(offer.earning)}
            </Text>
            <Text variant="caption" tone="muted">
              {t('jobs.fare', { amount: formatAmount(offer.fareSubtotal) })}
            </Text>
          </View>
          <Text variant="bodySmall" tone="secondary">
            {joinDetails(
              formatDistance(offer.distanceM),
              formatDuration(offer.durationS),
              t('catalog.dropoffCount', { count: stops.length - 1 }),
            )}
          </Text>
        </View>
        <VehicleArtwork vehicleClass={offer.vehicleClass} width={92} />
      </View>
      <OfferTags offer={offer} />
      <View>
        <Divider className="mb-1" />
        {stops.map((stop, seq) => (
          <StopRow
            key={seq}
            stop={getOfferStopBadge(seq)}
            title={stop.title}
            subtitle={stop.address}
            isFirst={seq === 0}
            isLast={seq === stops.length - 1}
            trailing={<LegDistance stop={stop} isPickup={seq === 0} />}
          />
        ))}
      </View>
    </View>
  );
}
