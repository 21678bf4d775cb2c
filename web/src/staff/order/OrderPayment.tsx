import { describePayment } from '@oriole/client/orders';
import type { Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { FareBreakdown, Section, StoredImage, Tag } from '../../components';
import { useStaffTranslate } from '../locales';
import { FactList } from '../shared/FactList';
import { useScopedMarket } from '../shared/MarketScope';

export function OrderPayment({ order }: { order: Order }): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const amounts = [
    { label: t('orders.receipt.refundedAmount'), amount: order.refundedAmount },
    { label: t('staff:order.codAmount'), amount: order.codAmount },
    { label: t('staff:order.purchaseCost'), amount: order.purchase?.cost },
    { label: t('staff:order.driverEarning'), amount: order.state === 'cancelled' ? null : order.driverEarning },
  ];

  return (
    <Section title={t('staff:order.payment')}>
      <FareBreakdown fare={order} market={market} totalAccessory={<Tag>{describePayment(order, t)}</Tag>} />
      <FactList
        className="mt-3 empty:hidden"
        facts={amounts.map(({ label, amount }) => ({ label, value: amount && formatters.formatAmount(amount) }))}
      />
      {order.purchase?.receiptUrl && (
        <StoredImage
          path={order.purchase.receiptUrl}
          label={t('orders.receipt.purchaseReceipt')}
          className="mt-3 size-20"
        />
      )}
    </Section>
  );
}
