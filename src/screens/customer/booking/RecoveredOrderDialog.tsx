import { useRecoveredOrder } from '@oriole/client/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { openPlacedOrder, returnToRoute } from './bookingNavigation';

/** Every booking step renders it, and the focused one shows it. */
export function RecoveredOrderDialog({ marketId }: { marketId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const order = useRecoveredOrder(marketId);
  if (!order) {
    return null;
  }
  return (
    <Dialog
      isVisible
      title={order.title}
      message={order.message}
      confirmLabel={t('booking.recovered.view')}
      cancelLabel={t('common.close')}
      onConfirm={() => {
        order.acknowledge();
        openPlacedOrder(navigation, order.orderId);
      }}
      onCancel={() => {
        order.acknowledge();
        returnToRoute(navigation);
      }}
    />
  );
}
