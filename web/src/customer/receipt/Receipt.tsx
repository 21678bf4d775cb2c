import { joinDetails, useFormatters } from '@oriole/client/formatting';
import { describeOutcome, describePayment, listOtherAmounts } from '@oriole/client/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, FareBreakdown, Logo, StoredImage, Tag } from '../../components';
import type { JobViewProps } from '../orders/RequestedJob';
import { ReceiptStops } from './ReceiptStops';

/** The part of the page that is printed. */
export function Receipt({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const formatters = useFormatters(market);
  const { formatPattern, formatTime, formatDistance, localize } = formatters;
  const { order } = job;
  const isCompleted = order.state === 'completed';
  const facts = [
    { label: t('web:receipt.customer'), value: order.customerName },
    {
      label: t('web:receipt.placedAt'),
      value: joinDetails(formatPattern(order.createdAt, t('web:receipt.datePattern')), formatTime(order.createdAt)),
    },
    {
      label: t('booking.options.vehicle'),
      value: joinDetails(localize(order.vehicleName), formatDistance(order.distanceM)),
    },
    { label: t('web:receipt.driver'), value: joinDetails(order.driver?.name, order.driver?.plate) },
  ];

  return (
    <article className="divide-y rounded-sheet border px-4 py-2 sm:px-8 shadow-card print:border-0 print:p-0 print:shadow-none [&>*]:py-6">
      <header className="flex items-center gap-5">
        <Artwork
          name={isCompleted ? 'state-delivered' : 'state-no-orders'}
          className="-my-2 w-28 max-sm:hidden print:hidden"
        />
        <div className="min-w-0 flex-1">
          <h1 className="text-title">{describeOutcome(order, { t, formatters })}</h1>
          <p className="mt-1 text-secondary">{joinDetails(t('orders.receipt.title'), order.reference)}</p>
        </div>
        <span className="hidden print:block">
          <Logo />
        </span>
      </header>
      <dl className="grid grid-cols-1 gap-4 sm:grid-cols-2">
        {facts
          .filter(({ value }) => value)
          .map(({ label, value }) => (
            <div key={label}>
              <dt className="text-caption text-muted">{label}</dt>
              <dd className="break-words font-semibold">{value}</dd>
            </div>
          ))}
      </dl>
      <ReceiptStops job={job} market={market} />
      <div className="break-inside-avoid space-y-2">
        <FareBreakdown
          fare={order}
          market={market}
          totalAccessory={<Tag tone={isCompleted ? 'success' : 'neutral'}>{describePayment(order, t)}</Tag>}
        />
        {listOtherAmounts(job, { t, formatters }).map(({ label, value }) => (
          <p key={label} className="flex justify-between gap-4 text-secondary">
            {label}
            <span className="font-medium tabular-nums text-foreground">{value}</span>
          </p>
        ))}
        {order.purchase?.receiptUrl && (
          <StoredImage
            path={order.purchase.receiptUrl}
            label={t('orders.receipt.purchaseReceipt')}
            className="size-24"
          />
        )}
      </div>
    </article>
  );
}
