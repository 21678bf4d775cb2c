import { useFormatters } from '@oriole/client/formatting';
import { describeOutcome } from '@oriole/client/orders';
import { checkmarkCircle } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LinkButton, PanelBody, PanelFooter, Tag } from '../../components';
import { BookAgainButton } from '../orders/BookAgainButton';
import type { JobViewProps } from '../orders/RequestedJob';
import { paths } from '../paths';
import { StopsAndFare } from './StopsAndFare';

/** An order that ended before pickup: unmatched, or cancelled. */
export function UnfulfilledPanel({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(market);
  const { order } = job;
  const isUnmatched = order.state === 'unmatched';

  return (
    <>
      <PanelBody>
        <div role="status">
          <EmptyState
            artwork={isUnmatched ? 'state-no-driver' : 'state-no-orders'}
            title={describeOutcome(order, { t, formatters })}
            message={t(isUnmatched ? 'tracking.unmatched.message' : 'tracking.cancelled.message')}
            className="!py-0"
          >
            {order.refundedAmount > 0 && (
              <Tag tone="success" icon={checkmarkCircle} className="-mt-2">
                {t('tracking.refunded', { amount: formatters.formatAmount(order.refundedAmount) })}
              </Tag>
            )}
          </EmptyState>
        </div>
        <StopsAndFare job={job} market={market} />
      </PanelBody>
      <PanelFooter>
        <div className="grid grid-cols-2 gap-2">
          {isUnmatched ? (
            <BookAgainButton job={job} to={paths.bookingOptions} variant="secondary">
              {t('tracking.unmatched.changeVehicle')}
            </BookAgainButton>
          ) : (
            <LinkButton to={paths.receipt(order.id)} variant="secondary">
              {t('orders.receipt.view')}
            </LinkButton>
          )}
          <BookAgainButton job={job} to={isUnmatched ? paths.bookingConfirm : paths.book}>
            {t(isUnmatched ? 'tracking.unmatched.tryAgain' : 'orders.receipt.bookAgain')}
          </BookAgainButton>
        </div>
      </PanelFooter>
    </>
  );
}
