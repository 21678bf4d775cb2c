import { describeAddOnDetails, describeStop, type BookingPlan } from '@oriole/client/booking';
import { joinDetails, useFormatters } from '@oriole/client/formatting';
import { formatInternationalPhone, type Booking } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Artwork, StopList, Tag, type StopListItem } from '../../../components';
import { paths } from '../../paths';

export function OrderSummary({ plan, booking }: { plan: BookingPlan; booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(plan.market);
  const { formatAmount, formatDayAndTime, formatDistance, localize } = formatters;
  const { vehicleType, route } = plan;
  const pickupTime =
    booking.scheduledAt === null ? t('booking.confirm.pickupNow') : formatDayAndTime(booking.scheduledAt);

  const stops = booking.stops.map((stop, seq): StopListItem => ({
    seq,
    kind: seq === 0 ? 'pickup' : 'dropoff',
    title: stop.title,
    subtitle: joinDetails(
      describeStop(stop),
      formatInternationalPhone(stop.contactPhone),
      stop.requestedDeliveryAt !== null &&
        t('booking.confirm.deliverAt', { time: formatDayAndTime(stop.requestedDeliveryAt) }),
      stop.note,
    ),
    trailing: stop.codAmount !== null && (
      <Tag tone="warning">{t('booking.confirm.collect', { amount: formatAmount(stop.codAmount) })}</Tag>
    ),
  }));

  return (
    <div className="rounded-card border px-4">
      <div className="flex items-center gap-3 py-3">
        {vehicleType && <Artwork name={`vehicle-${vehicleType.vehicleClass}`} className="w-20" />}
        <div className="min-w-0 flex-1">
          <h2 className="text-body font-bold">{joinDetails(vehicleType && localize(vehicleType.name), pickupTime)}</h2>
          <p className="text-caption text-muted">
            {joinDetails(
              t(`catalog.categories.${booking.category}`),
              route && formatDistance(route.distanceM),
              booking.podRequired && t('booking.confirm.signatureNeeded'),
            )}
          </p>
        </div>
        <Link to={paths.bookingOptions} className="rounded-plate font-semibold text-accent hover:underline">
          {t('common.edit')}
        </Link>
      </div>
      <StopList stops={stops} className="border-t py-4" />
      {describeAddOnDetails(booking, t, formatters).map(({ addOnId, text }) => (
        <p key={addOnId} className="flex justify-between gap-4 border-t py-3">
          <span className="shrink-0 font-semibold">{t(`catalog.addOns.${addOnId}`)}</span>
          <span className="min-w-0 break-words text-right text-secondary">{text}</span>
        </p>
      ))}
    </div>
  );
}
