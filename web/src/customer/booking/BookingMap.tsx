import { describeRoute, type BookingPlan } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import { timeOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FareBreakdown, Icon, MarketMap, StopMarker, Tag, useMediaQuery, type MapPadding } from '../../components';

/** Callouts would cover each other on a longer route. */
const MAX_CALLOUT_COUNT = 4;
const PRICE_CARD_PADDING: MapPadding = { top: 144, right: 128, bottom: 300, left: 112 };
/** Tailwind's `lg`, from which the map is beside the panel and has room for callouts and the price. */
const WIDE_WINDOW_QUERY = '(min-width: 1024px)';

export function BookingMap({ plan, isPriceStep }: { plan: BookingPlan; isPriceStep: boolean }): ReactElement {
  const { t } = useTranslation();
  const { market, stops, lines, route, fare } = plan;
  const formatters = useFormatters(market);
  const isWide = useMediaQuery(WIDE_WINDOW_QUERY);
  const hasPriceCard = isWide && isPriceStep;
  const hasCallouts = isWide && stops.length <= MAX_CALLOUT_COUNT;

  return (
    <>
      <MarketMap
        market={market}
        label={t('booking.route.map')}
        camera={{ kind: 'fit', coordinates: stops, lines }}
        padding={hasPriceCard ? PRICE_CARD_PADDING : undefined}
        lines={lines}
        className="size-full"
      >
        {stops.map((stop) => (
          <StopMarker key={stop.id} coordinate={stop} stop={stop} callout={hasCallouts ? stop.title : undefined} />
        ))}
      </MarketMap>
      <div role="status" className="absolute left-4 top-4 lg:left-6 lg:top-6">
        {route && (
          <p className="flex min-h-map-button items-center gap-2 rounded-pill bg-background px-4 text-body font-semibold shadow-floating">
            <Icon icon={timeOutline} />
            {describeRoute(route, formatters)}
            {plan.fitsPromise && <Tag tone="success">{t('booking.promise.badge')}</Tag>}
          </p>
        )}
      </div>
      {hasPriceCard && fare && (
        <section
          aria-label={t('booking.options.price')}
          className="absolute bottom-6 right-6 w-80 rounded-card bg-background p-4 shadow-floating"
        >
          <h2 className="mb-1 text-body font-bold">{t('booking.options.price')}</h2>
          <FareBreakdown fare={fare} market={market} />
        </section>
      )}
    </>
  );
}
