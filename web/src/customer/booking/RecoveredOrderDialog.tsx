import { useRecoveredOrder } from '@oriole/client/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { ConfirmDialog } from '../../components';
import { paths } from '../paths';

export function RecoveredOrderDialog({ marketId }: { marketId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const order = useRecoveredOrder(marketId);

  return (
    order && (
      <ConfirmDialog
        title={order.title}
        description={order.message}
        confirmLabel={t('booking.recovered.view')}
        cancelLabel={t('common.close')}
        onConfirm={() => {
          order.acknowledge();
          void navigate(paths.order(order.orderId));
        }}
        onClose={order.acknowledge}
      />
    )
  );
}
