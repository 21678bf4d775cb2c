import type { BookingRoute } from '@oriole/client/booking';
import { useIsOnline } from '@oriole/client/core';
import { getStopLabel } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, TextButton } from '@/components';

interface RouteErrorNoticeProps {
  bookingRoute: BookingRoute;
  /** Offered when a retry cannot help. */
  onEdit?: () => void;
}

export function RouteErrorNotice({ bookingRoute, onEdit }: RouteErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { stops, error, canRetry, refetch } = bookingRoute;
  const refusedStop = stops.find((stop) => stop.error !== null);
  const message = refusedStop?.error ?? error;

  if (message === null) {
    return null;
  }
  if (canRetry && !isOnline) {
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t('booking.route.offline')} />;
  }
  const accessory = canRetry ? (
    <TextButton label={t('common.retry')} tone="default" onPress={refetch} />
  ) : (
    onEdit && <TextButton label={t('common.edit')} tone="default" onPress={onEdit} />
  );
  return (
    <Notice tone="error" title={refusedStop && getStopLabel(refusedStop, t)} message={message} accessory={accessory} />
  );
}
