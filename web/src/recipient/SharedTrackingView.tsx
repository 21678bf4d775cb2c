import { createFormatters } from '@oriole/client/formatting';
import { describeStalePosition } from '@oriole/client/orders';
import { resolveLanguage, type SharedTracking } from '@oriole/domain';
import { clsx } from 'clsx';
import { cashOutline, cloudOfflineOutline, location } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/controls/Icon';
import { LanguageMenu } from '../components/controls/LanguageMenu';
import { Logo } from '../components/delivery/Artwork';
import { DriverCard } from '../components/delivery/DriverCard';
import { FreshnessTag } from '../components/delivery/FreshnessTag';
import { Notice } from '../components/feedback/Notice';
import { PageTitle } from '../components/layout/PageTitle';
import { MapMarker, StopPin, VehicleMarker } from '../components/map/markers';
import { MarketMap } from '../components/map/MarketMap';
import type { MapPadding } from '../components/map/useMapCamera';
import { DELIVERY_STAGES, describeSharedTracking, REACHED_STAGE_COUNTS } from './describeSharedTracking';

const MAP_PADDING: MapPadding = { top: 88, right: 72, bottom: 56, left: 56 };

interface TrackingProps {
  tracking: SharedTracking;
}

function DeliveryMap({
  tracking: { market, destination, driver, driverPosition, vehicleClass },
}: TrackingProps): ReactElement {
  const { t } = useTranslation();
  // Framing the first known position keeps the map still between polls.
  const [firstPosition, setFirstPosition] = useState(driverPosition);
  if (driverPosition && !firstPosition) {
    setFirstPosition(driverPosition);
  }

  return (
    <MarketMap
      market={market}
      label={t('tracking.mapLabel')}
      camera={{ kind: 'fit', coordinates: firstPosition ? [destination, firstPosition] : [destination] }}
      padding={MAP_PADDING}
      className="min-h-64 flex-1"
    >
      <MapMarker coordinate={destination} anchor="bottom">
        <StopPin>
          <Icon icon={location} size="sm" />
        </StopPin>
      </MapMarker>
      {driverPosition && driver && (
        <VehicleMarker
          coordinate={driverPosition}
          headingDeg={driverPosition.heading}
          vehicleClass={vehicleClass}
          label={driver.name}
        />
      )}
    </MarketMap>
  );
}

function StageProgress({ reachedCount }: { reachedCount: number }): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  return (
    <ol aria-label={t('tracking.progressLabel')} className="flex gap-1 text-caption">
      {DELIVERY_STAGES.map((stage, index) => {
        const isCurrent = index === reachedCount - 1;
        return (
          <li
            key={stage}
            aria-current={isCurrent ? 'step' : undefined}
            className={clsx('flex-1', isCurrent ? 'font-bold' : 'text-muted')}
          >
            <span
              className={clsx(
                'mb-1.5 block h-progress-bar rounded-pill transition',
                index < reachedCount ? 'bg-brand' : 'bg-hairline',
              )}
            />
            {t(`web:recipient.stages.${stage}`)}
          </li>
        );
      })}
    </ol>
  );
}

/** `isOutdated` is true while the latest poll has failed. */
export function SharedTrackingView({ tracking, isOutdated }: TrackingProps & { isOutdated: boolean }): ReactElement {
  const { t: translateShared, i18n } = useTranslation();
  const { t } = useTranslation('web');
  const { market, status, destination, driver, driverPosition, codAmount, estimatedArrivalAt, serverTime } = tracking;
  const language = resolveLanguage(i18n.language);
  const formatters = createFormatters({ market, language, t: translateShared, getNow: () => serverTime });
  const { title, subtitle } = describeSharedTracking(tracking, t, formatters);
  const staleMessage =
    driverPosition && describeStalePosition(driverPosition.lastSeenAt, serverTime, { t: translateShared, formatters });
  const reachedCount = REACHED_STAGE_COUNTS[status];

  return (
    <div className="flex min-h-dvh flex-col">
      <PageTitle title={title} />
      <header className="flex h-header items-center justify-between border-b px-gutter lg:h-top-bar lg:px-desktop-gutter">
        <Logo />
        <LanguageMenu />
      </header>
      <main className="flex flex-1 flex-col lg:flex-row-reverse">
        <DeliveryMap tracking={tracking} />
        <div className="z-10 space-y-4 bg-background px-gutter pb-[max(1.25rem,env(safe-area-inset-bottom))] pt-5 shadow-sheet lg:w-[26rem] lg:p-desktop-gutter lg:shadow-panel">
          {isOutdated && (
            <Notice icon={cloudOfflineOutline}>
              {t('recipient.outdated', { time: formatters.formatTime(serverTime) })}
            </Notice>
          )}
          <div role="status">
            <div className="flex flex-wrap items-center justify-between gap-x-3 gap-y-1">
              <h1 className="text-title">{title}</h1>
              {driverPosition && !isOutdated && <FreshnessTag staleMessage={staleMessage} />}
            </div>
            <p className="mt-1 break-words text-secondary">{subtitle}</p>
          </div>
          {reachedCount !== null && <StageProgress reachedCount={reachedCount} />}
          {codAmount !== null && estimatedArrivalAt !== null && (
            <Notice icon={cashOutline}>{t('recipient.cashDue', { amount: formatters.formatAmount(codAmount) })}</Notice>
          )}
          {driver && status !== 'cancelled' && (
            <DriverCard driver={driver} detail={formatters.localize(tracking.vehicleName)} />
          )}
          <div className="flex gap-3 border-t pt-4">
            <span className="flex size-stop-badge shrink-0 items-center justify-center rounded-pill bg-brand">
              <Icon icon={location} size="xs" />
            </span>
            <div className="min-w-0 break-words pt-0.5">
              <p className="font-semibold">{destination.title}</p>
              <p className="text-caption text-muted">{destination.address}</p>
              <p className="mt-2 text-caption text-muted">
                {t('recipient.origin', { sender: tracking.senderName, reference: tracking.reference })}
              </p>
            </div>
          </div>
        </div>
      </main>
    </div>
  );
}
