import { useErrorMessage } from '@oriole/client/formatting';
import type { Market } from '@oriole/domain';
import { arrowUp } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError, Icon, MarketMap, Skeleton, StopPin } from '../../../components';
import type { PinnedPlace } from './usePinnedPlace';

export function PinMap({ market, seq, pin }: { market: Market; seq: number; pin: PinnedPlace }): ReactElement {
  const { t } = useTranslation();
  return (
    <div>
      <div className="relative">
        <MarketMap
          market={market}
          label={t('booking.pin.map')}
          camera={{ kind: 'center', center: pin.cameraCenter }}
          onCenterChange={pin.movePin}
          className="h-80 rounded-card"
        />
        <div aria-hidden className="pointer-events-none absolute bottom-1/2 left-1/2 -translate-x-1/2">
          <StopPin>{seq === 0 ? <Icon icon={arrowUp} size="sm" /> : seq}</StopPin>
        </div>
      </div>
      <p className="mt-2 text-caption text-muted">{t('booking.pin.hint')}</p>
    </div>
  );
}

/** The address under the pin, or why it cannot be a stop. */
export function PinnedAddress({ market, pin }: { market: Market; pin: PinnedPlace }): ReactElement {
  const getErrorMessage = useErrorMessage(market);
  return (
    <div
      role="status"
      className="flex min-h-16 flex-col justify-center break-words rounded-card bg-surface-selected px-4 py-2"
    >
      {pin.place && (
        <>
          <p className="text-body font-bold">{pin.place.title}</p>
          <p className="text-caption text-secondary">{pin.place.subtitle}</p>
        </>
      )}
      {!pin.place &&
        (pin.error ? <FieldError message={getErrorMessage(pin.error)} /> : <Skeleton className="h-5 w-3/5" />)}
    </div>
  );
}
