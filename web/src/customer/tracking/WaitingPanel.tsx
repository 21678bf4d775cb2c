import { useFormatters } from '@oriole/client/formatting';
import { useMatchingProgress } from '@oriole/client/orders';
import { MATCHING_TIMEOUT_MS, type Order } from '@oriole/domain';
import { calendarOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Notice, PanelBody, ProgressBar } from '../../components';
import type { JobViewProps } from '../orders/RequestedJob';
import { OrderActions } from './OrderActions';
import { StopsAndFare } from './StopsAndFare';
import { StatusHeading } from './StatusHeading';

function MatchingStatus({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { remainingMs, timeLeft, subtitle, paymentNote } = useMatchingProgress(order);
  return (
    <div>
      <StatusHeading
        title={t('tracking.matching.title')}
        subtitle={subtitle}
        accessory={<Artwork name="state-searching-driver" className="w-32" />}
      />
      <ProgressBar label={timeLeft} progress={remainingMs / MATCHING_TIMEOUT_MS} className="mt-3" />
      <p className="mt-2 flex justify-between text-caption">
        <span className="text-muted">{paymentNote}</span>
        <span className="font-bold tabular-nums">{timeLeft}</span>
      </p>
    </div>
  );
}

/** An order without a driver yet: scheduled, or matching. */
export function WaitingPanel({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(market);
  const { order } = job;

  return (
    <>
      <PanelBody>
        {order.state === 'matching' ? (
          <MatchingStatus order={order} />
        ) : (
          <StatusHeading
            title={t('tracking.scheduled.title')}
            subtitle={t('tracking.scheduled.subtitle')}
            accessory={<Artwork name={`vehicle-${order.vehicleClass}`} className="w-32" />}
          />
        )}
        {order.scheduledAt !== null && <Notice icon={calendarOutline}>{formatDayAndTime(order.scheduledAt)}</Notice>}
        <StopsAndFare job={job} market={market} />
      </PanelBody>
      <OrderActions job={job} />
    </>
  );
}
