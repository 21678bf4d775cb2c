import { useIsOnline } from '@oriole/client/core';
import { useFormatters } from '@oriole/client/formatting';
import { useTracking, useUnreadMessageCount } from '@oriole/client/orders';
import { formatInternationalPhone } from '@oriole/domain';
import { call, chatbubbleEllipses, timeOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DriverCard, FreshnessTag, LinkButton, Notice, PanelBody, ProgressBar, Tag } from '../../components';
import type { JobViewProps } from '../orders/RequestedJob';
import { ChatDrawer } from './ChatDrawer';
import { OrderActions } from './OrderActions';
import { StopsAndFare } from './StopsAndFare';
import { StatusHeading } from './StatusHeading';

function DriverContact({ job, market }: JobViewProps): ReactElement | null {
  const { t } = useTranslation();
  const { localize } = useFormatters(market);
  const unreadCount = useUnreadMessageCount(job.order);
  const [isChatOpen, setIsChatOpen] = useState(false);
  const { driver, vehicleName } = job.order;

  return (
    driver && (
      <div className="space-y-2">
        <DriverCard driver={driver} detail={localize(vehicleName)} />
        <div className="grid grid-cols-2 gap-2">
          <Button
            icon={chatbubbleEllipses}
            aria-label={unreadCount > 0 ? t('tracking.driver.chatWithUnread', { number: unreadCount }) : undefined}
            onClick={() => setIsChatOpen(true)}
          >
            {t('tracking.driver.chat')}
            {unreadCount > 0 && <Tag tone="inverse">{unreadCount}</Tag>}
          </Button>
          {driver.phone && (
            <LinkButton to={`tel:${driver.phone}`} variant="secondary" icon={call}>
              <span className="sr-only">{t('tracking.driver.call')}</span>
              {formatInternationalPhone(driver.phone)}
            </LinkButton>
          )}
        </div>
        {isChatOpen && <ChatDrawer job={job} market={market} driver={driver} onClose={() => setIsChatOpen(false)} />}
      </div>
    )
  );
}

/** An order that a driver holds. */
export function LivePanel({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const { headline, stopProgress, arrivals, driverPosition, staleMessage, rentalMessage, isLate } = useTracking(
    job,
    market,
  );
  const isLive = useIsOnline() && Boolean(driverPosition);

  return (
    <>
      <PanelBody>
        <StatusHeading
          {...headline}
          accessory={(staleMessage || isLive) && <FreshnessTag staleMessage={staleMessage} />}
        />
        <div className="flex gap-1">
          {job.stops.map(({ id, seq, title }) => (
            <ProgressBar key={id} label={title} progress={stopProgress[seq] ?? 0} className="flex-1" />
          ))}
        </div>
        {isLate && <Notice>{t('tracking.late')}</Notice>}
        {rentalMessage && (
          <Notice tone="neutral" icon={timeOutline}>
            {rentalMessage}
          </Notice>
        )}
        <DriverContact job={job} market={market} />
        <StopsAndFare job={job} market={market} arrivals={arrivals} />
      </PanelBody>
      <OrderActions job={job} />
    </>
  );
}
